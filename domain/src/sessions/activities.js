import { addDays, getWeekdayIndex } from '../dates/dates.js';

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

const MIN_HARD_EFFORT = 7;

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
  return isInRange && !skippedDates.includes(date);
}

/** Returns each of `activityPlans` that occurs in the week from `startDate`, with its `date`. */
export function listPlannedActivities(activityPlans, startDate) {
  return activityPlans
    .map((plan) => ({ ...plan, date: addDays(startDate, getWeekdayIndex(plan.firstDate)) }))
    .filter((activity) => isPlannedOn(activity, activity.date));
}

export function isHardActivity({ effort }) {
  return effort >= MIN_HARD_EFFORT;
}

/** Returns the hard ones of the dated `activities`, in the shape that the recovery rules read. */
export function listHardActivityEntries(activities) {
  return activities.filter(isHardActivity).map(({ id, date, type }) => ({
    id,
    date,
    focus: 'hardActivity',
    name: ACTIVITY_TYPE_LABELS[type],
  }));
}
