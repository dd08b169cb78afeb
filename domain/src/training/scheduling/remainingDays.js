import { findMinBy, sumBy } from '../../collections/collections.js';
import { isLiftFocus } from '../sessions.js';
import { isPlacementValid, listValidPlacements } from './placement.js';

const LONG_RUN_MOVE_COST = 3;

// No recovery rule applies to an upper-body lift or an easy run.
function createEasierEntry(entry) {
  return { ...entry, focus: isLiftFocus(entry.focus) ? 'upper' : 'easy' };
}

function getMoveCost(entry, usualEntries) {
  const isOnUsualDay = usualEntries.some(
    ({ order, day }) => order === entry.order && day === entry.day,
  );
  if (isOnUsualDay) return 0;
  return entry.focus === 'long' ? LONG_RUN_MOVE_COST : 1;
}

/**
 * Places `entries` (most important first, no more than there are `days`) around `fixedEntries`,
 * moving as few as possible. Where no placement is valid, the least important one gets easier.
 */
export function placeOnRemainingDays({ entries, days, fixedEntries }) {
  if (isPlacementValid({ entries, days, fixedEntries })) return entries;

  const placements = listValidPlacements({ entries, days, fixedEntries });
  if (placements.length > 0) {
    return findMinBy(placements, (placement) =>
      sumBy(placement, (entry) => getMoveCost(entry, entries)),
    );
  }

  const demandingEntry = entries.findLast(
    (entry) => createEasierEntry(entry).focus !== entry.focus,
  );
  const easierEntries = entries.map((entry) =>
    entry === demandingEntry ? createEasierEntry(entry) : entry,
  );
  return placeOnRemainingDays({ entries: easierEntries, days, fixedEntries });
}
