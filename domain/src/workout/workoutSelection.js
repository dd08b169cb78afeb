import { sortBy } from '../collections/collections.js';
import { findNextSession } from '../training/calendar/nextSession.js';
import { sortSessions } from '../training/sessions.js';

const MAX_WORKOUT_DURATION_MS = 4 * 3_600_000;

export function isWorkoutAbandoned({ startedAt }, now) {
  return now - new Date(startedAt) >= MAX_WORKOUT_DURATION_MS;
}

/** Returns the lift in progress, else today's, else the next one to do, else undefined. */
export function findDefaultWorkout(sessions, today) {
  const lifts = sortSessions(sessions.filter((session) => session.kind === 'lift'));
  const latestStartedLast = sortBy(lifts, (lift) => lift.startedAt ?? '');
  return (
    latestStartedLast.findLast(({ state }) => state === 'inProgress') ??
    lifts.find(({ state, date }) => state === 'planned' && date === today) ??
    latestStartedLast.findLast(({ date }) => date === today) ??
    findNextSession(lifts, today)
  );
}
