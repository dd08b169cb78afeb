// Points are [x, y]: x grows to the right, and y upward from the floor. Angles are in degrees.

const RADIANS_PER_DEGREE = Math.PI / 180;

export function getSine(angle) {
  return Math.sin(angle * RADIANS_PER_DEGREE);
}

export function getCosine(angle) {
  return Math.cos(angle * RADIANS_PER_DEGREE);
}

/** Returns the direction from `start` to `end`, clockwise from straight up. */
export function getBearing(start, end) {
  return Math.atan2(end[0] - start[0], end[1] - start[1]) / RADIANS_PER_DEGREE;
}

export function getDistance(start, end) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Moves `point` by `forward` and `up`, along axes that are rotated clockwise by `angle`. */
export function movePoint(point, angle, forward, up) {
  const sine = getSine(angle);
  const cosine = getCosine(angle);
  return [point[0] + forward * cosine + up * sine, point[1] - forward * sine + up * cosine];
}

/** A missing value counts as 0. */
export function interpolateNumber(start = 0, end = 0, fraction) {
  return start + (end - start) * fraction;
}

export function interpolatePoint(start, end, fraction) {
  return start.map((value, axis) => interpolateNumber(value, end[axis], fraction));
}
