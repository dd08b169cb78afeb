import { StyleSheet } from 'react-native';
import { AppText, ExerciseTile, Row } from '../../../components/index.js';
import { useExercise } from '../../../hooks/useExercise.js';

/** `transition` is an optional text, such as "205 → 215 lb". */
export function ExerciseChangeRow({ exerciseId, transition }) {
  const exercise = useExercise(exerciseId);

  return (
    <Row accessible role="listitem" isWrapping>
      <ExerciseTile exercise={exercise} size={36} />
      <AppText variant="captionStrong" style={styles.name}>
        {exercise.name}
      </AppText>
      {transition && <AppText variant="bodyStrong">{transition}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text, the values move under the name.
  name: { flexGrow: 1, flexBasis: '35%' },
});
