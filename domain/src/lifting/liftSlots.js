import { findExercise } from '../catalog/exercises/index.js';
import { getExercise, isLoadedExercise } from '../sessions/exercises.js';
import { estimateLiftMinutes } from '../sessions/sessionDuration.js';
import { isExerciseAllowed, selectExercise } from './exerciseSelection.js';
import { getProgramme, getRepRange } from './liftBlocks.js';
import { removeExcessSets } from './liftVolume.js';
import { exceedsRepLimit } from './setTargets.js';

/** The share of a day's minutes that the starting sets use, so that progression has room. */
const STARTING_TIME_FRACTION = 0.85;
const MAX_CIRCUIT_SESSION_MIN = 19;
const MAX_SHORT_SESSION_MIN = 40;
const MAX_SUPERSET_SESSION_MIN = 50;

const SHORT_SESSION_SETS = { main: 2, secondary: 2, accessory: 2 };
const MUSCLE_SETS = { main: 4, secondary: 3, accessory: 3 };
const SETS_BY_LEVEL = {
  beginner: { main: 3, secondary: 2, accessory: 2 },
  intermediate: { main: 3, secondary: 3, accessory: 2 },
  advanced: { main: 4, secondary: 3, accessory: 2 },
};

const SHORT_REST_SEC = { main: 90, secondary: 60, accessory: 45 };
const REST_SEC_BY_LEVEL = {
  beginner: { main: 90, secondary: 90, accessory: 60 },
  intermediate: { main: 120, secondary: 90, accessory: 60 },
  advanced: { main: 180, secondary: 120, accessory: 60 },
};

function getSetsByRole(minutes, profile) {
  if (minutes <= MAX_SHORT_SESSION_MIN) return SHORT_SESSION_SETS;
  const hasMuscleVolume = getProgramme(profile) === 'muscle' && minutes > MAX_SUPERSET_SESSION_MIN;
  return hasMuscleVolume ? MUSCLE_SETS : SETS_BY_LEVEL[profile.liftLevel];
}

function getRestSecByRole(exercise, { minutes, profile }) {
  const maxShortRestMin =
    exercise.loadType === 'barbell' ? MAX_SHORT_SESSION_MIN : MAX_SUPERSET_SESSION_MIN;
  const hasShortRest = minutes <= maxShortRestMin || !isLoadedExercise(exercise);
  if (hasShortRest) return SHORT_REST_SEC;
  const hasTimeForLongRest = minutes > MAX_SUPERSET_SESSION_MIN || profile.liftLevel !== 'advanced';
  return REST_SEC_BY_LEVEL[hasTimeForLongRest ? profile.liftLevel : 'intermediate'];
}

/** A short day pairs two accessories, and a very short one does a whole group as a circuit. */
function addSuperset(slots, minutes) {
  const isAccessoryPair = slots.length === 2 && slots.every(({ role }) => role === 'accessory');
  const maxMinutes = isAccessoryPair ? MAX_SUPERSET_SESSION_MIN : MAX_CIRCUIT_SESSION_MIN;
  if (slots.length < 2 || minutes > maxMinutes) return slots;
  return slots.map((slot) => ({ ...slot, supersetId: slots[0].id }));
}

/** Depends on `profile` alone, so that a session has the same slots and starting sets every week. */
export function createStartingSlots(template, { minutes, profile }) {
  const limits = { equipment: profile.equipment, restrictedAreas: profile.injuries };
  const usedIds = new Set();

  function createSlots({ role, pattern, rank }) {
    const exercise = selectExercise({ pattern, rank }, { profile, limits, usedIds });
    if (!exercise) return [];
    usedIds.add(exercise.id);
    return [
      {
        id: pattern,
        exerciseId: exercise.id,
        role,
        origin: 'plan',
        sets: getSetsByRole(minutes, profile)[role],
        reps: getRepRange(exercise, { role, profile })[0],
        restSec: getRestSecByRole(exercise, { minutes, profile })[role],
        supersetId: null,
      },
    ];
  }

  const [essentialSlots, ...optionalGroups] = template.map((group) =>
    addSuperset(group.flatMap(createSlots), minutes),
  );
  const startingMinutes = minutes * STARTING_TIME_FRACTION;
  const slots = [...essentialSlots];
  for (const group of optionalGroups) {
    if (estimateLiftMinutes([...slots, ...group]) <= startingMinutes) slots.push(...group);
  }
  return removeExcessSets(slots, startingMinutes);
}

function findHarderVariant(exercise, isUsable) {
  const variant = findExercise(exercise.harderVariantId);
  return !variant || isUsable(variant) ? variant : findHarderVariant(variant, isUsable);
}

/** Follows `harderVariantId` past every variant that has become too easy or cannot be used. */
function findCurrentVariant(exercise, { lifter, isUsable }) {
  const variant = findHarderVariant(exercise, isUsable);
  const isUntestedBeginner =
    lifter.profile.liftLevel === 'beginner' && !lifter.strength[exercise.id];
  return variant && !isUntestedBeginner && exceedsRepLimit(exercise, lifter)
    ? findCurrentVariant(variant, { lifter, isUsable })
    : exercise;
}

/**
 * Returns `slots` with this week's exercises: the block's accessories, harder variants, the
 * athlete's standing replacements, and a swap for each exercise outside `limits`.
 */
export function selectSlotExercises(slots, { lifter, limits, blockIndex }) {
  const { profile, customExercises } = lifter;
  const usedIds = new Set(slots.map((slot) => slot.exerciseId));
  const isUsable = (exercise) => isExerciseAllowed(exercise, limits) && !usedIds.has(exercise.id);

  function findReplacement(exercise) {
    const replacementId = profile.replacementIds[exercise.id];
    const replacement = replacementId && getExercise(replacementId, customExercises);
    return replacement && isUsable(replacement) ? replacement : undefined;
  }

  function resolveExercise({ exerciseId, role, origin }) {
    const exercise = getExercise(exerciseId, customExercises);
    const selectOther = (rank) =>
      selectExercise({ pattern: exercise.pattern, rank }, { profile, limits, usedIds });
    if (origin !== 'plan') return isUsable(exercise) ? exercise : selectOther(0);

    const rank = role === 'accessory' ? blockIndex : 0;
    const blockExercise = rank === 0 && isUsable(exercise) ? exercise : selectOther(rank);
    const variant = blockExercise && findCurrentVariant(blockExercise, { lifter, isUsable });
    return (variant && findReplacement(variant)) ?? findReplacement(exercise) ?? variant;
  }

  return slots.flatMap((slot) => {
    usedIds.delete(slot.exerciseId);
    const exercise = resolveExercise(slot);
    if (!exercise) return [];
    usedIds.add(exercise.id);
    return exercise.id === slot.exerciseId
      ? [slot]
      : [{ ...slot, exerciseId: exercise.id, repRange: null }];
  });
}
