import { findExercise, formatShortSet, listWarmUpSets } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Note } from '../../../components/index.js';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';

/** The athlete's own note, and the warm-up that leads to the load of `firstRow`. */
export function ExerciseHints({ slot, firstRow, weightUnit }) {
  const exercise = findExercise(slot.exerciseId);
  const note = useRecord('exercisePreference', exercise.id)?.note;
  const profile = useProfile();
  const listSets = (workingLoadKg) => listWarmUpSets({ slot, workingLoadKg, profile });
  const typedLoadSets = firstRow.error ? [] : listSets(firstRow.loadKg);
  // Without the fallback, a half-typed load would remove the line and move the focused field.
  const warmUpSets = typedLoadSets.length > 0 ? typedLoadSets : listSets(slot.loadKg);
  const warmUpTexts = warmUpSets.map((set) => formatShortSet(set, { exercise, weightUnit }));
  if (!note && warmUpSets.length === 0) return null;

  return (
    <View style={styles.hints}>
      {note && (
        <Note icon="create-outline" color="text">
          {note}
        </Note>
      )}
      {warmUpSets.length > 0 && (
        <Note icon="flame-outline">{`Warm up: ${warmUpTexts.join(', ')}`}</Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
