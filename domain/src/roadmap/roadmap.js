import { groupBy, sortBy, sumBy } from '../collections/collections.js';
import {
  DAYS_PER_WEEK,
  addDays,
  countDaysBetween,
  getWeekEnd,
  getWeekStart,
} from '../dates/dates.js';
import { projectPlanInSteps } from '../planning/projection.js';
import { listPlanProblems } from '../planning/raceReadiness.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { findRaceAhead } from '../profile/sessionAnswers.js';
import { getRacePhase, isTapering } from '../running/racePhases.js';
import { listEffectiveSessions } from '../sessions/calendarStatus.js';
import { listSessions } from '../sessions/sessionList.js';
import { isLift, isQualityRun, isRace, isTrainingRun } from '../sessions/sessionTypes.js';
import { isSessionCompleted, isSessionOpen } from '../sessions/sessions.js';

// A roadmap week has the same fields whether it was logged (`isDone`) or is projected.

const PAST_WEEK_COUNTS = { usual: 6, race: 26 };

function subtractWeeks(today, weekCount) {
  return addDays(getWeekStart(today), -weekCount * DAYS_PER_WEEK);
}

/** Returns the earliest day whose records `listPastRoadmapWeeks` can need. */
export function getFirstRoadmapDate(profile, today) {
  return subtractWeeks(today, PAST_WEEK_COUNTS[findRaceAhead(profile, today) ? 'race' : 'usual']);
}

// An absence leaves no `week`, and a week of release 1.0.0 has no TrainingState.
function describePosition(week) {
  return {
    index: week?.index ?? null,
    phase: week?.phase ?? null,
    blockIndex: week?.trainingState?.blockIndex ?? null,
    isLighter: week?.trainingState?.isLighter ?? false,
  };
}

/** Each of `runs` has `focus`, `workoutType` and `distanceKm`. A race is not part of the distance. */
function summarizeRuns(runs) {
  const trainingRuns = runs.filter((run) => isTrainingRun(run) && run.workoutType !== 'ride');
  const keyRun = trainingRuns.find(isQualityRun) ?? trainingRuns[0];
  const longestKm = Math.max(0, ...trainingRuns.map((run) => run.distanceKm));
  return {
    runCount: trainingRuns.length,
    distanceKm: sumBy(trainingRuns, (run) => run.distanceKm),
    longestKm,
    hasLongRun: trainingRuns.some(
      ({ focus, distanceKm }) => focus === 'long' && distanceKm === longestKm,
    ),
    keyWorkoutType: keyRun?.workoutType ?? null,
    raceKm: runs.find(isRace)?.distanceKm ?? null,
  };
}

/** Returns what the calendar shows in the week of `plan`: what was logged, and what is still to come. */
function listWeekTraining({ week, sessions }, { records, today }) {
  const endDate = getWeekEnd(week.startDate);
  const isInWeek = ({ date }) => date >= week.startDate && date <= endDate;
  const otherSessions = listSessions(records).filter(({ weekId }) => weekId !== week.id);
  const weekSessions = listEffectiveSessions(
    [...sessions, ...otherSessions].filter(isInWeek),
    today,
  );
  const openRuns = weekSessions
    .filter((session) => !isLift(session) && isSessionOpen(session))
    .map((session) => ({ ...session, distanceKm: session.runTarget.distanceKm }));
  return {
    lifts: weekSessions.filter(isLift),
    runs: [...Object.values(records.runLog).filter(isInWeek), ...openRuns],
  };
}

function summarizePlan(plan, { previousWeek, ...context }) {
  const { week } = plan;
  const { lifts, runs } = listWeekTraining(plan, context);
  const mainSlot = lifts
    .flatMap((session) => session.exerciseSlots)
    .find(({ role }) => role === 'main');

  return {
    startDate: week.startDate,
    isDone: false,
    ...describePosition(week),
    ...summarizeRuns(runs),
    liftCount: lifts.length,
    mainSlot: mainSlot ?? null,
    startsBlock:
      week.trainingState.blockIndex > previousWeek?.trainingState.blockIndex &&
      !isTapering(week.phase),
  };
}

/**
 * Resolves to the roadmap `weeks` from the open one to the race or through the next two blocks, and
 * the `problems` of `listPlanProblems`. Those are null without a race, from its taper on, and while
 * running is paused.
 */
export async function projectRoadmap(records, { today, waitForIdle }) {
  const raceGoal = findRaceAhead(records.profile[PROFILE_ID], today);
  const plans = await projectPlanInSteps(records, { today, waitForIdle, lastDate: raceGoal?.date });
  const isBuilding =
    raceGoal !== null &&
    !isTapering(getRacePhase(raceGoal, today)) &&
    !plans[0].week.trainingState.isRunningPaused;
  return {
    weeks: plans.map((plan, index) =>
      summarizePlan(plan, { previousWeek: plans[index - 1]?.week, records, today }),
    ),
    problems: isBuilding ? listPlanProblems(plans, raceGoal) : null,
  };
}

/**
 * Returns the logged roadmap weeks before `endDate`: the last six of the plan, and earlier ones that
 * led to a race still ahead. `records` needs the weeks, sessions and run logs of that time.
 */
export function listPastRoadmapWeeks(records, { today, endDate }) {
  const usualStartDate = subtractWeeks(today, PAST_WEEK_COUNTS.usual);
  const firstWeek = sortBy(Object.values(records.week), (week) => week.startDate).find(
    ({ startDate, planInputs }) =>
      startDate >= usualStartDate || planInputs?.raceGoal?.date >= today,
  );
  if (!firstWeek) return [];

  const groupByWeek = (values) => groupBy(values, ({ date }) => getWeekStart(date));
  const runLogsByWeek = groupByWeek(Object.values(records.runLog));
  const liftsByWeek = groupByWeek(
    Object.values(records.session).filter(isLift).filter(isSessionCompleted),
  );
  const weekCount = countDaysBetween(firstWeek.startDate, endDate) / DAYS_PER_WEEK;

  return Array.from({ length: weekCount }, (_, weekOffset) => {
    const startDate = addDays(firstWeek.startDate, weekOffset * DAYS_PER_WEEK);
    return {
      startDate,
      isDone: true,
      ...describePosition(records.week[startDate]),
      ...summarizeRuns(runLogsByWeek.get(startDate) ?? []),
      liftCount: liftsByWeek.get(startDate)?.length ?? 0,
      mainSlot: null,
      startsBlock: false,
    };
  });
}
