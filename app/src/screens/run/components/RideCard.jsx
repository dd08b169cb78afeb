import { WORKOUT_TYPES, createCountStat } from '@kilomile/domain';
import { AppText, Button } from '../../../components/index.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useActivitySheet } from '../../activities/useActivitySheet.jsx';
import { RunButtons } from './RunButtons.jsx';
import { RunCard } from './RunCard.jsx';

/** A ride that takes the place of the run `session`, and the ways to start or log it. */
export function RideCard({ session }) {
  const today = useToday();
  const activityLog = useRecord('activityLog', session.id);
  const { activitySheet, openActivity } = useActivitySheet();

  const { id, date, runTarget } = session;
  const ride = activityLog
    ? { ...activityLog, state: 'done' }
    : { id, date: date < today ? date : today, type: 'ride', durationMin: runTarget.durationMin };
  const effort = activityLog ? activityLog.effort : 'Easy';
  const stats = [
    createCountStat(ride.durationMin, 'minute'),
    effort && { value: String(effort), label: 'effort' },
  ];
  const openForm = () => openActivity({ ...ride, session });

  return (
    <RunCard stats={stats.filter(Boolean)}>
      <AppText color="textSecondary">{WORKOUT_TYPES.ride.purpose}</AppText>
      {activityLog ? (
        <Button label="Edit this ride" variant="secondary" onPress={openForm} />
      ) : (
        <RunButtons session={session} onLog={openForm} />
      )}
      {activitySheet}
    </RunCard>
  );
}
