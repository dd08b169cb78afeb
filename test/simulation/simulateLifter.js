import { findExercise } from '@kilomile/domain';
import fc from 'fast-check';
import { createAthlete } from './createAthlete.js';

// The lifter follows Wathan's curve, not the planner's Epley formula, varies by up to 2% from one
// workout to the next, tires by 1% a set, and gains 0.5% a week. A set ends at its prescribed reps,
// or earlier at failure, or later if more than MAX_RESERVE reps would be left.
const WEEKLY_GAIN = 1.005;
const FATIGUE_PER_SET = 0.01;
const MAX_POSSIBLE_REPS = 40;
const MAX_RESERVE = 5;

export function calculateMaxFraction(reps) {
  return 0.488 + 0.538 * Math.exp(-0.075 * reps);
}

function countPossibleReps(maxFraction) {
  if (maxFraction <= calculateMaxFraction(MAX_POSSIBLE_REPS)) return MAX_POSSIBLE_REPS;
  return Math.max(0, Math.round(Math.log((maxFraction - 0.488) / 0.538) / -0.075));
}

function performSlot({ sets, reps, loadKg }, maxKg) {
  return Array.from({ length: sets }, (_, setIndex) => {
    const possibleReps = countPossibleReps(loadKg / (maxKg * (1 - FATIGUE_PER_SET * setIndex)));
    const loggedReps = Math.max(Math.min(reps, possibleReps), possibleReps - MAX_RESERVE);
    return {
      loadKg,
      reps: loggedReps,
      repsInReserve: possibleReps - loggedReps,
    };
  });
}

/**
 * Simulates a lifter whose true maximum in each exercise is hidden from the planner, which starts
 * at `startFactor` times the right load. Returns `{ slot, maxKg, sets }` for each loaded exercise done.
 */
export function simulateLifter({ profile, startFactor, weekCount, seed = 1 }) {
  const athlete = createAthlete(profile);
  const formFactors = fc.sample(fc.integer({ min: 980, max: 1020 }), {
    seed,
    numRuns: weekCount * 14,
    unbiased: true,
  });
  const startingMaximums = {};
  const results = [];

  function listSets(slot, { gainFactor, formFactor }) {
    const { repUnit, strengthRatio } = findExercise(slot.exerciseId);
    if (repUnit !== 'rep' || strengthRatio === null) return undefined;

    startingMaximums[slot.exerciseId] ??=
      slot.loadKg / startFactor / calculateMaxFraction(slot.reps + slot.repsInReserve) / gainFactor;
    const maxKg = startingMaximums[slot.exerciseId] * gainFactor;
    const sets = performSlot(slot, maxKg * formFactor);
    results.push({ slot, maxKg, sets });
    return sets;
  }

  for (let weekNumber = 1; weekNumber <= weekCount; weekNumber += 1) {
    for (const { id, date } of athlete.getPlan(weekNumber).sessions) {
      const factors = {
        gainFactor: WEEKLY_GAIN ** weekNumber,
        formFactor: formFactors.pop() / 1000,
      };
      athlete.today = date;
      athlete.logSessions([athlete.records.session[id]], {
        listSets: (slot) => listSets(slot, factors),
      });
    }
    athlete.submitCheckIn(weekNumber);
  }
  return results;
}
