import { getCosine, getSine, interpolateNumber, interpolatePoint, movePoint } from './vectors.js';

// Limbs are solved in three dimensions and drawn without z, so a flared elbow is foreshortened.
// A `mount` is `{ root, lengths, chestAngle, bendSign }`; `bendSign` is the side that the joint is on.

function extendBone([x, y, z = 0], length, angle, depth) {
  const visibleLength = length * getCosine(depth);
  return [
    x + visibleLength * getSine(angle),
    y - visibleLength * getCosine(angle),
    z + length * getSine(depth),
  ];
}

/** A single angle describes both bones. */
function expandAngles([upper, lower = upper] = [0]) {
  return [upper, lower];
}

function solveForward({ root, lengths }, angles, depths) {
  const joint = extendBone(root, lengths[0], angles[0], depths[0]);
  return { joint, end: extendBone(joint, lengths[1], angles[1], depths[1]) };
}

/** Two-bone inverse kinematics. The limb stops short of a `target` that is out of its reach. */
function solveInverse({ root, lengths: [upperLength, lowerLength], bendSign }, target, swivel) {
  const origin = [root[0], root[1], 0];
  const delta = target.map((value, axis) => value - origin[axis]);
  const distance = Math.hypot(...delta);
  const direction = delta.map((value) => value / distance);
  const reach = Math.min(distance, upperLength + lowerLength);
  const jointAlong = (reach ** 2 + upperLength ** 2 - lowerLength ** 2) / (2 * reach);
  const jointAcross = Math.sqrt(Math.max(0, upperLength ** 2 - jointAlong ** 2));

  // Both normals are perpendicular to the limb. `swivel` turns the joint from the first to the second.
  const [x, y, z] = direction;
  const planarLength = Math.hypot(x, y);
  const planarNormal = [(bendSign * y) / planarLength, (-bendSign * x) / planarLength, 0];
  const depthNormal = [(-x * z) / planarLength, (-y * z) / planarLength, planarLength];
  const bend = planarNormal.map(
    (value, axis) => value * getCosine(swivel) + depthNormal[axis] * getSine(swivel),
  );

  return {
    joint: origin.map(
      (value, axis) => value + direction[axis] * jointAlong + bend[axis] * jointAcross,
    ),
    end: origin.map((value, axis) => value + direction[axis] * reach),
  };
}

function locateTarget(mount, limb) {
  if (limb.angles) {
    return solveForward(mount, expandAngles(limb.angles), expandAngles(limb.depth)).end;
  }
  const [x, y, z = 0] = limb.at ?? limb.offset ?? limb.onChest;
  if (limb.at) return [x, y, z];
  return [...movePoint(mount.root, limb.onChest ? mount.chestAngle : 0, x, y), z];
}

/** Returns the `joint` and `end` of a limb at `fraction` of the way between two of its poses. */
export function solveLimb(mount, start, end, fraction) {
  if (start.angles && end.angles) {
    const interpolateAngles = (key) =>
      interpolatePoint(expandAngles(start[key]), expandAngles(end[key]), fraction);
    return solveForward(mount, interpolateAngles('angles'), interpolateAngles('depth'));
  }
  const target = interpolatePoint(locateTarget(mount, start), locateTarget(mount, end), fraction);
  return solveInverse(mount, target, interpolateNumber(start.swivel, end.swivel, fraction));
}
