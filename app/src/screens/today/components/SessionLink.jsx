import { getSessionTitle, summarizeSession } from '@kilomile/domain';
import { ListRow, Pill, getSessionAppearance } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useProfile } from '../../../hooks/useRecords.js';

export function SessionLink({ session, dayLabel }) {
  const profile = useProfile();
  const openSession = useOpenSession();
  const isDone = session.state === 'done';

  return (
    <ListRow
      {...getSessionAppearance(session)}
      title={getSessionTitle(session)}
      subtitle={`${dayLabel} · ${summarizeSession(session, profile)}`}
      trailing={isDone ? <Pill label="Done" icon="checkmark" color="success" /> : undefined}
      onPress={() => openSession(session)}
    />
  );
}
