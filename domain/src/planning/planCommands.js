import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';
import { suggestIntakeAnswers } from '../import/intakeSuggestions.js';
import { createUpsert, createUpserts, mergeChanges } from '../records/records.js';
import { isRunning } from '../sessions/workoutTypes.js';
import { AppError } from '../validation/AppError.js';
import { listCheckInChanges } from './checkIn.js';
import { applyOverride } from './overrides.js';
import { readPlanInputs, readWeekPlan } from './planRecords.js';
import { replayPlan } from './replay.js';
import { canRestartLighter } from './restart.js';
import { createTrainingState } from './trainingState.js';
import { createWeek, getWeekState, listWeeks } from './weekLifecycle.js';

// Each command stores one input in the planner's record set, and returns the replayed record set.

// One run a week, shared among three, would make each far shorter than the athlete is used to.
const MIN_WEEK_TO_RUN_RATIO = 1.5;

function saveWeek(records, week) {
  return mergeChanges(records, [createUpsert('week', week)]);
}

/** Returns the running answers that `runLogs` give for an athlete who left both distances empty. */
function deriveRunningAnswers({ planInputs, firstDate }, runLogs) {
  if ((planInputs.weeklyRunKm ?? planInputs.longestRunKm) !== null) return {};
  const { weeklyRunKm, longestRunKm } = suggestIntakeAnswers({
    setLogs: [],
    runLogs: runLogs.filter(isRunning),
    today: firstDate,
  });
  if (!weeklyRunKm || !longestRunKm) return {};
  return { weeklyRunKm: Math.max(weeklyRunKm, longestRunKm * MIN_WEEK_TO_RUN_RATIO), longestRunKm };
}

export function createFirstWeek({ planInputs, firstDate, runLogs = [] }) {
  const week = createWeek({ firstDate, index: 1, state: 'active', planInputs });
  const answers = { ...planInputs, ...deriveRunningAnswers(week, runLogs) };
  return { ...week, trainingState: createTrainingState({ planInputs: answers, firstDate }) };
}

/** Creates the first week and its draft, unless a plan exists. With no day left, it starts on Monday. */
export function startPlan(records, { today }) {
  if (listWeeks(records).length > 0) return replayPlan(records, { today });

  const planInputs = readPlanInputs(records, today);
  const runLogs = Object.values(records.runLog);
  const planFrom = (firstDate) =>
    replayPlan(saveWeek(records, createFirstWeek({ planInputs, firstDate, runLogs })), { today });
  const plannedRecords = planFrom(today);
  const hasSession = readWeekPlan(plannedRecords, getWeekStart(today)).sessions.length > 0;
  return hasSession ? plannedRecords : planFrom(addDays(getWeekStart(today), DAYS_PER_WEEK));
}

function requireWeek(records, { weekId, states, today }) {
  const week = records.week[weekId];
  const state = week && getWeekState(week, today);
  if (states.includes(state)) return week;
  if (state === 'draft') throw new AppError('week_not_started', 'That week hasn’t started yet.');
  throw new AppError('week_closed', 'That week is no longer open.');
}

/** Closes the week of `checkIn` and any earlier one. */
export function closeWeek(records, { checkIn, today, now }) {
  const { weekId } = checkIn;
  requireWeek(records, { weekId, states: ['active', 'awaitingCheckin'], today });

  const closedWeeks = listWeeks(records)
    .filter(({ id }) => id <= weekId)
    .map((week) => ({ ...week, state: 'closed' }));
  const { sessions } = readWeekPlan(records, weekId);
  const closedRecords = mergeChanges(records, [
    ...createUpserts({ week: closedWeeks }),
    ...listCheckInChanges(checkIn, {
      weekId,
      sessions,
      date: today,
      submittedAt: now.toISOString(),
    }),
  ]);
  return replayPlan(closedRecords, { today, rescheduledWeekId: addDays(weekId, DAYS_PER_WEEK) });
}

/** Changes days, minutes or equipment for one week only, or marks it as ill. */
export function overrideWeek(records, { weekId, override, today }) {
  const week = requireWeek(records, { weekId, states: ['active', 'draft'], today });
  return replayPlan(saveWeek(records, applyOverride(week, { override, today })), {
    today,
    rescheduledWeekId: weekId,
  });
}

/** Accepts the lighter restart, if one is on offer. */
export function restartLighter(records, { today }) {
  const sessions = Object.values(records.session);
  const runLogs = Object.values(records.runLog);
  const week = listWeeks(records).find((candidate) =>
    canRestartLighter({ week: candidate, sessions, runLogs }),
  );
  return week ? replayPlan(saveWeek(records, { ...week, takesRestart: true }), { today }) : records;
}
