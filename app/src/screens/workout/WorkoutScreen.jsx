import { findCurrentSession } from '@kilomile/domain';
import { useEffect, useEffectEvent } from 'react';
import { useRecords } from '../../hooks/useRecords.js';
import { useRetainedToday } from '../../hooks/useRetainedToday.js';
import { NoWorkoutView } from './components/NoWorkoutView.jsx';
import { WorkoutProvider } from './components/WorkoutProvider.jsx';
import { WorkoutView } from './components/WorkoutView.jsx';
import { useStartWorkout } from './useStartWorkout.js';

/** Takes the optional route parameters `sessionId` and `shouldStart`. */
export function WorkoutScreen({ navigation, route }) {
  const { sessionId, shouldStart } = route.params ?? {};
  const today = useRetainedToday();
  const startWorkout = useStartWorkout();
  const session = useRecords(
    (records) =>
      records.session[sessionId] ??
      findCurrentSession(Object.values(records.session), { today, kind: 'lift' }),
  );

  const handleStartRequest = useEffectEvent(() => {
    navigation.setParams({ shouldStart: false });
    if (session?.state === 'planned') startWorkout(session);
  });

  useEffect(() => {
    if (shouldStart) handleStartRequest();
  }, [shouldStart]);

  if (!session) return <NoWorkoutView />;
  return (
    <WorkoutProvider key={session.id} sessionId={session.id}>
      <WorkoutView />
    </WorkoutProvider>
  );
}
