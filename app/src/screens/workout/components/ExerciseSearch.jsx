import {
  describeExerciseEquipment,
  describeInjuryConflict,
  formatMuscles,
  listAddableExercises,
} from '@kilomile/domain';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Divider,
  EmptyState,
  ExerciseTile,
  Icon,
  IconTile,
  InputBox,
  ListRow,
} from '../../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { useExerciseLimits } from '../useExerciseLimits.js';
import { MuscleGroupFilter } from './MuscleGroupFilter.jsx';

export function ExerciseSearch({ session, isDisabled, onSelect }) {
  const limits = useExerciseLimits(session);
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState(null);

  function renderExercise({ item: exercise }) {
    const injuryConflict = describeInjuryConflict(exercise, limits.restrictedAreas);
    const description = `${formatMuscles(exercise.primaryMuscles)} · ${describeExerciseEquipment(exercise)}`;
    return (
      <ListRow
        leading={
          injuryConflict ? (
            <IconTile icon="warning" color="danger" />
          ) : (
            <ExerciseTile exercise={exercise} />
          )
        }
        title={exercise.name}
        subtitle={injuryConflict ?? description}
        trailing={<Icon name="add-circle" size={28} color="lift" />}
        disabled={isDisabled}
        onPress={() => onSelect(exercise)}
      />
    );
  }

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
      {query.trim() === '' && <MuscleGroupFilter value={muscleGroup} onChange={setMuscleGroup} />}
      <FlatList
        key={muscleGroup}
        data={listAddableExercises({ session, query, muscleGroup, limits })}
        renderItem={renderExercise}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No exercise found"
            message="Try a shorter name, such as “row” or “curl”."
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
