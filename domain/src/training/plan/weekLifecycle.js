import isDeepEqual from 'fast-deep-equal';
import { DAYS_PER_WEEK, addDays, getWeekEnd, getWeekStart } from '../../dates/dates.js';
import { createUpsert, mergeChanges } from '../../records/records.js';
import { adoptLoggedProgress } from '../lifting/liftProgression.js';
import { filterWeekSessions } from '../sessions.js';
import { listReturnedSessionChanges } from './keptSessions.js';
import { repeatWeek } from './nextWeek.js';
import {
  adoptCurrentSettings,
  listWeeks,
  readPlanContext,
  replaceDraft,
  saveFollowingDraft,
  saveWeek,
} from './planRecords.js';

const WEEK_STATES = ['draft', 'active', 'awaitingCheckin', 'closed'];
const CHECK_IN_GRACE_DAYS = 3;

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

export function advanceWeekStates(records, today) {
  const weeks = listWeeks(records).map((week) => {
    const previousWeek = records.week[addDays(week.startDate, -DAYS_PER_WEEK)];
    const hasMissedCheckIn =
      previousWeek &&
      previousWeek.state !== 'closed' &&
      getWeekState(previousWeek, today) === 'closed';
    const adjustments = hasMissedCheckIn
      ? [{ kind: 'hold', reason: 'noCheckIn' }, ...week.adjustments]
      : week.adjustments;
    return { ...week, state: getWeekState(week, today), adjustments };
  });
  return mergeChanges(
    records,
    weeks.map((week) => createUpsert('week', week)),
  );
}

function resumeAfterAbsence(records, today) {
  const latestWeek = listWeeks(records).at(-1);
  const startDate = getWeekStart(today);
  if (latestWeek.startDate >= startDate) return records;

  const context = readPlanContext(records, today);
  const hasTrainedRecently = context.sessions.some(
    ({ state, date }) => state === 'done' && date > addDays(today, -DAYS_PER_WEEK),
  );
  const week = repeatWeek({ ...context, week: latestWeek, startDate });
  const resumedWeek = {
    ...week,
    state: 'active',
    previousBuildWeekCount: 0,
    canRestartLighter: !hasTrainedRecently,
  };
  const closedWeek = createUpsert('week', { ...latestWeek, state: 'closed' });
  return replaceDraft(mergeChanges(records, [closedWeek]), resumedWeek, today);
}

/** Carries the loads that the athlete changed into the following week, ahead of any check-in. */
function carryLoggedLoads(records, today) {
  let nextRecords = records;
  for (const { id } of listWeeks(records).filter(({ state }) => state !== 'closed')) {
    const week = nextRecords.week[id];
    const followingWeek = nextRecords.week[addDays(id, DAYS_PER_WEEK)];
    // A different intensity means that the following week has had its lighter restart.
    if (followingWeek?.intensityFactor !== week.intensityFactor) continue;

    const { sessions, setLogs } = readPlanContext(nextRecords, today);
    const progress = adoptLoggedProgress({
      week,
      sessions: filterWeekSessions(sessions, id),
      setLogs,
    });
    if (!isDeepEqual(progress, followingWeek.exerciseProgress))
      nextRecords = saveFollowingDraft(nextRecords, id, today);
  }
  return nextRecords;
}

function replanChangedWeeks(records, today) {
  let nextRecords = records;
  for (const week of listWeeks(records).filter(isWeekEditable)) {
    const changedWeek = adoptCurrentSettings(nextRecords, week, today);
    if (changedWeek !== week) nextRecords = saveWeek(nextRecords, changedWeek, today);
  }
  return nextRecords;
}

function renewReturnedSessions(records, today) {
  const changes = listWeeks(records)
    .filter(isWeekEditable)
    .flatMap((week) => listReturnedSessionChanges(week, { sessionsById: records.session, today }));
  return mergeChanges(records, changes);
}

/** Brings an existing plan up to `today`: week states, the current week, its draft, and replans. */
export function advancePlan(records, today) {
  const advancedRecords = advanceWeekStates(carryLoggedLoads(records, today), today);
  const replannedRecords = replanChangedWeeks(resumeAfterAbsence(advancedRecords, today), today);
  const currentRecords = renewReturnedSessions(replannedRecords, today);
  const latestWeek = listWeeks(currentRecords).at(-1);
  return latestWeek.state === 'draft'
    ? currentRecords
    : saveFollowingDraft(currentRecords, latestWeek.id, today);
}
