import { SEC_PER_MIN } from '../units/durations.js';
import { predictRaceSec } from './raceResult.js';

const THRESHOLD_TO_FIVE_K_PACE_RATIO = 1.06;
const ESTIMATED_FIVE_K_MIN = { beginner: 35, intermediate: 27, advanced: 22 };

// Fractions of threshold speed. `typicalSpeed` converts planned minutes to a distance.
const ZONE_SPEEDS = [
  { zone: 1, minSpeed: null, maxSpeed: 0.78, typicalSpeed: 0.74 },
  { zone: 2, minSpeed: 0.78, maxSpeed: 0.88, typicalSpeed: 0.83 },
  { zone: 3, minSpeed: 0.88, maxSpeed: 0.95, typicalSpeed: 0.915 },
  { zone: 4, minSpeed: 0.95, maxSpeed: 1.02, typicalSpeed: 0.985 },
  { zone: 5, minSpeed: 1.02, maxSpeed: null, typicalSpeed: 1.06 },
];

/** Each zone runs from `minSec` (fastest) to `maxSec` (slowest) per km; null is open-ended. */
export function listZones(thresholdPaceSecPerKm) {
  return ZONE_SPEEDS.map(({ zone, minSpeed, maxSpeed }) => ({
    zone,
    minSec: maxSpeed && Math.round(thresholdPaceSecPerKm / maxSpeed),
    maxSec: minSpeed && Math.round(thresholdPaceSecPerKm / minSpeed),
  }));
}

export function getTypicalPace(thresholdPaceSecPerKm, zone) {
  return thresholdPaceSecPerKm / ZONE_SPEEDS[zone - 1].typicalSpeed;
}

export function calculateRunZones(raceResult) {
  const fiveKPaceSecPerKm = predictRaceSec(raceResult, 5) / 5;
  const thresholdPaceSecPerKm = Math.round(fiveKPaceSecPerKm * THRESHOLD_TO_FIVE_K_PACE_RATIO);
  return { thresholdPaceSecPerKm, zones: listZones(thresholdPaceSecPerKm) };
}

export function convertThresholdToFiveKSec(thresholdPaceSecPerKm) {
  return (thresholdPaceSecPerKm / THRESHOLD_TO_FIVE_K_PACE_RATIO) * 5;
}

/** Uses the profile's 5 km time, or an estimate for its running level when it has none. */
export function calculateProfileThresholdPace(profile) {
  const durationSec = profile.fiveKSeconds ?? ESTIMATED_FIVE_K_MIN[profile.runLevel] * SEC_PER_MIN;
  return calculateRunZones({ distanceKm: 5, durationSec }).thresholdPaceSecPerKm;
}

/** `source` is 'level', 'calculator' or 'checkin'. The zones are derived with `listZones`. */
export function createRunZonesRecord({ thresholdPaceSecPerKm, source, effectiveDate }) {
  return { id: effectiveDate, effectiveDate, thresholdPaceSecPerKm, source };
}
