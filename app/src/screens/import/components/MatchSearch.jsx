import { describeExerciseEquipment, listMatchCandidates } from '@kilomile/domain';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useRecords } from '../../../hooks/useRecords.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import {
  Divider,
  EmptyState,
  ExerciseTile,
  Icon,
  InputBox,
  ListRow,
} from '../../../components/index.js';

/** Calls `onChoose` with an exercise id, or with null to keep `match` as a custom exercise. */
export function MatchSearch({ match, onChoose }) {
  const customExercises = useRecords((records) => records.customExercise);
  const [query, setQuery] = useState('');

  function getChoiceProps(exerciseId) {
    const isChosen = exerciseId === match.exerciseId;
    return {
      role: 'radio',
      'aria-checked': isChosen,
      trailing: isChosen && <Icon name="checkmark-circle" size={26} color="lift" />,
      onPress: () => onChoose(exerciseId),
    };
  }

  const renderExercise = ({ item: exercise }) => (
    <ListRow
      leading={<ExerciseTile exercise={exercise} />}
      title={exercise.name}
      subtitle={
        customExercises[exercise.id] ? 'Your own exercise' : describeExerciseEquipment(exercise)
      }
      {...getChoiceProps(exercise.id)}
    />
  );

  return (
    <>
      <InputBox
        aria-label="Search exercises"
        icon="search"
        placeholder="Search exercises"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={listMatchCandidates(match, { query, customExercises })}
        renderItem={renderExercise}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <ListRow
              icon="add"
              color="assistant"
              title="Keep as your own exercise"
              subtitle="With this name and all its sets"
              {...getChoiceProps(null)}
            />
            <Divider />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No similar exercise"
            message="Search for another name, or keep it as your own."
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.sm },
  list: { paddingHorizontal: SCREEN_MARGIN },
});
