import {
  buildTrack,
  calculateGreatCircleKm,
  calculateTrackDistanceKm,
  listTrackPoints,
  measureBestEfforts,
  roundToDecimals,
  sumBy,
} from '@kilomile/domain';

// A watch logs a point every few seconds. A longer gap is a pause, unless the athlete kept moving.
const MAX_POINT_INTERVAL_SEC = 30;
const MIN_MOVING_KM_PER_SEC = 0.0007;

function hasPosition({ latitude, longitude }) {
  return Number.isFinite(latitude) && Number.isFinite(longitude);
}

function listLegs(points) {
  const positionedPoints = points.filter(hasPosition);
  // A treadmill run has no positions.
  const legPoints = positionedPoints.length > 0 ? positionedPoints : points;
  return legPoints.slice(1).map((point, index) => ({
    durationSec: (point.timestampMs - legPoints[index].timestampMs) / 1000,
    distanceKm: hasPosition(point) ? calculateGreatCircleKm(legPoints[index], point) : 0,
  }));
}

function isMoving({ durationSec, distanceKm }) {
  return durationSec <= MAX_POINT_INTERVAL_SEC || distanceKm / durationSec >= MIN_MOVING_KM_PER_SEC;
}

/** Filters GPS noise as the app's recorder does, so that a jump of the position sets no record. */
function measureEfforts(segments) {
  const fixes = segments.flatMap((points, segmentIndex) =>
    points.filter(hasPosition).map((point) => ({ ...point, segmentIndex })),
  );
  return {
    measuredKm: roundToDecimals(calculateTrackDistanceKm(fixes), 3),
    bestEfforts: measureBestEfforts(listTrackPoints(buildTrack(fixes))),
  };
}

/**
 * Returns `{ startMs, durationSec, distanceKm, heartRateBpm, efforts }`. Each of `segments` is an
 * array of `{ timestampMs, latitude, longitude, heartRateBpm }`, in which a missing value is not finite.
 */
export function summarizeTrack(segments) {
  const timedSegments = segments.map((points) =>
    points.filter(({ timestampMs }) => Number.isFinite(timestampMs)),
  );
  const points = timedSegments.flat();
  const legs = timedSegments.flatMap(listLegs);
  const heartRates = points.map((point) => point.heartRateBpm).filter((bpm) => bpm > 0);
  return {
    startMs: points[0]?.timestampMs,
    durationSec: sumBy(legs.filter(isMoving), (leg) => leg.durationSec),
    distanceKm: sumBy(legs, (leg) => leg.distanceKm),
    heartRateBpm: heartRates.length > 0 ? sumBy(heartRates, Number) / heartRates.length : 0,
    efforts: measureEfforts(timedSegments),
  };
}
