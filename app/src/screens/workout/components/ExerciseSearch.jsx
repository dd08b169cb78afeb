import {
  describeExerciseEquipment,
  describeInjuryConflict,
  formatMuscles,
  listAddableExercises,
} from '@kilomile/domain';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider, EmptyState, Icon, InputBox, ListRow } from '../../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { useExerciseLimits } from '../useExerciseLimits.js';

export function ExerciseSearch({ session, isDisabled, onSelect }) {
  const limits = useExerciseLimits(session);
  const [query, setQuery] = useState('');

  function renderExercise({ item: exercise }) {
    const injuryConflict = describeInjuryConflict(exercise, limits.restrictedAreas);
    const description = `${formatMuscles(exercise.primaryMuscles)} · ${describeExerciseEquipment(exercise)}`;
    return (
      <ListRow
        icon={injuryConflict ? 'warning' : 'barbell'}
        color={injuryConflict ? 'danger' : 'lift'}
        title={exercise.name}
        subtitle={injuryConflict ?? description}
        trailing={<Icon name="add-circle-outline" size={24} color="lift" />}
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
      <FlatList
        data={listAddableExercises({ session, query, limits })}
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
