import { DAYS_PER_WEEK, countDaysBetween, listDates } from '../dates/dates.js';

// An `activityPlan` is `{ id, type, durationMin, effort, firstDate, lastDate, skippedDates }`. It
// repeats weekly from `firstDate` to `lastDate`, or without an end if that is null.

export const ACTIVITY_TYPE_LABELS = {
  ride: 'Ride',
  swim: 'Swim',
  walk: 'Walk',
  hike: 'Hike',
  class: 'Class',
  match: 'Match',
  other: 'Activity',
};

// A health app's lift, and its run without a distance, are stored with the type 'other'.
const SOURCE_SPORT_LABELS = { lift: 'Strength workout', run: 'Run' };

const MIN_HARD_EFFORT = 7;

/** `sourceSport` is optional, and comes from `addSourceSport`. */
export function getActivityTitle({ type, sourceSport }) {
  const sportLabel = type === 'other' && SOURCE_SPORT_LABELS[sourceSport];
  return sportLabel || ACTIVITY_TYPE_LABELS[type];
}

export function createActivityLog(fields) {
  return {
    sessionId: null,
    activityPlanId: null,
    note: null,
    source: 'manual',
    startedAt: null,
    ...fields,
  };
}

function isPlannedOn({ firstDate, lastDate, skippedDates }, date) {
  const isInRange = date >= firstDate && (lastDate === null || date <= lastDate);
  return (
    isInRange &&
    countDaysBetween(firstDate, date) % DAYS_PER_WEEK === 0 &&
    !skippedDates.includes(date)
  );
}

// An occurrence's log takes its id, so that two phones that log it leave one log.
function createOccurrence(plan, date) {
  const { type, durationMin, effort } = plan;
  return { id: `${plan.id}:${date}`, date, type, durationMin, effort, state: 'planned', plan };
}

/**
 * Returns the activities from `fromDate` to `toDate` in date order: each log as 'done', and each
 * occurrence of a `plan` without a log as 'planned'. A ride in a run's place is that session instead.
 */
export function listActivities({ activityPlans, activityLogs }, { fromDate, toDate }) {
  const isLogged = ({ id, date, type }) =>
    activityLogs.some((log) => log.id === id || (log.date === date && log.type === type));

  return listDates(fromDate, countDaysBetween(fromDate, toDate) + 1).flatMap((date) => [
    ...activityLogs
      .filter((log) => log.date === date && log.sessionId === null)
      .map((log) => ({ ...log, state: 'done' })),
    ...activityPlans
      .filter((plan) => isPlannedOn(plan, date))
      .map((plan) => createOccurrence(plan, date))
      .filter((occurrence) => !isLogged(occurrence)),
  ]);
}

/** Formats as "45 min · Effort 7". */
export function summarizeActivity({ durationMin, effort }) {
  return effort ? `${durationMin} min · Effort ${effort}` : `${durationMin} min`;
}

export function isHardActivity({ effort }) {
  return effort >= MIN_HARD_EFFORT;
}

/** Returns the dated `activity` in the shape of a session, as far as the recovery rules read one. */
export function createActivityEntry(activity) {
  const { id, date, state } = activity;
  const focus = isHardActivity(activity) ? 'hardActivity' : 'easy';
  return { id, date, state, focus, name: getActivityTitle(activity) };
}

export function listHardActivityEntries(activities) {
  return activities.filter(isHardActivity).map(createActivityEntry);
}

/** Returns the last walk of `sessions` that is still to log, which a walking activity may really be. */
export function findUnloggedWalk(sessions) {
  return sessions.findLast(({ workoutType, state }) => workoutType === 'walk' && state !== 'done');
}
