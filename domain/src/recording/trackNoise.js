import { clampNumber } from '../numbers/numbers.js';
import { interpolatePosition, measureM, measureSec } from './fixGeometry.js';

// A reported accuracy alone says little about how much consecutive fixes scatter, so that is measured.
// Noise holds two moving averages over each fix and its two neighbours:
//   errorM       its distance from the straight line between them
//   detourShare  the share of the path through it that the straight line would save

const SAMPLE_WEIGHT = 0.05;
const MAX_SAMPLE_SEC = 12;
const MIN_ERROR_LIMIT_M = 2;
// Fixes that a phone has filtered stay below this, and averaging them would only cut corners.
const MIN_AVERAGED_DETOUR_SHARE = 0.027;
const FULLY_AVERAGED_DETOUR_SHARE = 0.04;
const GOOD_ACCURACY_M = 5;
const MIN_AVERAGING_LENGTH_M = 9;
const MAX_AVERAGING_LENGTH_M = 25;

/** Fixes count as noisy until they have shown otherwise. */
export const INITIAL_NOISE = { errorM: 3, detourShare: FULLY_AVERAGED_DETOUR_SHARE };

// `maxSample` keeps one corner or spike from counting as lasting noise.
function updateAverage(average, sample, maxSample) {
  return average + (Math.min(sample, maxSample) - average) * SAMPLE_WEIGHT;
}

export function updateNoise(noise, [firstFix, middleFix, lastFix]) {
  if (measureSec(firstFix, lastFix) > MAX_SAMPLE_SEC) return noise;

  const errorM = measureM(middleFix, interpolatePosition(firstFix, lastFix, middleFix.timestampMs));
  const pathM = measureM(firstFix, middleFix) + measureM(middleFix, lastFix);
  const detourShare = pathM > 0 ? 1 - measureM(firstFix, lastFix) / pathM : 0;
  return {
    errorM: updateAverage(noise.errorM, errorM, Math.max(2 * noise.errorM, MIN_ERROR_LIMIT_M)),
    detourShare: updateAverage(noise.detourShare, detourShare, 2 * FULLY_AVERAGED_DETOUR_SHARE),
  };
}

/** Returns the length of path whose fixes are averaged into one position. `accuracyM` can be null. */
export function getAveragingLengthM({ errorM, detourShare }, accuracyM) {
  // The worse the reported accuracy, the less of a zigzag is likely to be the real path.
  const accuracyRatio = Math.max((accuracyM ?? 0) / GOOD_ACCURACY_M, 1);
  const share =
    (detourShare * accuracyRatio ** 2 - MIN_AVERAGED_DETOUR_SHARE) /
    (FULLY_AVERAGED_DETOUR_SHARE - MIN_AVERAGED_DETOUR_SHARE);
  const fullLengthM = Math.max(
    MIN_AVERAGING_LENGTH_M + 2 * errorM,
    MIN_AVERAGING_LENGTH_M * accuracyRatio,
  );
  return clampNumber(share, 0, 1) * Math.min(fullLengthM, MAX_AVERAGING_LENGTH_M);
}
