import { createCapsule } from './capsules.js';
import { getBearing, interpolatePoint, movePoint } from './vectors.js';

// A piece of equipment is a function from a skeleton to capsules, each with the name of its layer:
// `frame` and `rearLoad` are behind the body, and `frontFrame`, `plate` and `load` in front of it.

function orientJoint(joint, parentJoint) {
  return [joint, getBearing(joint, parentJoint)];
}

// Each returns an origin and the rotation of its axes. On a limb, "up" points toward the trunk.
const ATTACHMENTS = {
  hip: ({ hip, torsoAngle }) => [hip, torsoAngle],
  shoulder: ({ shoulder, chestAngle }) => [shoulder, chestAngle],
  elbow: ({ near }) => orientJoint(near.elbow, near.shoulder),
  farElbow: ({ far }) => orientJoint(far.elbow, far.shoulder),
  hand: ({ near }) => orientJoint(near.hand, near.wrist),
  farHand: ({ far }) => orientJoint(far.hand, far.wrist),
  knee: ({ near }) => orientJoint(near.knee, near.hip),
  farKnee: ({ far }) => orientJoint(far.knee, far.hip),
  ankle: ({ near }) => orientJoint(near.ankle, near.knee),
  foot: ({ near }) => [near.ankle, near.footAngle],
  farFoot: ({ far }) => [far.ankle, far.footAngle],
  // These stay level however the body turns.
  prop: ({ prop }) => [prop, 0],
  pelvis: ({ hip }) => [hip, 0],
  toe: ({ near }) => [near.toe, 0],
  heel: ({ near }) => [near.heel, 0],
  grip: ({ near }) => [near.hand, 0],
  farGrip: ({ far }) => [far.hand, 0],
  grips: ({ near, far }) => [interpolatePoint(near.hand, far.hand, 0.5), 0],
};

/** A `point` is `[x, y]`, the name of an attachment, or `[name, forward, up]`. */
export function locatePoint(skeleton, point) {
  const [name, forward = 0, up = 0] = [point].flat();
  if (typeof name === 'number') return point;
  return movePoint(...ATTACHMENTS[name](skeleton), forward, up);
}

export function combinePieces(...pieces) {
  return (skeleton) => pieces.flatMap((piece) => piece(skeleton));
}

export function drawLine(layer, radius, ...points) {
  return (skeleton) => {
    const vertices = points.map((point) => locatePoint(skeleton, point));
    return vertices
      .slice(1)
      .map((end, index) => ({ layer, ...createCapsule(vertices[index], end, radius) }));
  };
}

export function drawDisc(layer, radius, point) {
  return drawLine(layer, radius, point, point);
}
