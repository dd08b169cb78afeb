import { findMinBy } from '../collections/collections.js';
import { getWeekStart } from '../dates/dates.js';
import { sortSessions } from '../sessions/sessions.js';
import { isRunning } from '../sessions/workoutTypes.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { findCurrentRecord, getLogMeasurements } from './healthLinks.js';

// A warm-up that was saved by itself must not complete the day's long run.
const MIN_PLANNED_DURATION_FRACTION = 1 / 3;

/** True if the source `workout` is the run, walk or ride that `session` prescribes. */
export function isSessionSport(session, workout) {
  if (session.kind !== 'run') return false;
  const { type = 'run' } = getLogMeasurements(workout);
  return type === (isRunning(session) ? 'run' : session.workoutType);
}

// A session that was only marked done, or that a check-in closed, still takes the real figures.
function canTakeLog({ logState, edits }) {
  return logState !== 'recorded' && !edits.isSkipped;
}

/** Returns a Map from some of `links` to the session of their day. The closest in duration gets it. */
export function pairPlannedSessions(links, records) {
  const sessionsByLink = new Map();
  for (const session of sortSessions(Object.values(records.session).filter(canTakeLog))) {
    const getFraction = (link) =>
      findCurrentRecord(link).durationSec / (session.runTarget.durationMin * SEC_PER_MIN);
    const candidates = links
      .filter((link) => link.date === session.date && !sessionsByLink.has(link))
      .filter((link) => isSessionSport(session, findCurrentRecord(link)))
      .filter((link) => getFraction(link) >= MIN_PLANNED_DURATION_FRACTION);
    const closestLink = findMinBy(candidates, (link) => Math.abs(getFraction(link) - 1));
    if (closestLink) sessionsByLink.set(closestLink, session);
  }
  return sessionsByLink;
}

/** Returns the runs of its week that `runLog` can count as, including the one that it fills. */
export function listMatchOptions(runLog, sessions) {
  const isOption = (session) =>
    session.kind === 'run' &&
    isRunning(session) &&
    session.logState !== 'recorded' &&
    getWeekStart(session.date) === getWeekStart(runLog.date);
  return sortSessions(sessions.filter((session) => session.id === runLog.id || isOption(session)));
}
