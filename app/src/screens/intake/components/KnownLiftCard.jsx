import { describeLiftMax, isLoadedExercise } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  ExerciseTile,
  FieldError,
  ListRow,
  NumberField,
  Row,
  WeightField,
} from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

const HINTS_BY_LOAD_TYPE = {
  barbell: 'Including the bar',
  dumbbell: 'The weight of one dumbbell',
  bodyweight: 'The most in one go, up to 30',
};

export function KnownLiftCard({ exercise, lift, errors, answers, onChange }) {
  const hasLoad = isLoadedExercise(exercise);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<ExerciseTile exercise={exercise} size={40} />}
        title={exercise.name}
        subtitle={describeLiftMax(lift, answers) ?? HINTS_BY_LOAD_TYPE[exercise.loadType]}
      />
      <Row>
        {hasLoad && (
          <>
            <WeightField
              aria-label={`${exercise.name}, weight`}
              placeholder="Weight"
              weightUnit={answers.weightUnit}
              isInvalid={Boolean(errors.loadKg)}
              value={lift.loadKg}
              onChange={(loadKg) => onChange({ ...lift, loadKg })}
              style={styles.field}
            />
            <AppText color="textSecondary">×</AppText>
          </>
        )}
        <NumberField
          aria-label={`${exercise.name}, reps`}
          placeholder={hasLoad ? '1' : undefined}
          unit="reps"
          isInteger
          isInvalid={Boolean(errors.reps)}
          value={lift.reps}
          onChange={(reps) => onChange({ ...lift, reps })}
          style={styles.field}
        />
      </Row>
      <FieldError message={(errors.loadKg ?? errors.reps)?.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: 0 },
  field: { flex: 1 },
});
