import { clampNumber } from '../numbers/numbers.js';
import { getExercise } from '../sessions/exercises.js';
import { countPrescribedSets } from '../sessions/sessions.js';
import { getRepRange, getTargetReserve } from './liftBlocks.js';
import { createStartingSlots, selectSlotExercises } from './liftSlots.js';
import { getLiftTemplate } from './liftTemplates.js';
import { distributeSets, removeExcessSlots } from './liftVolume.js';
import { listRoutineSlots } from './routines.js';
import { prescribeExercise } from './setTargets.js';

// A lift is `{ focus, minutes, routine }`, where `routine` is the athlete's own or undefined.
// A lifting context is `{ lifter, limits, blockIndex, blockWeekIndex, loadFactor }`.

/** Without a load, a routine's reps never exceed its range, and are below it only by the athlete's logs. */
function limitReps({ reps }, { repRange: [minReps, maxReps], isGuess }) {
  const repRange = [isGuess ? minReps : Math.min(minReps, reps), maxReps];
  return { reps: clampNumber(reps, ...repRange), repRange };
}

/** Returns `slot` with the load, reps and reserve of its exercise. A `repRange` in `slot` is kept. */
export function prescribeSlot(slot, { lifter, blockIndex, blockWeekIndex, loadFactor = 1 }) {
  const { profile, customExercises } = lifter;
  const exercise = getExercise(slot.exerciseId, customExercises);
  const repRange = slot.repRange ?? getRepRange(exercise, { role: slot.role, profile, blockIndex });
  const target = prescribeExercise(exercise, { lifter, repRange, loadFactor });
  const hasOwnReps = slot.origin === 'routine' && target.loadKg === null;
  return {
    ...slot,
    ...target,
    ...(hasOwnReps && limitReps(target, { repRange, isGuess: !lifter.strength[exercise.id] })),
    repsInReserve:
      exercise.repUnit === 'rep' ? getTargetReserve({ profile, blockWeekIndex, loadFactor }) : null,
  };
}

function prescribeStartingLift(lift, { lifts, ...context }) {
  const { minutes, routine } = lift;
  const { profile } = context.lifter;
  const startingSlots = routine
    ? listRoutineSlots(routine)
    : createStartingSlots(getLiftTemplate(lift, { lifts, profile }), { minutes, profile });
  const slots = selectSlotExercises(startingSlots, context).map((slot) =>
    prescribeSlot(slot, context),
  );
  return {
    ...lift,
    exerciseSlots: routine ? slots : removeExcessSlots(slots, { minutes, setCount: 1 }),
  };
}

function listStartingLifts(lifts, context) {
  return lifts.map((lift) => prescribeStartingLift(lift, { ...context, lifts }));
}

/** Returns the highest volume factor that the minutes of `lifts` have room for. */
export function measureMaxVolumeFactor(lifts, context) {
  const startingLifts = listStartingLifts(lifts, context);
  const startingSetCount = countPrescribedSets(startingLifts);
  if (startingSetCount === 0) return Infinity;
  return countPrescribedSets(distributeSets(startingLifts, Infinity)) / startingSetCount;
}

/** Returns `lifts` with their `exerciseSlots`. A routine can lose sets, and gains none. */
export function prescribeLifts(lifts, { volumeFactor, setCountFactor, ...context }) {
  const startingLifts = listStartingLifts(lifts, context);
  if (!lifts.some((lift) => lift.routine))
    return distributeSets(startingLifts, volumeFactor * setCountFactor);
  return distributeSets(
    startingLifts.map((lift) => ({ ...lift, minutes: Infinity })),
    Math.min(1, volumeFactor) * setCountFactor,
  );
}
