import { DAYS_PER_WEEK, addDays, getWeekEnd, getWeekStart } from '../dates/dates.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { createRecordSet, createUpsert, createUpserts, mergeChanges } from '../records/records.js';
import { generateNextWeek } from './generation.js';
import { startPlan } from './planCommands.js';
import { readWeekPlan } from './planRecords.js';
import { isWeekEditable, listWeeks } from './weekLifecycle.js';
import { HISTORY_DAY_COUNT, listWeekLogs } from './weekResults.js';

const PROJECTED_CHECK_IN = { effort: 6, jointPain: 0 };
const LATER_BLOCK_COUNT = 2;
// Three blocks of at most seven weeks. A plan without sessions never ends a block.
const MAX_BLOCK_WEEKS_COUNT = 21;
const RECENT_DAY_COUNT = 3 * DAYS_PER_WEEK;

const DATED_TYPES = ['session', 'setLog', 'runLog', 'activityLog'];

/** The only record types that a projection reads. */
export const PROJECTION_RECORD_TYPES = [
  ...DATED_TYPES,
  'profile',
  'targets',
  'runZones',
  'week',
  'checkIn',
  'activityPlan',
  'routine',
  'customExercise',
  'exercisePreference',
];

/** Returns the date of the earliest log that a first week from `today` learns from. */
export function getFirstProjectionDate(today) {
  return addDays(getWeekStart(today), -HISTORY_DAY_COUNT);
}

/**
 * Returns a record set whose size does not grow with the history. Its weeks start with last week,
 * because a phone holds older weeks in memory without all of their logs.
 */
function selectRecentRecords(records, today) {
  const weekStart = getWeekStart(today);
  const allWeeks = listWeeks(records);
  const lastWeekStart = addDays(weekStart, -DAYS_PER_WEEK);
  const weeks = allWeeks.filter(
    (week) => week.startDate >= lastWeekStart || week === allWeeks.at(-1),
  );
  const firstDate =
    weeks.length > 0 ? addDays(weekStart, -RECENT_DAY_COUNT) : getFirstProjectionDate(today);
  const listValues = (type) =>
    Object.values(records[type]).filter(
      ({ date }) => !DATED_TYPES.includes(type) || date >= firstDate,
    );

  return createRecordSet(
    createUpserts({
      ...Object.fromEntries(PROJECTION_RECORD_TYPES.map((type) => [type, listValues(type)])),
      week: weeks,
    }),
  );
}

/** Returns the recent records as the server would plan them on `today` after `profileChanges`. */
export function projectRecords(records, { today, profileChanges }) {
  const profile = { ...records.profile[PROFILE_ID], ...profileChanges };
  const recentRecords = selectRecentRecords(records, today);
  return startPlan(mergeChanges(recentRecords, [createUpsert('profile', profile)]), { today });
}

function projectNextWeek(records, { week, sessions }) {
  const completedSessionIds = sessions
    .filter(({ state }) => state !== 'skipped')
    .map(({ id }) => id);
  const nextStartDate = addDays(week.startDate, DAYS_PER_WEEK);
  return generateNextWeek({
    profile: records.profile[PROFILE_ID],
    week,
    sessions,
    checkIn: { ...PROJECTED_CHECK_IN, completedSessionIds },
    runLogs: listWeekLogs(records, { week, nextStartDate }).runLogs,
    customExercises: Object.values(records.customExercise),
  });
}

function* generatePlans(storedRecords, { lastDate, ...options }) {
  const records = projectRecords(storedRecords, options);
  let plan = readWeekPlan(records, listWeeks(records).find(isWeekEditable).id);
  const firstWeek = plan.week;
  const isInLaterBlocks = ({ index, trainingState }) =>
    trainingState.blockIndex <= firstWeek.trainingState.blockIndex + LATER_BLOCK_COUNT &&
    index < firstWeek.index + MAX_BLOCK_WEEKS_COUNT;

  while (lastDate || isInLaterBlocks(plan.week)) {
    yield plan;
    if (lastDate && getWeekEnd(plan.week.startDate) >= lastDate) return;
    plan = projectNextWeek(records, plan);
  }
}

/**
 * Returns the open week of `records` (without a plan, the first week from `today`) and each later
 * `{ week, sessions }`, if every session that is not skipped goes well. It ends with the week of
 * `lastDate`, or else with the second block after this one. `profileChanges` is optional.
 */
export function projectPlan(records, options) {
  return [...generatePlans(records, options)];
}

/** `projectPlan`, which awaits `waitForIdle()` after each week so that a phone stays responsive. */
export async function projectPlanInSteps(records, { waitForIdle, ...options }) {
  const plans = [];
  for (const plan of generatePlans(records, options)) {
    plans.push(plan);
    await waitForIdle();
  }
  return plans;
}
