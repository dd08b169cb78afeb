import { sumBy } from '../collections/collections.js';
import { calculateGreatCircleKm } from '../units/coordinates.js';

// A fix is `{ timestampMs, latitude, longitude, accuracyM, segmentIndex }`. `segmentIndex` rises
// after a pause. A position has only the first three fields.

export function measureM(from, to) {
  return calculateGreatCircleKm(from, to) * 1000;
}

export function measureSec(from, to) {
  return (to.timestampMs - from.timestampMs) / 1000;
}

export function averagePositions(positions) {
  const getMean = (name) => sumBy(positions, (position) => position[name]) / positions.length;
  return {
    timestampMs: getMean('timestampMs'),
    latitude: getMean('latitude'),
    longitude: getMean('longitude'),
  };
}

export function interpolatePosition(from, to, timestampMs) {
  const share = (timestampMs - from.timestampMs) / (to.timestampMs - from.timestampMs);
  return {
    timestampMs,
    latitude: from.latitude + (to.latitude - from.latitude) * share,
    longitude: from.longitude + (to.longitude - from.longitude) * share,
  };
}

/** Continues the longitude of `lastFix` past ±180°, so that the two can be averaged and drawn. */
export function unwrapLongitude(fix, lastFix = fix) {
  const turnCount = Math.round((lastFix.longitude - fix.longitude) / 360);
  return { ...fix, longitude: fix.longitude + 360 * turnCount };
}
