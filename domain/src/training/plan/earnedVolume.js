import { findMaxBy } from '../../collections/collections.js';
import { countDaysBetween } from '../../dates/dates.js';
import { MIN_PAIN_VOLUME_FACTOR } from '../volumeLimits.js';

// A replan fits the volume to the new settings, and stores what was earned before it as
// `planInputs.earnedVolumes`, so that a later replan with more room can return to it.

// After a longer time on less training, the athlete is no longer used to the earlier volume.
const MAX_VOLUME_AGE_DAYS = 30;

function calculateRunKm({ startingRunKm, runVolumeFactor }) {
  return startingRunKm * runVolumeFactor;
}

/** Returns the volume of `week`, and those that recent replans stored. */
function listRecentVolumes(week, today) {
  const { startingRunKm, runVolumeFactor, liftVolumeFactor } = week;
  const { earnedVolumes = [] } = week.planInputs;
  return [
    { date: today, startingRunKm, runVolumeFactor, liftVolumeFactor },
    ...earnedVolumes.filter(({ date }) => countDaysBetween(date, today) <= MAX_VOLUME_AGE_DAYS),
  ];
}

// More days or minutes bring running up to the intake's distance, but never past what was earned.
// While a joint hurts, they add no distance.
function convertRunVolumeFactor(volume, { startingRunKm, painAreas }) {
  const sameDistanceFactor = startingRunKm > 0 ? calculateRunKm(volume) / startingRunKm : 1;
  const minFactor = painAreas.length > 0 ? MIN_PAIN_VOLUME_FACTOR : 1;
  return Math.min(volume.runVolumeFactor, Math.max(sameDistanceFactor, minFactor));
}

/** Returns `changedWeek` with the highest volume recently earned up to `week`, before any limit. */
export function restoreEarnedVolume(changedWeek, { week, today }) {
  const volumes = listRecentVolumes(week, today);
  const highestRunVolume = findMaxBy(volumes, calculateRunKm);
  const highestLiftVolume = findMaxBy(volumes, (volume) => volume.liftVolumeFactor);
  const runVolumeFactors = volumes.map((volume) => convertRunVolumeFactor(volume, changedWeek));
  return {
    ...changedWeek,
    planInputs: { ...changedWeek.planInputs, earnedVolumes: [highestRunVolume, highestLiftVolume] },
    runVolumeFactor: Math.max(...runVolumeFactors),
    liftVolumeFactor: highestLiftVolume.liftVolumeFactor,
  };
}

/** Prevents a later replan from undoing a cut in the volume of `week`. */
export function clearEarnedVolumes(week) {
  return { ...week, planInputs: { ...week.planInputs, earnedVolumes: [] } };
}
