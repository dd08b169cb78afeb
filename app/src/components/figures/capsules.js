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

function formatRimPoint(centre, radius, radians) {
  return formatPoint(
    centre[0] + radius * Math.cos(radians),
    centre[1] + radius * Math.sin(radians),
  );
}

// A cap is two arcs, because rounding would shift the centre of one arc of about 180 degrees.
function formatCap(centre, radius, tipRadians, halfSpanRadians) {
  const arc = `A${radius} ${radius} 0 0 1 `;
  const first = formatRimPoint(centre, radius, tipRadians + halfSpanRadians);
  const tip = formatRimPoint(centre, radius, tipRadians);
  const last = formatRimPoint(centre, radius, tipRadians - halfSpanRadians);
  return `${first}${arc}${tip}${arc}${last}`;
}

// Every capsule winds clockwise, so that overlapping ones fill as one shape.
function formatCapsule({ start, end, startRadius, endRadius }) {
  const length = getDistance(start, end);
  if (length <= Math.abs(startRadius - endRadius) + 0.05) {
    return startRadius > endRadius
      ? formatCircle(start, startRadius)
      : formatCircle(end, endRadius);
  }

  const axis = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const tangent = Math.acos((startRadius - endRadius) / length);
  const endCap = formatCap(end, endRadius, axis, tangent);
  const startCap = formatCap(start, startRadius, axis + Math.PI, Math.PI - tangent);
  return `M${endCap}L${startCap}Z`;
}

/** Returns SVG path data. */
export function formatPath(capsules) {
  return capsules.map(formatCapsule).join('');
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
