import { formatWeekday, getSessionTitle } from '@kilomile/domain';
import { ListCard, ListRow } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';

export function UnfinishedWorkout({ session }) {
  const openSession = useOpenSession();

  return (
    <ListCard>
      <ListRow
        icon="time"
        title={`Finish ${formatWeekday(session.date)}’s workout`}
        subtitle={`${getSessionTitle(session)} is still open`}
        onPress={() => openSession(session)}
      />
    </ListCard>
  );
}
