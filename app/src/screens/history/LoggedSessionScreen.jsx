import { findSession, getWeekEnd, getWeekStart } from '@kilomile/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Screen, ScreenHeader, Skeleton } from '../../components/index.js';
import { useLoadedDateRange } from '../../hooks/useLoadedDateRange.js';
import { useOpenSession } from '../../hooks/useOpenSession.js';
import { useRecords } from '../../hooks/useRecords.js';
import { WorkoutProvider } from '../workout/components/WorkoutProvider.jsx';
import { WorkoutView } from '../workout/components/WorkoutView.jsx';
import { LoggedRunView } from './components/LoggedRunView.jsx';

/** Shows the finished workout or run `route.params.sessionId`, whose `date` can be of any age. */
export function LoggedSessionScreen({ navigation, route }) {
  const { sessionId, date } = route.params;
  const isFocused = useIsFocused();
  const openSession = useOpenSession();
  const isLoaded = useLoadedDateRange(getWeekStart(date), getWeekEnd(date));
  const session = useRecords((records) => findSession(records, sessionId));
  const isFinished = session?.state === 'done';

  // A workout in progress belongs on its tab, with the rest timer. Otherwise the log was deleted.
  const leaveScreen = useEffectEvent(() => {
    if (session?.state === 'inProgress') openSession(session);
    else navigation.goBack();
  });

  useEffect(() => {
    if (isFocused && isLoaded && !isFinished) leaveScreen();
  }, [isFocused, isLoaded, isFinished]);

  if (!isLoaded || !isFinished) {
    return (
      <Screen header={<ScreenHeader hasBackButton />}>
        <Skeleton rowCount={4} />
      </Screen>
    );
  }
  if (session.kind === 'run') return <LoggedRunView run={session} />;
  return (
    <WorkoutProvider key={sessionId} sessionId={sessionId}>
      <WorkoutView isStandalone />
    </WorkoutProvider>
  );
}
