import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { convertToKm } from '../units/units.js';

export const BEST_EFFORT_DISTANCES = {
  oneK: { label: '1K', distanceKm: 1 },
  mile: { label: 'Mile', distanceKm: convertToKm(1, 'mi') },
  ...RACE_DISTANCES,
};

export const MAX_CORRECTION = 0.035;
// A half marathon is typed as 21 km or 13.1 mi, and a watch measures a race a little long.
export const MIN_WHOLE_RUN_RATIO = 0.995;
export const MAX_WHOLE_RUN_RATIO = 1.035;

/** A larger correction of the distance than GPS's usual error shows that its other figures are wrong too. */
export function hasValidMeasurements({ distanceKm, recording }) {
  return Math.abs(distanceKm / recording?.measuredKm - 1) <= MAX_CORRECTION;
}

/**
 * Returns `{ distance, durationSec }` for each key of BEST_EFFORT_DISTANCES that `runLog` has a time
 * for, shortest first: its fastest recorded stretch, or else the whole run if it was that long.
 */
export function listBestEfforts(runLog) {
  if (runLog.isAssumed) return [];
  const recordedEfforts = (hasValidMeasurements(runLog) && runLog.recording.bestEfforts) || [];

  return Object.entries(BEST_EFFORT_DISTANCES).flatMap(([distance, { distanceKm }]) => {
    const recordedEffort = recordedEfforts.find((effort) => effort.distance === distance);
    if (recordedEffort) return recordedEffort;
    const ratio = runLog.distanceKm / distanceKm;
    if (ratio < MIN_WHOLE_RUN_RATIO || ratio > MAX_WHOLE_RUN_RATIO) return [];
    return { distance, durationSec: Math.round(runLog.durationSec / Math.max(ratio, 1)) };
  });
}
