import { sortBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekEnd, getWeekStart } from '../dates/dates.js';

const WEEK_STATES = ['draft', 'active', 'awaitingCheckin', 'closed'];
const CHECK_IN_GRACE_DAYS = 3;

/** Returns a week that is not planned yet. It has sessions from `firstDate` on. */
export function createWeek({ firstDate, index, state, planInputs }) {
  const startDate = getWeekStart(firstDate);
  return {
    id: startDate,
    startDate,
    firstDate,
    index,
    state,
    planInputs,
    override: null,
    overrideDate: null,
    wasIll: false,
    takesRestart: false,
    trainingState: null,
    phase: null,
    reductions: [],
    template: [],
    layout: [],
    nextSessionIndex: 0,
    adjustments: [],
  };
}

export function listWeeks(records) {
  return sortBy(Object.values(records.week), (week) => week.startDate);
}

function getCalendarState({ startDate }, today) {
  const endDate = getWeekEnd(startDate);
  if (today < startDate) return 'draft';
  if (today <= endDate) return 'active';
  return today <= addDays(endDate, CHECK_IN_GRACE_DAYS) ? 'awaitingCheckin' : 'closed';
}

/** A state never goes back, also when the date does. */
export function getWeekState(week, today) {
  const calendarState = getCalendarState(week, today);
  return WEEK_STATES.indexOf(calendarState) > WEEK_STATES.indexOf(week.state)
    ? calendarState
    : week.state;
}

export function isWeekEditable(week) {
  return week.state === 'active' || week.state === 'draft';
}

/** Returns the weeks that must follow `latestWeek`: the current one after an absence, and a draft. */
export function listMissingWeeks(latestWeek, today) {
  if (latestWeek.state === 'draft') return [];
  const nextStartDate = addDays(latestWeek.startDate, DAYS_PER_WEEK);
  const start =
    nextStartDate > today
      ? { firstDate: nextStartDate, state: 'draft' }
      : { firstDate: today, state: 'active' };
  const week = createWeek({
    ...start,
    index: latestWeek.index + 1,
    planInputs: latestWeek.planInputs,
  });
  return [week, ...listMissingWeeks(week, today)];
}
