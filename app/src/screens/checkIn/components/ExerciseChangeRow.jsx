import { findExercise } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ExerciseTile, Row } from '../../../components/index.js';

// The values do not wrap, and at a larger scale would leave no width for the name.
const MAX_VALUE_FONT_SCALE = 1.3;

/** `before` and `after` are optional texts. */
export function ExerciseChangeRow({ exerciseId, before, after }) {
  const exercise = findExercise(exerciseId);

  return (
    <Row accessible role="listitem" gap="md">
      <ExerciseTile exercise={exercise} size={36} />
      <AppText variant="captionStrong" style={styles.name}>
        {exercise.name}
      </AppText>
      {after && (
        <View>
          <AppText variant="bodyStrong" align="right" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
            {after}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
          >{`was ${before}`}</AppText>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
