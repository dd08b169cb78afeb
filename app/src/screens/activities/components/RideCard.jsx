import { WORKOUT_TYPES, summarizeActivity } from '@kilomile/domain';
import { Button, Card, ListRow } from '../../../components/index.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { getActivityAppearance } from '../activityAppearance.js';
import { useActivitySheet } from '../useActivitySheet.jsx';

/** A ride that takes the place of the run `session`, and the way to log it. */
export function RideCard({ session }) {
  const today = useToday();
  const activityLog = useRecord('activityLog', session.id);
  const { activitySheet, openActivity } = useActivitySheet();
  const { id, date, runTarget } = session;
  const ride = activityLog
    ? { ...activityLog, state: 'done' }
    : { id, date: date < today ? date : today, type: 'ride', durationMin: runTarget.durationMin };

  return (
    <Card>
      <ListRow
        {...getActivityAppearance(ride)}
        title={summarizeActivity(ride)}
        subtitle={WORKOUT_TYPES.ride.purpose}
      />
      <Button
        label={activityLog ? 'Edit this ride' : 'Log this ride'}
        variant={activityLog ? 'secondary' : 'run'}
        onPress={() => openActivity({ ...ride, session })}
      />
      {activitySheet}
    </Card>
  );
}
