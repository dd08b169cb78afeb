import { formatCount } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import {
  Card,
  DividedList,
  HistoryErrorState,
  ListRow,
  Skeleton,
} from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useExerciseSummary } from '../../../stores/useExerciseHistory.js';
import { useTheme } from '../../../theme/index.js';
import { ExerciseWorkoutRow } from '../../history/components/ExerciseWorkoutRow.jsx';
import { NoExerciseHistory } from '../../history/components/NoExerciseHistory.jsx';
import { useOpenLoggedSession } from '../../history/useOpenLoggedSession.js';
import { LiftChart } from '../../progress/components/LiftChart.jsx';

const PREVIEW_WORKOUT_COUNT = 10;

/** The chart and latest workouts of `exercise`, for a sheet above `session`. */
export function ExerciseHistory({ session, exercise }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { weightUnit } = useProfile();
  const openLoggedSession = useOpenLoggedSession();
  const { result, error, retryQuery } = useExerciseSummary(exercise.id);

  if (error) return <HistoryErrorState error={error} onRetry={retryQuery} />;
  if (!result) return <Skeleton hasChart />;
  const { lift, workouts } = result;
  if (workouts.length === 0) return <NoExerciseHistory />;

  return (
    <>
      {lift && (
        <Card style={{ backgroundColor: colors.background }}>
          <LiftChart lift={lift} weightUnit={weightUnit} />
        </Card>
      )}
      <DividedList>
        <ListRow
          icon="time"
          color="assistant"
          title="Records and full history"
          subtitle={formatCount(workouts.length, 'workout')}
          onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: exercise.id })}
        />
        {workouts.slice(0, PREVIEW_WORKOUT_COUNT).map((workout) => (
          <ExerciseWorkoutRow
            key={workout.sessionId}
            exercise={exercise}
            workout={workout}
            onPress={
              workout.sessionId === session.id ? undefined : () => openLoggedSession(workout)
            }
          />
        ))}
      </DividedList>
    </>
  );
}
