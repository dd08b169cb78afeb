import { getFocusKind } from '../sessions.js';

const QUALITY_FOCUSES = ['tempo', 'interval'];
const UNIQUE_FOCUSES = ['long', 'race'];

function hasSameFocus(entry, session) {
  return (
    entry.focus === session.focus ||
    [entry, session].every(({ focus }) => QUALITY_FOCUSES.includes(focus))
  );
}

function isInterchangeable(entry, session) {
  return (
    getFocusKind(entry.focus) === session.kind &&
    ![entry, session].some(({ focus }) => UNIQUE_FOCUSES.includes(focus))
  );
}

const MATCH_CONDITIONS = [
  (entry, session) => entry.order === session.order && hasSameFocus(entry, session),
  hasSameFocus,
  isInterchangeable,
];

/** Pairs existing `sessions` with layout `entries`, closest first. Returns a Map by entry order. */
export function matchSessions(entries, sessions) {
  const sessionsByOrder = new Map();
  const unmatchedSessions = new Set(sessions);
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
