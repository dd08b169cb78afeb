import { getSessionTitle, summarizeSession } from '@kilomile/domain';
import { CheckMark, ListRow, getSessionAppearance } from '../../../components/index.js';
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
      subtitle={`${isDone ? 'Done' : dayLabel} · ${summarizeSession(session, profile)}`}
      trailing={isDone ? <CheckMark isChecked fill="successFill" /> : undefined}
      onPress={() => openSession(session)}
    />
  );
}
