import { getFirstPreloadedDate } from './syncStore.js';

/** Returns the stored checkpoint if the records in memory cover every day since it, or else null. */
export function findUsableCheckpoint({ streakCheckpoint: checkpoint }, today) {
  const isUsable =
    checkpoint && checkpoint.date >= getFirstPreloadedDate(today) && checkpoint.date <= today;
  return isUsable ? checkpoint : null;
}
