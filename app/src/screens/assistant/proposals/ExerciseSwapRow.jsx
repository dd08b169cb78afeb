import { formatCount, getExercise, summarizeSlot } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ExerciseTile, Row } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING, useTheme } from '../../../theme/index.js';

export function ExerciseSwapRow({ swap: { before, after, loggedSetCount = 0 } }) {
  const { isLargeText } = useTheme();
  const profile = useProfile();
  const customExercises = useCustomExercises();
  const exercise = getExercise(after.exerciseId, customExercises);
  const previousName = getExercise(before.exerciseId, customExercises).name;

  return (
    <Row accessible gap="md" style={styles.row}>
      {!isLargeText && <ExerciseTile exercise={exercise} size={56} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{exercise.name}</AppText>
        <AppText variant="captionStrong" color="lift">
          {summarizeSlot(after, profile, customExercises)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {loggedSetCount > 0
            ? `After your ${formatCount(loggedSetCount, 'set')} of ${previousName}`
            : `Replaces ${previousName}`}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  text: { flex: 1 },
});
