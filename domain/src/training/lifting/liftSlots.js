import { findExercise } from '../../catalog/exercises/index.js';
import { getWeekProfile, listRestrictedAreas } from '../plan/planInputs.js';
import { estimateLiftMinutes } from '../sessionDuration.js';
import { FIRST_WEEK_TIME_FRACTION } from '../volumeLimits.js';
import { findCurrentVariant, isExerciseAllowed, selectExercise } from './exerciseSelection.js';
import { isLoadedExercise } from './loads.js';
import { convertProgress, createStartingProgress, prescribeExercise } from './startingProgress.js';

const MAX_SHORT_SESSION_MIN = 40;
const SHORT_SESSION_SETS = { main: 2, secondary: 2, accessory: 2 };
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

export function getExerciseProgress(week, exercise) {
  return week.exerciseProgress[exercise.id] ?? createStartingProgress(exercise, week.planInputs);
}

// Depends on the profile alone, so that a session's slots are the same from week to week.
function createStartingSlots({ template, minutes, profile }) {
  const isShort = minutes <= MAX_SHORT_SESSION_MIN;
  const setsByRole = isShort ? SHORT_SESSION_SETS : SETS_BY_LEVEL[profile.liftLevel];
  const usedIds = new Set();

  function createSlots(templateSlot) {
    const exercise = selectExercise(templateSlot, {
      profile,
      restrictedAreas: profile.injuries,
      usedIds,
    });
    if (!exercise) return [];
    usedIds.add(exercise.id);
    const { role, pattern } = templateSlot;
    const restSecByRole =
      isShort || !isLoadedExercise(exercise)
        ? SHORT_REST_SEC
        : REST_SEC_BY_LEVEL[profile.liftLevel];
    const prescription = prescribeExercise(
      exercise,
      createStartingProgress(exercise, profile),
      profile,
    );
    return [
      {
        id: pattern,
        role,
        origin: 'plan',
        sets: setsByRole[role],
        restSec: restSecByRole[role],
        ...prescription,
      },
    ];
  }

  const [essentialSlots, ...optionalGroups] = template.map((group) => group.flatMap(createSlots));
  const slots = [...essentialSlots];
  for (const group of optionalGroups) {
    if (estimateLiftMinutes([...slots, ...group]) <= minutes * FIRST_WEEK_TIME_FRACTION)
      slots.push(...group);
  }
  return slots;
}

/**
 * Returns one session's slots at their starting set counts, with the week's loads, harder
 * variants, the athlete's standing replacements and pain swaps applied.
 */
export function createLiftSlots(week, { template, minutes }) {
  const profile = getWeekProfile(week);
  const restrictedAreas = listRestrictedAreas(week);
  const slots = createStartingSlots({ template, minutes, profile });
  const usedIds = new Set(slots.map((slot) => slot.exerciseId));
  const isAllowed = (exercise) =>
    isExerciseAllowed(exercise, { equipment: profile.equipment, restrictedAreas });
  const isUsable = (exercise) => isAllowed(exercise) && !usedIds.has(exercise.id);

  function resolveExercise(startingExercise) {
    const painFreeExercise = isAllowed(startingExercise)
      ? startingExercise
      : selectExercise(
          { pattern: startingExercise.pattern },
          { profile, restrictedAreas, usedIds },
        );
    return (
      painFreeExercise &&
      findCurrentVariant(painFreeExercise, { exerciseProgress: week.exerciseProgress, isUsable })
    );
  }

  function prescribeWithReplacement(exercise) {
    const progress = getExerciseProgress(week, exercise);
    const replacement = findExercise(profile.replacementIds[exercise.id]);
    if (!replacement || !isUsable(replacement))
      return prescribeExercise(exercise, progress, profile);
    const replacementProgress =
      week.exerciseProgress[replacement.id] ??
      convertProgress({ exercise, ...progress }, replacement, profile);
    return prescribeExercise(replacement, replacementProgress, profile);
  }

  return slots.flatMap((slot) => {
    const exercise = resolveExercise(findExercise(slot.exerciseId));
    if (!exercise) return [];
    const prescription = prescribeWithReplacement(exercise);
    usedIds.add(prescription.exerciseId);
    return [{ ...slot, ...prescription }];
  });
}
