import isDeepEqual from 'fast-deep-equal';
import { formatDate } from '../dates/dateFormats.js';
import { proposeRearrangement } from '../planning/rearrangement.js';
import { getCalendarStatus } from '../sessions/calendarStatus.js';
import { sortSessions } from '../sessions/sessions.js';

// A replan can reuse a session's id for another focus, which the athlete sees as another session.
function findCounterpart(sessions, { id, focus }) {
  return sessions.find((session) => session.id === id && session.focus === focus);
}

function describeChange(previousSession, session) {
  if (!previousSession) return 'New';
  if (previousSession.date !== session.date)
    return `From ${formatDate(previousSession.date, 'ddd')}`;
  const isSamePrescription = ['exerciseSlots', 'runTarget'].every((field) =>
    isDeepEqual(previousSession[field], session[field]),
  );
  return isSamePrescription ? null : 'Changed';
}

/**
 * Compares a week's `sessions` with `proposedSessions`. Returns the `droppedSessions`, and
 * `entries`: `{ session, changeLabel }` for each session to come, with a null label if unchanged.
 */
export function compareProposedSessions({ sessions, proposedSessions, today }) {
  const isPlanned = ({ state }) => state === 'planned';
  const keptSessions = proposedSessions.filter(isPlanned);
  const entries = sortSessions(keptSessions)
    .filter((session) => getCalendarStatus(session, today) !== 'missed')
    .map((session) => ({
      session,
      changeLabel: describeChange(findCounterpart(sessions, session), session),
    }));
  const droppedSessions = sessions.filter(
    (session) => isPlanned(session) && !findCounterpart(keptSessions, session),
  );
  return { entries, droppedSessions };
}

/** Returns whether a rearrangement of `week` drops fewer sessions if it may use rest days. */
export function canRestDaysFitMore({ week, sessions, today }) {
  const countDropped = (usesRestDays) =>
    proposeRearrangement({ week, sessions, today, usesRestDays }).droppedSessionIds.length;
  const droppedCount = countDropped(false);
  return droppedCount > 0 && countDropped(true) < droppedCount;
}
