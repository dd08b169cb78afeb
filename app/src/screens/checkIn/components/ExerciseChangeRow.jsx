import { StyleSheet } from 'react-native';
import { AppText, ExerciseTile, Row } from '../../../components/index.js';
import { useExercise } from '../../../hooks/useExercise.js';

// The values do not wrap, and at a larger scale would leave no width for the name.
const MAX_VALUE_FONT_SCALE = 1.3;

/** `transition` is an optional text, such as "205 → 215 lb". */
export function ExerciseChangeRow({ exerciseId, transition }) {
  const exercise = useExercise(exerciseId);

  return (
    <Row accessible role="listitem" gap="md">
      <ExerciseTile exercise={exercise} size={36} />
      <AppText variant="captionStrong" style={styles.name}>
        {exercise.name}
      </AppText>
      {transition && (
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
          {transition}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
