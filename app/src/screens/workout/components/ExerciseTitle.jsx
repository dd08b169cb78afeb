import { describeInjuryConflict } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Note } from '../../../components/index.js';

/** The name, one line of `details` and the injury flag at the top of every exercise card. */
export function ExerciseTitle({ exercise, details, restrictedAreas, isOpen = false }) {
  const injuryConflict = describeInjuryConflict(exercise, restrictedAreas);

  return (
    <View style={styles.titles}>
      <AppText variant={isOpen ? 'heading' : 'bodyStrong'}>{exercise.name}</AppText>
      <AppText variant="caption" color="textSecondary">
        {details}
      </AppText>
      {injuryConflict && (
        <Note icon="warning" color="danger">
          {injuryConflict}
        </Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
