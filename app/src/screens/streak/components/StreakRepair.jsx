import {
  findStreakRepair,
  formatWeekday,
  getRunNoun,
  getSessionTitle,
  isRide,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, EffortPicker, ListCard, ListRow, Sheet } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useSessions, useWeek } from '../../../hooks/usePlan.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { AddTrainingSheets } from '../../calendar/components/AddTrainingSheets.jsx';
import { useScheduleActions } from '../../calendar/useScheduleActions.js';
import { RecoveryCheck } from './RecoveryCheck.jsx';

/** Offers the action that makes the missed `date` count. */
export function StreakRepair({ date }) {
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const sessions = useSessions(date, date);
  const week = useWeek(date);
  const { kind, session } = findStreakRepair({ date, week, sessions, profile: useProfile() });
  const { addFinishedWorkout } = useScheduleActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  if (kind === 'recoveryCheck')
    return (
      <Card>
        <RecoveryCheck date={date} />
      </Card>
    );

  const weekday = formatWeekday(date);
  const title = {
    openWorkout: `Finish ${weekday}’s workout`,
    lift: `I did ${weekday}’s workout`,
    run: `Log ${weekday}’s ${getRunNoun(session ?? {})}`,
    other: `Log what I did on ${weekday}`,
  }[kind];

  function startRepair() {
    if (kind !== 'run') setIsSheetOpen(true);
    else if (isRide(session)) openSession(session);
    else navigation.navigate('RunLog', { sessionId: session.id });
  }

  function finishWorkout(effort) {
    closeSheet();
    addFinishedWorkout(session, effort);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="flame"
          color="run"
          title={title}
          subtitle="Then the day counts after all"
          onPress={startRepair}
        />
      </ListCard>
      {kind === 'other' ? (
        <AddTrainingSheets
          isOpen={isSheetOpen}
          initialDate={date}
          nearbySessions={sessions}
          onClose={closeSheet}
        />
      ) : (
        <Sheet
          isOpen={isSheetOpen}
          icon="barbell"
          title="How hard was it?"
          subtitle={getSessionTitle(session)}
          onClose={closeSheet}
        >
          <EffortPicker value={null} onChange={finishWorkout} />
        </Sheet>
      )}
    </>
  );
}
