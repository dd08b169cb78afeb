import { sumBy } from '../collections/collections.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { getExercise } from './exercises.js';

const GENERAL_WARM_UP_SEC = 240;
const BARBELL_WARM_UP_SEC = 120;
const SET_UP_SEC = 10;
// A metre takes about 1 s in a carry and 0.25 s on a rowing machine.
const SEC_PER_REP_UNIT = { rep: 3, second: 1, metre: 0.5 };

function estimateSlotSec({ exerciseId, role, sets, reps, restSec, supersetId }, nextSlot) {
  const { repUnit, isUnilateral, loadType } = getExercise(exerciseId);
  const workSec = SET_UP_SEC + reps * SEC_PER_REP_UNIT[repUnit] * (isUnilateral ? 2 : 1);
  const warmUpSec = role === 'main' && loadType === 'barbell' ? BARBELL_WARM_UP_SEC : 0;
  const continuesSuperset = Boolean(supersetId) && supersetId === nextSlot?.supersetId;
  return warmUpSec + sets * (workSec + (continuesSuperset ? 0 : restSec));
}

/** Counts warm-up, work and rest. A superset rests once, after its last exercise. */
export function estimateLiftMinutes(exerciseSlots) {
  const slotDurationsSec = exerciseSlots.map((slot, index) =>
    estimateSlotSec(slot, exerciseSlots[index + 1]),
  );
  return Math.ceil((GENERAL_WARM_UP_SEC + sumBy(slotDurationsSec, Number)) / SEC_PER_MIN);
}

export function estimateSessionMinutes({ runTarget, exerciseSlots }) {
  return runTarget ? runTarget.durationMin : estimateLiftMinutes(exerciseSlots);
}
