import { findExercise } from '../catalog/exercises/index.js';
import { sumBy } from '../collections/collections.js';
import { SEC_PER_MIN } from '../units/durations.js';

const GENERAL_WARM_UP_SEC = 240;
const BARBELL_WARM_UP_SEC = 120;
const SET_UP_SEC = 10;
// A metre takes about 1 s in a carry and 0.25 s on a rowing machine.
const SEC_PER_REP_UNIT = { rep: 3, second: 1, metre: 0.5 };

function estimateSlotSec({ exerciseId, role, sets, reps, restSec }) {
  const { repUnit, isUnilateral, loadType } = findExercise(exerciseId);
  const sideSec = reps * SEC_PER_REP_UNIT[repUnit];
  const workSec = SET_UP_SEC + sideSec * (isUnilateral ? 2 : 1);
  const warmUpSec = role === 'main' && loadType === 'barbell' ? BARBELL_WARM_UP_SEC : 0;
  return warmUpSec + sets * (workSec + restSec);
}

/** Counts warm-up, work and rest. */
export function estimateLiftMinutes(exerciseSlots) {
  return Math.ceil((GENERAL_WARM_UP_SEC + sumBy(exerciseSlots, estimateSlotSec)) / SEC_PER_MIN);
}

export function estimateSessionMinutes(session) {
  return session.kind === 'run'
    ? session.runTarget.durationMin
    : estimateLiftMinutes(session.exerciseSlots);
}
