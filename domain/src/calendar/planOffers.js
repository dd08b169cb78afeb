import { sortBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';
import { clampNumber, roundToStep } from '../numbers/numbers.js';
import { isIllWeek } from '../planning/overrides.js';
import { canAdjustSession } from '../planning/sessionAdjustment.js';
import { getWeekState } from '../planning/weekLifecycle.js';
import { scoreWeek } from '../planning/weekScore.js';
import { MIN_RUN_MIN, getStepPace } from '../running/runSteps.js';
import { addEntryMinutes } from '../scheduling/weekTemplate.js';
import { listEffectiveSessions } from '../sessions/calendarStatus.js';
import { getFocusKind, isTrainingRun } from '../sessions/sessionTypes.js';
import { isSessionCompleted, sortSessions } from '../sessions/sessions.js';
import { SEC_PER_MIN } from '../units/durations.js';

// The plan changes that Today offers after soreness, skipped sessions or a running pause.

const MAX_SORE_DAY_COUNT = 2;
const SKIPPING_WEEK_COUNT = 2;
const PAUSE_ACTIVITY_EFFORT = 4;
const COUNT_FIELDS = { lift: 'liftsPerWeek', run: 'runsPerWeek' };

/** Returns the first session after a recent "Sore", if it can still be made easier. */
export function findSessionToEase({ sessions, recoveryChecks, today }) {
  const check = sortBy(recoveryChecks, ({ date }) => date).findLast(({ date }) => date <= today);
  if (check?.feeling !== 'sore') return undefined;

  const session = sortSessions(listEffectiveSessions(sessions, today)).find(
    ({ date }) => date >= check.date,
  );
  const isSoon = session?.date <= addDays(check.date, MAX_SORE_DAY_COUNT);
  return isSoon && canAdjustSession(session, today) && !session.edits.adjustment?.isEasier
    ? session
    : undefined;
}

function countTemplateSessions({ template }, kind) {
  return template.filter(({ focus }) => getFocusKind(focus) === kind).length;
}

/** Returns a day of `availableDays` on which each of `weeks` had sessions and none was done. */
function findUnusedDay(availableDays, { weeks, sessions }) {
  function isDayUnused(day, week) {
    const daySessions = sessions.filter(({ date }) => date === addDays(week.startDate, day));
    return daySessions.length > 0 && !daySessions.some(isSessionCompleted);
  }
  return availableDays.find((day) => weeks.every((week) => isDayUnused(day, week)));
}

/**
 * After two trained weeks that each left out sessions of one kind, returns the `skippedKinds` and the
 * profile `changes` that plan as many of each kind as were done, without the `unusedDay` if there is
 * an extra available day. Otherwise, and while running is paused, returns null.
 */
export function proposeSessionMix({ weeks, sessions, runLogs, today }) {
  const findWeek = (weekOffset) =>
    weeks.find(({ id }) => id === addDays(getWeekStart(today), weekOffset * DAYS_PER_WEEK));
  const currentWeek = findWeek(0);
  const scores = [findWeek(-2), findWeek(-1)]
    .filter((week) => week && !isIllWeek(week))
    .map((week) => scoreWeek({ week, sessions, runLogs }))
    .filter((score) => score.all.doneCount > 0);
  if (
    !currentWeek ||
    currentWeek.trainingState?.isRunningPaused ||
    scores.length < SKIPPING_WEEK_COUNT ||
    getWeekState(findWeek(-1), today) !== 'closed'
  )
    return null;

  function getProposedCount(kind) {
    const plannedCount = countTemplateSessions(currentWeek, kind);
    if (scores.some((score) => score[kind].doneCount === score[kind].dueCount)) return plannedCount;
    return Math.min(plannedCount, Math.max(1, ...scores.map((score) => score[kind].doneCount)));
  }
  const kinds = Object.keys(COUNT_FIELDS);
  const skippedKinds = kinds.filter(
    (kind) => getProposedCount(kind) < countTemplateSessions(currentWeek, kind),
  );
  const changes = Object.fromEntries(
    kinds.map((kind) => [COUNT_FIELDS[kind], getProposedCount(kind)]),
  );
  if (skippedKinds.length === 0) return null;

  const { availableDays } = currentWeek.planInputs;
  const unusedDay = findUnusedDay(availableDays, { weeks: [findWeek(-2), findWeek(-1)], sessions });
  const hasExtraDay = availableDays.length > changes.liftsPerWeek + changes.runsPerWeek;
  if (unusedDay === undefined || !hasExtraDay) return { skippedKinds, changes };

  const remainingDays = availableDays.filter((day) => day !== unusedDay);
  return { skippedKinds, unusedDay, changes: { ...changes, availableDays: remainingDays } };
}

/** While running is paused, returns an activity plan, without its `type`, for each run day left in `week`. */
export function listPauseActivityPlans(week, today) {
  if (!week.trainingState?.isRunningPaused || week.override?.isIll) return [];

  const { runKm, thresholdPaceSecPerKm } = week.trainingState;
  const runs = addEntryMinutes(week.template, week.planInputs).filter(isTrainingRun);
  const averageRunMin =
    (runKm * getStepPace(thresholdPaceSecPerKm, { zone: 2 })) / SEC_PER_MIN / runs.length;

  return sortBy(runs, ({ day }) => day)
    .map(({ day, minutes }) => ({ date: addDays(week.startDate, day), minutes }))
    .filter(({ date }) => date >= today)
    .map(({ date, minutes }) => ({
      id: `pause-${date}`,
      durationMin: clampNumber(roundToStep(averageRunMin, 5), MIN_RUN_MIN, minutes),
      effort: PAUSE_ACTIVITY_EFFORT,
      firstDate: date,
      lastDate: date,
      skippedDates: [],
    }));
}
