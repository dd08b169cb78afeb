import {
  calculateActualPace,
  formatPaceWithUnit,
  formatRelativeDay,
  getCalendarStatus,
  getSessionTitle,
  hasRunResult,
  summarizeSession,
} from '@kilomile/domain';
import { Icon, ListRow, getSessionAppearance } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { STATUS_APPEARANCES } from '../statusAppearances.js';

function describeSession(session, { status, distanceUnit }) {
  const summary = summarizeSession(session, { distanceUnit });
  if (hasRunResult(session))
    return `${summary} · ${formatPaceWithUnit(calculateActualPace(session.runTarget), distanceUnit)}`;
  return status === 'planned' ? summary : STATUS_APPEARANCES[status].label;
}

/** A row that opens `session`, for lists that are not laid out by day. */
export function SessionLink({ session }) {
  const today = useToday();
  const { distanceUnit } = useProfile();
  const openSession = useOpenSession();
  const status = getCalendarStatus(session, today);
  const { icon, color } = STATUS_APPEARANCES[status];

  return (
    <ListRow
      {...getSessionAppearance(session)}
      title={`${getSessionTitle(session)} · ${formatRelativeDay(session.date, today)}`}
      subtitle={describeSession(session, { status, distanceUnit })}
      trailing={icon ? <Icon name={icon} color={color} size={22} /> : undefined}
      onPress={() => openSession(session)}
    />
  );
}
