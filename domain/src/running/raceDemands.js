import { findMinBy } from '../collections/collections.js';
import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { predictRaceSec } from './raceResult.js';
import { convertThresholdToFiveKSec } from './zones.js';

/**
 * `weeklyKm` and `maxLongRunKm` raise the plan's ceilings, and `readyLongRunKm` is the longest run
 * that prepares for the distance. `finishRange` scales Riegel's prediction, which grows more
 * optimistic with distance. `practice` is the time at race pace: at first, more at each level, and
 * at most without a break.
 */
export const RACE_DEMANDS = {
  fiveK: {
    weeklyKm: 25,
    maxLongRunKm: 10,
    readyLongRunKm: 3,
    zone: 5,
    finishRange: [0.98, 1.03],
    practice: { firstMin: 10, stepMin: 2, maxStretchMin: 4 },
  },
  tenK: {
    weeklyKm: 35,
    maxLongRunKm: 14,
    readyLongRunKm: 8,
    zone: 4,
    finishRange: [0.98, 1.04],
    practice: { firstMin: 14, stepMin: 3, maxStretchMin: 8 },
  },
  halfMarathon: {
    weeklyKm: 45,
    maxLongRunKm: 20.5,
    readyLongRunKm: 16,
    zone: 4,
    finishRange: [0.99, 1.06],
    practice: { firstMin: 16, stepMin: 5, maxStretchMin: 25 },
  },
  marathon: {
    weeklyKm: 65,
    maxLongRunKm: 32,
    readyLongRunKm: 26,
    zone: 3,
    finishRange: [1.01, 1.1],
    practice: { firstMin: 30, stepMin: 5, maxStretchMin: 60 },
  },
};

const MAX_GOAL_DIFFERENCE = 0.05;

export function isLongRace(distance) {
  return distance === 'halfMarathon' || distance === 'marathon';
}

export function predictFromThresholdSec(thresholdPaceSecPerKm, distanceKm) {
  return predictRaceSec(
    { distanceKm: 5, durationSec: convertThresholdToFiveKSec(thresholdPaceSecPerKm) },
    distanceKm,
  );
}

export function estimateFinishRange(distance, thresholdPaceSecPerKm) {
  const predictedSec = predictFromThresholdSec(
    thresholdPaceSecPerKm,
    RACE_DISTANCES[distance].distanceKm,
  );
  const [fastestSec, slowestSec] = RACE_DEMANDS[distance].finishRange.map((factor) =>
    Math.round(predictedSec * factor),
  );
  return { fastestSec, slowestSec };
}

/** Returns the key of RACE_DISTANCES that is nearest to `distanceKm`. */
export function findNearestRaceDistance(distanceKm) {
  return findMinBy(Object.keys(RACE_DISTANCES), (key) =>
    Math.abs(RACE_DISTANCES[key].distanceKm - distanceKm),
  );
}

/** Returns how to train for and run a race: at the goal time if it is within 5 % of the prediction. */
export function planRace({ distance, goalTimeSec }, thresholdPaceSecPerKm) {
  const { fastestSec, slowestSec } = estimateFinishRange(distance, thresholdPaceSecPerKm);
  const predictedSec = Math.round((fastestSec + slowestSec) / 2);
  const usesGoalTime =
    Boolean(goalTimeSec) && Math.abs(goalTimeSec / predictedSec - 1) <= MAX_GOAL_DIFFERENCE;
  const finishSec = usesGoalTime ? goalTimeSec : predictedSec;

  const { distanceKm } = RACE_DISTANCES[distance];
  const { zone, practice } = RACE_DEMANDS[distance];
  const paceSecPerKm = finishSec / distanceKm;
  return {
    distanceKm,
    isLong: isLongRace(distance),
    zone,
    practice,
    predictedSec,
    usesGoalTime,
    finishSec,
    paceSecPerKm,
  };
}

export function createRaceTarget({ distanceKm, zone, finishSec, paceSecPerKm }) {
  const steps = [{ kind: 'run', zone, durationSec: finishSec, paceSecPerKm }];
  return { zone, distanceKm, durationMin: Math.round(finishSec / SEC_PER_MIN), steps };
}
