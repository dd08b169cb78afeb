import {
  calculateRunPace,
  formatDistance,
  formatPaceWithUnit,
  formatRelativeDay,
  getSessionTitle,
  summarizeSession,
} from '@kilomile/domain';
import { Icon, ListRow, getSessionAppearance } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { useSessionWithRest } from '../../../hooks/useSessionWithRest.js';
import { useToday } from '../../../hooks/useToday.js';
import { STATUS_APPEARANCES } from '../statusAppearances.js';
import { useSessionStatus } from '../useSessionStatus.js';

function describeSession(session, { runLog, status, distanceUnit }) {
  if (runLog) {
    const pace = formatPaceWithUnit(calculateRunPace(runLog), distanceUnit);
    return `${formatDistance(runLog.distanceKm, distanceUnit)} · ${pace}`;
  }
  return status === 'planned'
    ? summarizeSession(session, { distanceUnit })
    : STATUS_APPEARANCES[status].label;
}

/** A row that opens `session`, for lists that are not laid out by day. */
export function SessionLink({ session }) {
  const today = useToday();
  const { distanceUnit } = useProfile();
  const openSession = useOpenSession();
  const runLog = useRecord('runLog', session.id);
  const timedSession = useSessionWithRest(session);
  const status = useSessionStatus(session);
  const { icon, color } = STATUS_APPEARANCES[status];
  const summary = describeSession(timedSession, { runLog, status, distanceUnit });

  return (
    <ListRow
      {...getSessionAppearance(session)}
      title={getSessionTitle(runLog ?? session)}
      subtitle={`${formatRelativeDay(session.date, today)} · ${summary}`}
      trailing={icon ? <Icon name={icon} color={color} size={22} /> : undefined}
      onPress={() => openSession(session)}
    />
  );
}
