import { useOpenLoggedSession } from '../useOpenLoggedSession.js';
import { ExerciseWorkoutRow } from './ExerciseWorkoutRow.jsx';
import { MonthSection } from './MonthSection.jsx';

export function ExerciseMonth({ exercise, workouts }) {
  const openLoggedSession = useOpenLoggedSession();

  return (
    <MonthSection date={workouts[0].date}>
      {workouts.map((workout) => (
        <ExerciseWorkoutRow
          key={workout.sessionId}
          exercise={exercise}
          workout={workout}
          onPress={() => openLoggedSession(workout)}
        />
      ))}
    </MonthSection>
  );
}
