import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { predictRaceSec } from './raceResult.js';
import { convertThresholdToFiveKSec } from './zones.js';

/**
 * `weeklyKm` and `maxLongRunKm` raise the plan's ceilings, `longRunWeight` is the long run's size
 * relative to a quality run, and `readyLongRunKm` is the long run that prepares for the distance.
 * `finishRange` scales Riegel's prediction, which grows more optimistic with distance.
 */
export const RACE_DEMANDS = {
  fiveK: {
    weeklyKm: 25,
    maxLongRunKm: 10,
    longRunWeight: 1.5,
    readyLongRunKm: 4.5,
    zone: 5,
    finishRange: [0.98, 1.03],
  },
  tenK: {
    weeklyKm: 35,
    maxLongRunKm: 14,
    longRunWeight: 1.7,
    readyLongRunKm: 8,
    zone: 4,
    finishRange: [0.98, 1.04],
  },
  halfMarathon: {
    weeklyKm: 45,
    maxLongRunKm: 21,
    longRunWeight: 2,
    readyLongRunKm: 16,
    zone: 4,
    finishRange: [0.99, 1.06],
  },
  marathon: {
    weeklyKm: 65,
    maxLongRunKm: 32,
    longRunWeight: 2.3,
    readyLongRunKm: 27,
    zone: 3,
    finishRange: [1.02, 1.16],
  },
};

export function estimateFinishRange(distance, thresholdPaceSecPerKm) {
  const fiveKResult = {
    distanceKm: 5,
    durationSec: convertThresholdToFiveKSec(thresholdPaceSecPerKm),
  };
  const predictedSec = predictRaceSec(fiveKResult, RACE_DISTANCES[distance].distanceKm);
  const [fastestSec, slowestSec] = RACE_DEMANDS[distance].finishRange.map((factor) =>
    Math.round(predictedSec * factor),
  );
  return { fastestSec, slowestSec };
}

export function createRaceTarget(distance, thresholdPaceSecPerKm) {
  const { fastestSec, slowestSec } = estimateFinishRange(distance, thresholdPaceSecPerKm);
  const durationMin = Math.round((fastestSec + slowestSec) / 2 / SEC_PER_MIN);
  const { zone } = RACE_DEMANDS[distance];
  const steps = [{ kind: 'run', zone, durationSec: durationMin * SEC_PER_MIN }];
  return {
    zone,
    distanceKm: RACE_DISTANCES[distance].distanceKm,
    durationMin,
    steps,
    actualKm: null,
    actualSec: null,
  };
}
