import { findTrainableRegions } from '../lifting/exerciseSelection.js';
import { prescribeLifts } from '../lifting/prescribeLifts.js';
import { prescribeRuns } from '../running/prescribeRuns.js';
import { createRaceTarget } from '../running/raceDemands.js';
import { isLift, isRace } from '../sessions/sessionTypes.js';
import { multiplyReductions } from './reductions.js';
import {
  calculateWeekRunKm,
  getRunLimits,
  getWorkoutOptions,
  listRunEntries,
} from './weekContexts.js';

const RESTRICTED_LIFT_NAME = 'Gentle strength';

/** Returns the training runs among `entries`, sharing the distance of `week`. */
export function prescribeWeekRuns(week, { entries, previousTypes }) {
  return prescribeRuns(listRunEntries(week, entries), {
    totalKm: calculateWeekRunKm(week),
    maxTotalKm: week.trainingState.painCut?.maxRunKm ?? Infinity,
    limits: getRunLimits(week),
    workoutOptions: getWorkoutOptions(week, previousTypes),
    distanceUnit: week.planInputs.distanceUnit,
  });
}

/** Returns the lifts among `entries`, each with the `routine` that it stands for. */
export function listWeekLifts(week, entries) {
  const findRoutine = (routineId) => week.planInputs.routines.find(({ id }) => id === routineId);
  return entries
    .filter(isLift)
    .map((entry) => ({ ...entry, routine: findRoutine(entry.routineId) }));
}

function prescribeWeekLifts(week, { entries, liftingContext }) {
  const { hasLower, hasUpper } = findTrainableRegions(liftingContext.limits);
  const lifts = prescribeLifts(listWeekLifts(week, entries), {
    ...liftingContext,
    volumeFactor: week.trainingState.liftVolumeFactor,
    setCountFactor: multiplyReductions(week.reductions, 'setCountFactor'),
  });
  const planName = hasLower || hasUpper ? null : RESTRICTED_LIFT_NAME;
  return lifts.map((lift) => ({ ...lift, name: lift.routine?.name ?? planName }));
}

/**
 * Returns a Map from the id of each placed session to its prescribed fields. Volume is shared over
 * the whole layout, so a session has the same size whatever has become of the others.
 */
export function prescribeSessions(week, { liftingContext, previousTypes }) {
  const entries = week.layout.map((entry, order) => ({ ...entry, ...entry.placement, order }));
  const races = entries.filter(isRace).map((entry) => ({
    ...entry,
    workoutType: 'race',
    runTarget: createRaceTarget(getRunLimits(week).runner.race),
  }));
  const prescriptions = [
    ...races,
    ...prescribeWeekRuns(week, { entries, previousTypes }),
    ...prescribeWeekLifts(week, { entries, liftingContext }),
  ];

  return new Map(
    prescriptions.map(
      ({
        sessionId,
        order,
        focus,
        workoutType = null,
        name = null,
        exerciseSlots = [],
        runTarget = null,
      }) => [sessionId, { order, focus, workoutType, name, exerciseSlots, runTarget }],
    ),
  );
}
