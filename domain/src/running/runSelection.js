import { findNextSession } from '../training/calendar/nextSession.js';
import { hasRunResult } from './runResult.js';

const MAX_RECENT_RUN_COUNT = 5;

// `sessions` are in date order.

/** Returns the run of `today`, one still to do before a finished one, or else the next run. */
export function findCurrentRun(sessions, today) {
  const runs = sessions.filter(({ kind, state }) => kind === 'run' && state !== 'skipped');
  return (
    runs.find(({ date, state }) => date === today && state === 'planned') ??
    runs.find(({ date }) => date === today) ??
    findNextSession(runs, today)
  );
}

/** Returns the latest logged runs, newest first, without `excludedRuns`. */
export function listRecentRuns(sessions, excludedRuns) {
  return sessions
    .filter((session) => hasRunResult(session) && !excludedRuns.includes(session))
    .slice(-MAX_RECENT_RUN_COUNT)
    .reverse();
}
