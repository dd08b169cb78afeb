import { sortBy, sumBy } from '../collections/collections.js';
import { averagePositions, measureM, measureSec, unwrapLongitude } from './fixGeometry.js';
import { INITIAL_NOISE, getAveragingLengthM, updateNoise } from './trackNoise.js';

// A track turns fixes into `points` of `{ timestampMs, latitude, longitude, distanceKm, lineIndex }`,
// at a constant cost for each fix. The points of one line are connected. A pause or a lasting jump
// of the position starts another line.

export const MAX_ACCURACY_M = 50;

const MAX_SPEED_M_PER_SEC = 7.5;
const MIN_JUMP_M = 10;
const JUMP_ERROR_FACTOR = 4;
// This many outliers that agree with each other show that the position has really changed.
const RELOCATION_FIX_COUNT = 3;
const MAX_FIRST_FIX_OFFSET_M = 500;

const MIN_POINT_SPACING_M = 15;
// Between two points, a path is jitter if it is this much longer than both the straight line and
// the longest route with one turn.
const MAX_STRAIGHT_PATH_RATIO = 2;
const MAX_TURNING_PATH_RATIO = 1.1;
const MAX_DRIFT_M = 30;
const MIN_MOVING_SPEED_M_PER_SEC = 0.7;
const WALKING_SPEED_M_PER_SEC = 1.4;

function isMoving(from, to) {
  return measureM(from, to) > MIN_MOVING_SPEED_M_PER_SEC * measureSec(from, to);
}

/** Returns the points that extend the track's line to `position`, which is `lengthM` further on. */
function createPoints({ points, line }, position, lengthM) {
  const startKm = points.at(-1)?.distanceKm ?? 0;
  const createPoint = ({ timestampMs, latitude, longitude }, distanceKm) => ({
    timestampMs,
    latitude,
    longitude,
    distanceKm,
    lineIndex: line.index,
  });
  const point = createPoint(position, startKm + lengthM / 1000);
  // A line that never moves leaves no point, so a wrong first fix is not part of the route.
  return line.hasMoved ? [point] : [createPoint(line.anchor, startKm), point];
}

/** Covers the last metres of the track's line, which are too few for a point of their own. */
function listEndPoints(track) {
  const { line } = track;
  if (!line) return [];
  const offsetM = measureM(line.anchor, line.lastFix);
  const isRealMove =
    offsetM > MAX_DRIFT_M + track.noise.errorM ||
    (line.hasMoved && isMoving(line.anchor, line.lastFix));
  return isRealMove ? createPoints(track, line.lastFix, offsetM) : [];
}

function startLine(track, fix) {
  track.points.push(...listEndPoints(track));
  track.outliers = [];
  track.line = {
    index: track.line ? track.line.index + 1 : 0,
    previousFix: null,
    lastFix: fix,
    pendingFixes: [],
    anchor: fix,
    path: [fix],
    hasMoved: false,
  };
}

/** Returns the length of `path`, or for jitter the distance between its ends. */
function measurePathM(path) {
  const [start, end] = [path[0], path.at(-1)];
  const lengthM = sumBy(path.slice(1), (position, index) => measureM(path[index], position));
  const straightM = measureM(start, end);
  const turningM = Math.max(...path.map((turn) => measureM(start, turn) + measureM(turn, end)));
  const isJitter =
    lengthM > MAX_STRAIGHT_PATH_RATIO * straightM && lengthM > MAX_TURNING_PATH_RATIO * turningM;
  return isJitter ? straightM : lengthM;
}

// Distance counts only once the position has left the anchor, which jitter while standing does not.
function addPosition(track, position) {
  const { line, noise } = track;
  line.path.push(position);

  const offsetM = measureM(line.anchor, position);
  const hasStopped = !isMoving(line.anchor, position);
  if (offsetM < (hasStopped ? MAX_DRIFT_M : MIN_POINT_SPACING_M) + noise.errorM) return;

  const lengthM = hasStopped ? offsetM : measurePathM(line.path);
  track.points.push(...createPoints(track, position, lengthM));
  track.speedMPerSec = offsetM / measureSec(line.anchor, position);
  Object.assign(line, { anchor: position, path: [position], hasMoved: true });
}

function acceptFix(track, fix) {
  const { line } = track;
  if (line.previousFix)
    track.noise = updateNoise(track.noise, [line.previousFix, line.lastFix, fix]);
  line.previousFix = line.lastFix;
  line.lastFix = fix;
  track.outliers = [];

  const speedMPerSec = Math.max(track.speedMPerSec, WALKING_SPEED_M_PER_SEC);
  const averagingSec = getAveragingLengthM(track.noise, fix.accuracyM) / speedMPerSec;
  if (line.pendingFixes.length > 0 && measureSec(line.pendingFixes[0], fix) > averagingSec) {
    addPosition(track, averagePositions(line.pendingFixes));
    line.pendingFixes = [];
  }
  line.pendingFixes.push(fix);
}

function isReachable({ noise }, from, to) {
  const marginM = MIN_JUMP_M + JUMP_ERROR_FACTOR * noise.errorM;
  return measureM(from, to) <= MAX_SPEED_M_PER_SEC * measureSec(from, to) + marginM;
}

function addOutlier(track, fix) {
  const lastOutlier = track.outliers.at(-1);
  const isConsistent = lastOutlier && isReachable(track, lastOutlier, fix);
  track.outliers = isConsistent ? [...track.outliers, fix] : [fix];
  if (track.outliers.length < RELOCATION_FIX_COUNT) return;

  const [firstFix, ...laterFixes] = track.outliers;
  startLine(track, firstFix);
  laterFixes.forEach((laterFix) => acceptFix(track, laterFix));
}

// A phone's first fix can be a cached one, old enough for any distance from it to look plausible.
function followsCachedFix({ index, hasMoved, lastFix }, fix) {
  return index === 0 && !hasMoved && measureM(lastFix, fix) > MAX_FIRST_FIX_OFFSET_M;
}

/** Changes `track`. `rawFix` must be later than every fix that was added before. */
export function addTrackFix(track, rawFix) {
  if (rawFix.accuracyM > MAX_ACCURACY_M) return;
  const { line } = track;
  const fix = unwrapLongitude(rawFix, line?.lastFix);

  const isSameSegment = line && line.lastFix.segmentIndex === fix.segmentIndex;
  if (!isSameSegment || followsCachedFix(line, fix)) startLine(track, fix);
  else if (isReachable(track, line.lastFix, fix)) acceptFix(track, fix);
  else addOutlier(track, fix);
}

/** `fixes` may be in any order, and may repeat. */
export function buildTrack(fixes) {
  const track = { points: [], line: null, outliers: [], noise: INITIAL_NOISE, speedMPerSec: 0 };
  const fixesByTime = new Map(fixes.map((fix) => [fix.timestampMs, fix]));
  for (const fix of sortBy([...fixesByTime.values()], ({ timestampMs }) => timestampMs))
    addTrackFix(track, fix);
  return track;
}

/** Returns the points of a track that has ended. */
export function listTrackPoints(track) {
  return [...track.points, ...listEndPoints(track)];
}

export function calculateTrackDistanceKm(fixes) {
  return listTrackPoints(buildTrack(fixes)).at(-1)?.distanceKm ?? 0;
}
