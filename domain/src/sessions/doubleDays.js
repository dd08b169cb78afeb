import { sumBy } from '../collections/collections.js';
import { estimateSessionMinutes } from './sessionDuration.js';
import { getSessionTitle } from './sessionText.js';
import { sortSessions } from './sessions.js';

// Two sessions this short together are one workout.
const MAX_BACK_TO_BACK_MIN = 60;

/** Returns whether `daySessions` are enough to need hours of recovery between them. */
export function needsRecoveryGap(daySessions) {
  return (
    daySessions.length > 1 && sumBy(daySessions, estimateSessionMinutes) > MAX_BACK_TO_BACK_MIN
  );
}

/** Advises the order and gap of the first two planned ones of `daySessions`, or returns null. */
export function describeSessionOrder(daySessions) {
  const [first, second] = sortSessions(daySessions).filter(({ state }) => state === 'planned');
  if (!second) return null;

  const gap = needsRecoveryGap([first, second]) ? 'at least six hours later' : 'straight after';
  return `${getSessionTitle(first)} first, then ${getSessionTitle(second)} ${gap}.`;
}
