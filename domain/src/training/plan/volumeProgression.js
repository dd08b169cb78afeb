import {
  calculateRunCapacityKm,
  getMaxRunVolumeFactor,
  getRunReduction,
} from '../../running/runVolume.js';
import { measureLiftVolume } from '../lifting/liftVolume.js';
import { MAX_VOLUME_FACTOR, MIN_PAIN_VOLUME_FACTOR, MIN_VOLUME_FACTOR } from '../volumeLimits.js';
import { summarizePrescription } from './weekPrescription.js';

export const PAIN_RUN_CHANGE = -0.2;

// Below this, a factor differs from its limit only by floating-point error.
const FACTOR_TOLERANCE = 1e-9;

/** Returns `{ factor, limit }`, where `limit` names what changed `earnedFactor`, or is null. */
function applyLimits(earnedFactor, { minFactor, maxFactorsByLimit }) {
  let result =
    earnedFactor < minFactor
      ? { factor: minFactor, limit: 'floor' }
      : { factor: earnedFactor, limit: null };
  for (const [limit, maxFactor] of Object.entries(maxFactorsByLimit)) {
    if (result.factor > maxFactor + FACTOR_TOLERANCE) result = { factor: maxFactor, limit };
  }
  return result;
}

/** `nextWeek` still holds the previous week's factor. `baseVolume` and `earnedVolume` are in sets. */
export function progressLiftVolume(nextWeek, volumeChange) {
  const { startingVolume, maxVolume } = measureLiftVolume(nextWeek);
  const earnedFactor = nextWeek.liftVolumeFactor * (1 + volumeChange);
  const limits = {
    minFactor: Math.min(MIN_VOLUME_FACTOR, nextWeek.liftVolumeFactor),
    maxFactorsByLimit: {
      ceiling: MAX_VOLUME_FACTOR,
      minutes: startingVolume > 0 ? maxVolume / startingVolume : Infinity,
    },
  };
  return {
    ...applyLimits(earnedFactor, limits),
    baseVolume: Math.round(startingVolume * nextWeek.liftVolumeFactor),
    earnedVolume: Math.round(startingVolume * earnedFactor),
  };
}

function listMaxRunFactors(week) {
  if (week.startingRunKm === 0) return { ceiling: 1 };
  return {
    ceiling: getMaxRunVolumeFactor(week),
    minutes: calculateRunCapacityKm({ ...week, rampLimitKm: Infinity }) / week.startingRunKm,
    ramp: calculateRunCapacityKm(week) / week.startingRunKm,
  };
}

/** Returns the week's run volume factor, lowered to what its limits allow. */
export function limitRunVolumeFactor(week) {
  return applyLimits(week.runVolumeFactor, {
    minFactor: 0,
    maxFactorsByLimit: listMaxRunFactors(week),
  }).factor;
}

/** Returns the run volume factor that the week's own days and minutes amount to, if it had runs. */
function calculatePrescribedRunFactor(week) {
  if (!week.override) return week.runVolumeFactor;
  const { runKm } = summarizePrescription(week, week.layout);
  if (runKm === 0) return week.runVolumeFactor;
  return Math.min(week.runVolumeFactor, runKm / getRunReduction(week) / week.startingRunKm);
}

// After an easier or shorter week, the cut for pain starts from what that week prescribed.
function calculatePainBaseFactor(week, nextWeek) {
  const reductionRatio = Math.min(1, getRunReduction(week) / getRunReduction(nextWeek));
  return calculatePrescribedRunFactor(week) * reductionRatio;
}

/** `nextWeek` still holds the factor of `week`. `earnedVolume` is in kilometres. */
export function progressRunVolume({ week, nextWeek, volumeChange }) {
  const earnedFactor = nextWeek.hasPainCut
    ? calculatePainBaseFactor(week, nextWeek) * (1 + PAIN_RUN_CHANGE)
    : week.runVolumeFactor * (1 + volumeChange);
  const limits = {
    minFactor: Math.min(
      nextWeek.hasPainCut ? MIN_PAIN_VOLUME_FACTOR : MIN_VOLUME_FACTOR,
      week.runVolumeFactor,
    ),
    maxFactorsByLimit: listMaxRunFactors(nextWeek),
  };
  return { ...applyLimits(earnedFactor, limits), earnedVolume: week.startingRunKm * earnedFactor };
}
