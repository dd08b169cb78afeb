import { interpolatePosition, measureM, measureSec } from './fixGeometry.js';

// A path can really wind, but a runner's speed hardly changes from one fix to the next. Such changes
// therefore measure the noise, which a reported accuracy alone says little about.
// Noise holds moving averages over each fix and its two neighbours:
//   errorM             its distance from the straight line between them
//   speedChange        the relative change of speed at it, over the last `sampledM`
//   recentSpeedChange  the same over a short stretch, which follows a passing loss of quality

const MAX_SAMPLE_SEC = 12;
const ERROR_SAMPLE_WEIGHT = 0.05;
// These limits keep one corner, spike or stop from counting as lasting noise.
const MIN_ERROR_LIMIT_M = 2;
const MAX_SPEED_CHANGE = 0.5;

const MAX_SAMPLED_M = 3000;
const RECENT_SAMPLED_M = 100;
// Fixes that a device has filtered stay below these, and averaging them would only cut corners.
const NOISY_SPEED_CHANGE = 0.26;
const NOISY_RECENT_SPEED_CHANGE = 0.3;
const GOOD_ACCURACY_M = 6;

const MIN_AVERAGING_LENGTH_M = 8;
const MAX_AVERAGING_LENGTH_M = 22;
const AVERAGING_ERROR_FACTOR = 6;

/** Fixes count as noisy until they have shown otherwise. */
export const INITIAL_NOISE = {
  errorM: 3,
  speedChange: MAX_SPEED_CHANGE,
  recentSpeedChange: MAX_SPEED_CHANGE,
  sampledM: 50,
};

function updateAverage(average, sample, weight) {
  return average + (sample - average) * Math.min(weight, 1);
}

function measureSpeedChange([firstFix, middleFix, lastFix]) {
  const firstSpeed = measureM(firstFix, middleFix) / measureSec(firstFix, middleFix);
  const secondSpeed = measureM(middleFix, lastFix) / measureSec(middleFix, lastFix);
  const meanSpeed = (firstSpeed + secondSpeed) / 2;
  return meanSpeed > 0 ? Math.abs(secondSpeed - firstSpeed) / meanSpeed : 0;
}

/** `fixes` are three in a row. */
export function updateNoise(noise, fixes) {
  const [firstFix, middleFix, lastFix] = fixes;
  if (measureSec(firstFix, lastFix) > MAX_SAMPLE_SEC) return noise;

  const expectedPosition = interpolatePosition(firstFix, lastFix, middleFix.timestampMs);
  const maxErrorM = Math.max(2 * noise.errorM, MIN_ERROR_LIMIT_M);
  const errorM = Math.min(measureM(middleFix, expectedPosition), maxErrorM);
  const speedChange = Math.min(measureSpeedChange(fixes), MAX_SPEED_CHANGE);
  const lengthM = measureM(firstFix, lastFix) / 2;
  const sampledM = Math.min(noise.sampledM + lengthM, MAX_SAMPLED_M);
  const recentWeight = lengthM / RECENT_SAMPLED_M;
  return {
    errorM: updateAverage(noise.errorM, errorM, ERROR_SAMPLE_WEIGHT),
    speedChange: updateAverage(noise.speedChange, speedChange, lengthM / sampledM),
    recentSpeedChange: updateAverage(noise.recentSpeedChange, speedChange, recentWeight),
    sampledM,
  };
}

/** Returns the length of path whose fixes are averaged into one position. `accuracyM` can be null. */
export function getAveragingLengthM({ errorM, speedChange, recentSpeedChange }, accuracyM) {
  // The worse the reported accuracy, the less of a zigzag is likely to be the real path.
  const accuracyRatio = Math.max((accuracyM ?? 0) / GOOD_ACCURACY_M, 1);
  const isNoisy =
    speedChange * accuracyRatio ** 2 > NOISY_SPEED_CHANGE ||
    recentSpeedChange > NOISY_RECENT_SPEED_CHANGE;
  if (!isNoisy) return 0;
  return Math.min(MIN_AVERAGING_LENGTH_M + AVERAGING_ERROR_FACTOR * errorM, MAX_AVERAGING_LENGTH_M);
}
