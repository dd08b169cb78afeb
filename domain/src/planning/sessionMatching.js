import { isLift, isQualityRun, isRace } from '../sessions/sessionTypes.js';
import { sortSessions } from '../sessions/sessions.js';

function hasSameFocus(entry, session) {
  return entry.focus === session.focus || (isQualityRun(entry) && isQualityRun(session));
}

function isSameKind(entry, session) {
  const isUnique = ({ focus }) => focus === 'long' || focus === 'race';
  return isLift(entry) === isLift(session) && !isUnique(entry) && !isRace(session);
}

const MATCH_CONDITIONS = [
  (entry, session) => entry.order === session.order && hasSameFocus(entry, session),
  (entry, session) =>
    entry.order === session.order && isQualityRun(entry) && session.focus === 'easy',
  hasSameFocus,
  isSameKind,
];

/** Pairs existing `sessions` with layout `entries`, closest first. Returns a Map by entry order. */
export function matchSessions(entries, sessions) {
  const sessionsByOrder = new Map();
  const unmatchedSessions = new Set(sortSessions(sessions));
  for (const isMatch of MATCH_CONDITIONS) {
    for (const session of unmatchedSessions) {
      const entry = entries.find(
        (candidate) => !sessionsByOrder.has(candidate.order) && isMatch(candidate, session),
      );
      if (!entry) continue;
      sessionsByOrder.set(entry.order, session);
      unmatchedSessions.delete(session);
    }
  }
  return sessionsByOrder;
}
