import { findExercise } from '../../catalog/exercises/index.js';
import { sumBy } from '../../collections/collections.js';
import { getAvailableMinutes } from '../../profile/profileOptions.js';
import { getWeekProfile } from '../plan/planInputs.js';
import { estimateLiftMinutes } from '../sessionDuration.js';
import { isLiftFocus } from '../sessions.js';
import { LIGHTER_WEEK_FRACTION, MAX_VOLUME_FACTOR } from '../volumeLimits.js';
import { createLiftSlots } from './liftSlots.js';
import { getLiftTemplate } from './liftTemplates.js';
import { isLowerBody, isPull } from './movementPatterns.js';

const MAINTENANCE_SETS = 2;
const LEG_MAINTENANCE_PHASES = ['peak', 'taper', 'race', 'recovery'];

export function countSets(slots) {
  return sumBy(slots, (slot) => slot.sets);
}

export function isLightLiftingPhase(phase) {
  return phase === 'race' || phase === 'recovery';
}

/** While running peaks, the legs only maintain their strength. */
export function isOnMaintenance(exercise, phase) {
  return LEG_MAINTENANCE_PHASES.includes(phase) && isLowerBody(exercise);
}

// A lift is left out when injuries and pain allow none of its exercises.
function listStartingLifts(week, layout) {
  const profile = getWeekProfile(week);
  return layout
    .filter(({ focus }) => isLiftFocus(focus))
    .map((entry) => {
      const minutes = getAvailableMinutes(profile, entry.day);
      return {
        ...entry,
        minutes,
        exerciseSlots: createLiftSlots(week, { template: getLiftTemplate(entry, layout), minutes }),
      };
    })
    .filter((lift) => lift.exerciseSlots.length > 0);
}

function countLiftSets(lifts) {
  return sumBy(lifts, (lift) => countSets(lift.exerciseSlots));
}

/** Lists every set after a slot's first, in the order in which growing volume adds them. */
function listSetAdditions(startingLifts) {
  const additions = startingLifts.flatMap((lift, liftIndex) =>
    lift.exerciseSlots.flatMap((slot, slotIndex) => {
      const maxSets = Math.ceil(slot.sets * MAX_VOLUME_FACTOR);
      // A pull follows its push in a session, but gains its sets first.
      const tieBreak = isPull(findExercise(slot.exerciseId)) ? slotIndex - 1.5 : slotIndex;
      return Array.from({ length: maxSets - 1 }, (_, index) => {
        // The volume factor at which this slot's share rounds up to one more set.
        const factor = (index + 1.5) / slot.sets;
        return { liftIndex, slotIndex, tieBreak, factor };
      });
    }),
  );
  return additions.sort(
    (first, second) => first.factor - second.factor || first.tieBreak - second.tieBreak,
  );
}

/**
 * Shares `setCount` among the slots of `startingLifts` in proportion to their starting sets, as
 * far as each session's minutes allow. Every slot keeps at least one set.
 */
function distributeSets(startingLifts, setCount) {
  const lifts = startingLifts.map((lift) => ({
    ...lift,
    exerciseSlots: lift.exerciseSlots.map((slot) => ({ ...slot, sets: 1 })),
  }));

  for (const { liftIndex, slotIndex } of listSetAdditions(startingLifts)) {
    if (countLiftSets(lifts) >= setCount) break;
    const { exerciseSlots, minutes } = lifts[liftIndex];
    exerciseSlots[slotIndex].sets += 1;
    if (estimateLiftMinutes(exerciseSlots) > minutes) exerciseSlots[slotIndex].sets -= 1;
  }
  return lifts;
}

/** Returns the usual week's sets at factor 1, and the most that its minutes can hold. */
export function measureLiftVolume(week) {
  const lifts = listStartingLifts({ ...week, override: null }, week.template);
  return {
    startingVolume: countLiftSets(lifts),
    maxVolume: countLiftSets(distributeSets(lifts, Infinity)),
  };
}

/** Returns the lift entries of `layout`, each with its `exerciseSlots`. */
export function prescribeLifts(week, layout) {
  const startingLifts = listStartingLifts(week, layout);
  const isLighter = week.isLighter || isLightLiftingPhase(week.phase);
  const factor = week.liftVolumeFactor * (isLighter ? LIGHTER_WEEK_FRACTION : 1);
  const limitMaintenanceSets = (slot) =>
    isOnMaintenance(findExercise(slot.exerciseId), week.phase)
      ? { ...slot, sets: Math.min(slot.sets, MAINTENANCE_SETS) }
      : slot;

  return distributeSets(startingLifts, Math.round(countLiftSets(startingLifts) * factor)).map(
    ({ minutes, exerciseSlots, ...entry }) => ({
      ...entry,
      exerciseSlots: exerciseSlots.map(limitMaintenanceSets),
      runTarget: null,
    }),
  );
}
