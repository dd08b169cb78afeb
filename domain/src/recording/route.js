import simplify from 'simplify-js';
import { array, boolean, mixed } from 'yup';
import { sumBy } from '../collections/collections.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { createObjectSchema, isAbsent } from '../validation/fieldSchemas.js';

// A route is a list of `{ isWork, coordinates }`, where a coordinate is `[longitude, latitude]`.
// It holds no times. `isWork` marks the stretches of a workout's work steps.

const MAX_COORDINATE_COUNT = 600;
const MAX_LINE_COUNT = 200;
const M_PER_DEGREE = 111_195;
const MIN_TOLERANCE_M = 3;
const COORDINATE_DECIMAL_COUNT = 5;

// A longitude continues past ±180° on a route that crosses the antimeridian.
function isCoordinate(value) {
  const isPair = Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);
  return isPair && Math.abs(value[0]) <= 360 && Math.abs(value[1]) <= 90;
}

const lineSchema = createObjectSchema({
  isWork: boolean().required(),
  coordinates: mixed().test(
    'coordinates',
    '${path} must be two or more [longitude, latitude] pairs',
    (value) => Array.isArray(value) && value.length >= 2 && value.every(isCoordinate),
  ),
});

export const runRouteSchema = array(lineSchema)
  .min(1)
  .max(MAX_LINE_COUNT)
  .test(
    'size',
    `\${path} must have at most ${MAX_COORDINATE_COUNT} coordinates`,
    (lines) =>
      isAbsent(lines) ||
      sumBy(lines, (line) => line?.coordinates?.length ?? 0) <= MAX_COORDINATE_COUNT,
  );

/** Returns a function from a coordinate to `{ x, y }` in metres, with y rising to the south. */
function createProjection(latitude) {
  const longitudeScale = Math.cos((latitude * Math.PI) / 180);
  return (coordinate) => ({
    x: coordinate[0] * longitudeScale * M_PER_DEGREE,
    y: -coordinate[1] * M_PER_DEGREE,
    coordinate,
  });
}

function getCoordinate({ longitude, latitude }) {
  return [longitude, latitude].map((degrees) => roundToDecimals(degrees, COORDINATE_DECIMAL_COUNT));
}

function splitIntoLines(points, isWorkAt) {
  const lines = [];
  let openLine = null;
  for (const [index, to] of points.entries()) {
    const from = points[index - 1];
    if (from?.lineIndex !== to.lineIndex) {
      openLine = null;
      continue;
    }
    const isWork = isWorkAt((from.timestampMs + to.timestampMs) / 2);
    if (openLine?.isWork !== isWork) {
      openLine = { isWork, coordinates: [getCoordinate(from)] };
      lines.push(openLine);
    }
    openLine.coordinates.push(getCoordinate(to));
  }
  return lines.slice(0, MAX_LINE_COUNT);
}

function simplifyLines(lines, toleranceM) {
  const projectCoordinate = createProjection(lines[0].coordinates[0][1]);
  const simpleLines = lines.map(({ isWork, coordinates }) => ({
    isWork,
    coordinates: simplify(coordinates.map(projectCoordinate), toleranceM).map(
      (point) => point.coordinate,
    ),
  }));
  const coordinateCount = sumBy(simpleLines, (line) => line.coordinates.length);
  return coordinateCount <= MAX_COORDINATE_COUNT
    ? simpleLines
    : simplifyLines(simpleLines, toleranceM * 1.5);
}

/** Returns null for a track without `points`. `isWorkAt` takes a timestamp. */
export function createRoute(points, isWorkAt = () => false) {
  return points.length > 0
    ? simplifyLines(splitIntoLines(points, isWorkAt), MIN_TOLERANCE_M)
    : null;
}

function getExtent(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, length: Math.max(max - min, 1) };
}

/** Centres `route` in a box, north up. Returns its `lines` and `gaps` as SVG `path`s, and its `start` and `end`. */
export function layOutRoute(route, { width, height, padding }) {
  const projectCoordinate = createProjection(route[0].coordinates[0][1]);
  const coordinates = route.flatMap((line) => line.coordinates);
  const xExtent = getExtent(coordinates.map((coordinate) => projectCoordinate(coordinate).x));
  const yExtent = getExtent(coordinates.map((coordinate) => projectCoordinate(coordinate).y));
  const scale = Math.min(
    (width - 2 * padding) / xExtent.length,
    (height - 2 * padding) / yExtent.length,
  );

  function scaleCoordinate(coordinate) {
    const { x, y } = projectCoordinate(coordinate);
    return {
      x: roundToDecimals(width / 2 + (x - xExtent.center) * scale, 1),
      y: roundToDecimals(height / 2 + (y - yExtent.center) * scale, 1),
    };
  }

  function formatPath(pathCoordinates) {
    const pairs = pathCoordinates.map(scaleCoordinate).map(({ x, y }) => `${x} ${y}`);
    return `M${pairs.join('L')}`;
  }

  return {
    lines: route.map((line) => ({ isWork: line.isWork, path: formatPath(line.coordinates) })),
    gaps: route.slice(1).map((line, index) => ({
      path: formatPath([route[index].coordinates.at(-1), line.coordinates[0]]),
    })),
    start: scaleCoordinate(coordinates[0]),
    end: scaleCoordinate(coordinates.at(-1)),
  };
}
