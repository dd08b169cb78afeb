import { findExercise } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ExerciseTile, Row } from '../../../components/index.js';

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
          <AppText variant="bodyStrong" align="right">
            {after}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="right">{`was ${before}`}</AppText>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
