import { getDistance } from './vectors.js';

/** Every shape of a figure is a capsule: two circles and the tangents between them. */
export function createCapsule(start, end, startRadius, endRadius = startRadius) {
  return { start, end, startRadius, endRadius };
}

function roundLength(length) {
  return Math.round(length * 100) / 100;
}

// SVG's y axis points down.
function formatPoint(x, y) {
  return `${roundLength(x)} ${roundLength(-y)}`;
}

function formatCircle([x, y], radius) {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${formatPoint(x - radius, y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Returns SVG path data. It always winds clockwise, so that overlapping capsules fill as one. */
export function formatCapsule({ start, end, startRadius, endRadius }) {
  const length = getDistance(start, end);
  if (length <= Math.abs(startRadius - endRadius) + 0.05) {
    return startRadius > endRadius
      ? formatCircle(start, startRadius)
      : formatCircle(end, endRadius);
  }

  const axis = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const tangent = Math.acos((startRadius - endRadius) / length);
  const formatRimPoint = ([x, y], radius, angle) =>
    formatPoint(x + radius * Math.cos(axis + angle), y + radius * Math.sin(axis + angle));
  // Each cap is two arcs, because rounding shifts the centre of a single arc of about 180 degrees.
  const formatCap = (centre, radius, startAngle, tipAngle) =>
    [startAngle, tipAngle, -startAngle]
      .map((angle) => formatRimPoint(centre, radius, angle))
      .join(`A${radius} ${radius} 0 0 1 `);

  return `M${formatCap(end, endRadius, tangent, 0)}L${formatCap(start, startRadius, -tangent, Math.PI)}Z`;
}

export function calculateBounds(capsules) {
  const bounds = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const { start, end, startRadius, endRadius } of capsules) {
    bounds.left = Math.min(bounds.left, start[0] - startRadius, end[0] - endRadius);
    bounds.right = Math.max(bounds.right, start[0] + startRadius, end[0] + endRadius);
    bounds.bottom = Math.min(bounds.bottom, start[1] - startRadius, end[1] - endRadius);
    bounds.top = Math.max(bounds.top, start[1] + startRadius, end[1] + endRadius);
  }
  return bounds;
}
