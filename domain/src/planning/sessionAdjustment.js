import { boolean } from 'yup';
import { removeExcessSets, removeExcessSlots } from '../lifting/liftVolume.js';
import { clampNumber } from '../numbers/numbers.js';
import { MAX_MINUTES_PER_DAY } from '../profile/profileOptions.js';
import { MIN_RUN_MIN, createTimedRunTarget } from '../running/runSteps.js';
import { RUN_WALK_STAGES } from '../running/runWalk.js';
import { RUN_WORKOUTS } from '../running/runWorkouts.js';
import { applyRestPreferences } from '../sessions/rest.js';
import { estimateSessionMinutes } from '../sessions/sessionDuration.js';
import { isLift, isRace } from '../sessions/sessionTypes.js';
import { WORKOUT_TYPES } from '../sessions/workoutTypes.js';
import { SEC_PER_MIN } from '../units/durations.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
} from '../validation/fieldSchemas.js';

// An adjustment makes one session shorter, easier or free of impact:
//   maxMinutes              the time that the athlete has, or null
//   isEasier                fewer sets and reps, or a shorter easy run
//   workoutType             'walk' or 'ride' in place of a run, or null
//   thresholdPaceSecPerKm   the pace at which a new run is sized

const EASIER_FRACTION = 0.7;
const EASIER_REPS_FRACTION = 0.75;
const MIN_WORKOUT_RUN_MIN = 20;
const MIN_USEFUL_SET_COUNT = 2;

export const adjustmentSchema = createObjectSchema({
  maxMinutes: createIntegerSchema({ min: MIN_RUN_MIN, max: MAX_MINUTES_PER_DAY }).nullable(),
  isEasier: boolean().required(),
  workoutType: createEnumSchema(['walk', 'ride']).nullable(),
  thresholdPaceSecPerKm: createIntegerSchema({ min: 100, max: 1000 }),
});

export const NO_ADJUSTMENT = { maxMinutes: null, isEasier: false, workoutType: null };

export function canAdjustSession(session, today) {
  const hasContent = session.runTarget !== null || session.exerciseSlots.length > 0;
  return session.state === 'planned' && session.date >= today && hasContent && !isRace(session);
}

/** Returns the adjustment of `session` with `changes`, or null if that leaves it as planned. */
export function createAdjustment(session, changes, thresholdPaceSecPerKm) {
  const adjustment = {
    ...NO_ADJUSTMENT,
    ...session.edits.adjustment,
    ...changes,
    thresholdPaceSecPerKm,
  };
  return adjustment.maxMinutes || adjustment.isEasier || adjustment.workoutType ? adjustment : null;
}

function easeSlot(slot) {
  const reps = Math.ceil(slot.reps * EASIER_REPS_FRACTION);
  return {
    ...slot,
    sets: Math.round(slot.sets * EASIER_FRACTION),
    reps,
    repRange: null,
    repsInReserve: null,
  };
}

function adjustLift({ exerciseSlots }, { maxMinutes, isEasier }) {
  const minutes = maxMinutes ?? Infinity;
  const slots = isEasier ? exerciseSlots.map(easeSlot) : exerciseSlots;
  return {
    exerciseSlots: removeExcessSets(
      removeExcessSlots(slots, { minutes, setCount: MIN_USEFUL_SET_COUNT }),
      minutes,
    ),
  };
}

function findRunWalkStage({ steps }) {
  const runSec = Math.max(
    ...steps.filter(({ kind }) => kind === 'run').map((step) => step.durationSec),
  );
  return Math.max(
    0,
    RUN_WALK_STAGES.findLastIndex(({ runMin }) => runMin * SEC_PER_MIN <= runSec),
  );
}

function selectAdjustedType({ workoutType }, { isEasier, durationMin }) {
  if (!(workoutType in RUN_WORKOUTS)) return workoutType;
  if (workoutType === 'fastFinish') return 'long';
  if (isEasier || durationMin < MIN_WORKOUT_RUN_MIN) return 'easy';
  return workoutType === 'racePace' ? 'progression' : workoutType;
}

function adjustRun(
  session,
  { maxMinutes, isEasier, workoutType: chosenType, thresholdPaceSecPerKm },
) {
  const plannedMin = session.runTarget.durationMin;
  const easedMin = isEasier ? Math.round(plannedMin * EASIER_FRACTION) : plannedMin;
  const durationMin = clampNumber(easedMin, MIN_RUN_MIN, maxMinutes ?? MAX_MINUTES_PER_DAY);
  if (isRace(session) || (durationMin === plannedMin && !chosenType && !isEasier)) return {};

  const workoutType = chosenType ?? selectAdjustedType(session, { isEasier, durationMin });
  const runner = { thresholdPaceSecPerKm, runWalkStage: findRunWalkStage(session.runTarget) };
  const runTarget = createTimedRunTarget(workoutType, { durationMin, runner });
  return { focus: WORKOUT_TYPES[workoutType].focus, workoutType, runTarget };
}

/** Returns `session` under `adjustment` in place of any earlier one. Null restores its prescription. */
export function applyAdjustment(session, adjustment) {
  const fullSession = { ...session, ...session.edits.unadjusted };
  if (!adjustment)
    return { ...fullSession, edits: { ...session.edits, adjustment: null, unadjusted: null } };

  const { focus, workoutType, exerciseSlots, runTarget } = fullSession;
  const changes = isLift(fullSession)
    ? adjustLift(fullSession, adjustment)
    : adjustRun(fullSession, adjustment);
  const unadjusted = { focus, workoutType, exerciseSlots, runTarget };
  return { ...fullSession, ...changes, edits: { ...session.edits, adjustment, unadjusted } };
}

/** An adjustment counts the planned rests. This lowers its limit until the athlete's own rests fit too. */
export function fitAdjustmentToRests(session, adjustment, preferencesById) {
  if (!adjustment?.maxMinutes) return adjustment;

  for (let maxMinutes = adjustment.maxMinutes; maxMinutes > MIN_RUN_MIN; maxMinutes -= 1) {
    const adjustedSession = applyAdjustment(session, { ...adjustment, maxMinutes });
    if (
      estimateSessionMinutes(applyRestPreferences(adjustedSession, preferencesById)) <=
      adjustment.maxMinutes
    )
      return { ...adjustment, maxMinutes };
  }
  return { ...adjustment, maxMinutes: MIN_RUN_MIN };
}
