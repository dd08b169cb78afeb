import {
  MIN_RAMP_LIMIT_KM,
  addDays,
  calculateTargets,
  describeAdjustments,
} from '@kilomile/domain';
import { countPlanSets, findSlot, listSlots, sumTrainingKm } from '../factories/plans.js';

// Each exported function returns a description of every problem that it finds.

const TOLERANCE_KM = 0.01;

export function listRampProblems({ profile, week, sessions, earlierSessions, planStartDate }) {
  const pastRuns = [
    { date: planStartDate, distanceKm: profile.longestRunKm },
    ...earlierSessions
      .filter(({ kind, state }) => kind === 'run' && state === 'done')
      .map(({ date, runTarget }) => ({
        date,
        distanceKm: runTarget.actualKm ?? runTarget.distanceKm,
      })),
  ];
  const recentKm = pastRuns
    .filter(({ date }) => date >= addDays(week.startDate, -31))
    .map((run) => run.distanceKm);
  const limitKm = Math.max(MIN_RAMP_LIMIT_KM[profile.runLevel], 1.1 * Math.max(...recentKm));

  return sessions
    .filter(
      ({ focus, runTarget }) => focus !== 'race' && runTarget?.distanceKm > limitKm + TOLERANCE_KM,
    )
    .map(({ id }) => `${id} exceeds the ramp limit of ${limitKm} km`);
}

function hasMissingValue(descriptions) {
  const texts = descriptions.map(({ heading, lines }) => [String(heading), lines]);
  return /undefined|NaN|null/.test(JSON.stringify(texts));
}

/** Compares two consecutive weeks, and finds every difference that has no adjustment. */
export function listUnexplainedChanges({ profile, previousPlan, plan }) {
  const { adjustments, startDate } = plan.week;
  const findLastAdjustment = (kind) =>
    adjustments.findLast((adjustment) => adjustment.kind === kind);
  const isListed = (kind, before, after) =>
    Math.abs(after - before) < TOLERANCE_KM ||
    Math.abs(findLastAdjustment(kind)?.after - after) < TOLERANCE_KM;
  const isIntroduced = (id) =>
    adjustments.some(
      ({ kind, after, exerciseIds }) =>
        after === id || (kind === 'newExercises' && exerciseIds.includes(id)),
    );
  const isChangeListed = (kind, id) =>
    adjustments.some(
      (adjustment) =>
        adjustment.kind === kind &&
        adjustment.exercises.some(({ exerciseId }) => exerciseId === id),
    );

  function isSlotExplained({ exerciseId, loadKg, reps }) {
    const previousSlot = findSlot(previousPlan, exerciseId);
    if (isIntroduced(exerciseId)) return true;
    return (
      previousSlot !== undefined &&
      (previousSlot.loadKg === loadKg || isChangeListed('loads', exerciseId)) &&
      (previousSlot.reps === reps || isChangeListed('reps', exerciseId))
    );
  }

  const resultsByChange = {
    sets: isListed('liftVolume', countPlanSets(previousPlan), countPlanSets(plan)),
    distance: isListed('runVolume', sumTrainingKm(previousPlan), sumTrainingKm(plan)),
    pace: isListed(
      'pace',
      previousPlan.week.thresholdPaceSecPerKm,
      plan.week.thresholdPaceSecPerKm,
    ),
    calories: isListed(
      'kcal',
      calculateTargets(profile, previousPlan.week.startDate).kcal,
      calculateTargets(profile, startDate).kcal,
    ),
    wording: !hasMissingValue(describeAdjustments(adjustments, profile)),
    ...Object.fromEntries(listSlots(plan).map((slot) => [slot.exerciseId, isSlotExplained(slot)])),
  };
  return Object.keys(resultsByChange)
    .filter((change) => !resultsByChange[change])
    .map((change) => `${startDate} does not explain ${change}`);
}
