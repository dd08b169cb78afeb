import { solveLimb } from './limbs.js';
import {
  getBearing,
  getCosine,
  getDistance,
  interpolateNumber,
  interpolatePoint,
  movePoint,
} from './vectors.js';

const SPINE_SEGMENT_LENGTH = 12.5;
const NECK_LENGTH = 10;
const LEG_LENGTHS = [21, 20];
// The second length ends in the middle of the hand, where it grips.
const ARM_LENGTHS = [15, 15];
const WRIST_FRACTION = 0.77;
const FRONT_HALF_WIDTHS = { shoulder: 8.5, hip: 4.1 };
const FRONT_FOOT_SCALE = 0.5;

/** A pose is anchored at one of four points on the line of its body. */
function locateHip(pose, { torsoAngle, chestAngle, segmentLength }) {
  if (pose.ankle) return movePoint(pose.ankle, torsoAngle, 0, LEG_LENGTHS[0] + LEG_LENGTHS[1]);
  if (pose.knee) return movePoint(pose.knee, torsoAngle, 0, LEG_LENGTHS[0]);
  if (pose.hip) return pose.hip;
  const waist = movePoint(pose.shoulder, chestAngle, 0, -segmentLength);
  return movePoint(waist, torsoAngle, 0, -segmentLength);
}

function solveSpine({ start, end, fraction }) {
  const getValue = (key) => interpolateNumber(start[key], end[key], fraction);
  const foreshortening = getCosine(getValue('lean'));
  const segmentLength = SPINE_SEGMENT_LENGTH * foreshortening;
  const torsoAngle = getValue('torso');
  const chestAngle = torsoAngle + getValue('curl');
  const shape = { torsoAngle, chestAngle, segmentLength };

  const hip = interpolatePoint(locateHip(start, shape), locateHip(end, shape), fraction);
  const waist = movePoint(hip, torsoAngle, 0, segmentLength);
  const shoulder = movePoint(waist, chestAngle, 0, segmentLength);
  const head = movePoint(shoulder, chestAngle + getValue('head'), 0, NECK_LENGTH * foreshortening);
  return {
    hip,
    waist,
    shoulder,
    head,
    torsoAngle,
    chestAngle,
    shrug: getValue('shrug'),
    protraction: getValue('protraction'),
    twist: getValue('twist'),
  };
}

function mirrorLimb(limb) {
  const mirrorTarget = (target) => target && [-target[0], ...target.slice(1)];
  return {
    ...limb,
    angles: limb.angles?.map((angle) => -angle),
    at: mirrorTarget(limb.at),
    offset: mirrorTarget(limb.offset),
    onChest: mirrorTarget(limb.onChest),
  };
}

/** Without a pose of its own, a far limb does what the near one does. */
function getFarLimbs({ arm, leg, farArm, farLeg }, isFront) {
  return {
    arm: farArm ?? (isFront ? mirrorLimb(arm) : arm),
    leg: farLeg ?? (isFront ? mirrorLimb(leg) : leg),
  };
}

// `lateralSign` is 0 in a side view. In a front view it is 1 on the right and -1 on the left.
function solveArm(spine, { start, end, fraction }, lateralSign) {
  const { shoulder, chestAngle, shrug, protraction, twist } = spine;
  const halfWidth = FRONT_HALF_WIDTHS.shoulder * getCosine(twist);
  const root = movePoint(shoulder, chestAngle, lateralSign * halfWidth + protraction, shrug);
  const mount = { root, lengths: ARM_LENGTHS, chestAngle, bendSign: lateralSign || 1 };
  const arm = solveLimb(mount, start.arm, end.arm, fraction);

  const wrist = interpolatePoint(arm.joint, arm.end, WRIST_FRACTION);
  const handAngle =
    getBearing(wrist, arm.end) - interpolateNumber(start.arm.wrist, end.arm.wrist, fraction);
  const hand = movePoint(wrist, handAngle, 0, getDistance(wrist, arm.end));
  return { shoulder: root, elbow: arm.joint, wrist, hand };
}

/** A placed foot is flat, and a free one is square to its shin. */
function getFootAngle({ foot, angles }) {
  return foot ?? (angles ? -angles.at(-1) : 0);
}

function solveLeg(spine, { start, end, fraction }, lateralSign) {
  const root = movePoint(spine.hip, spine.torsoAngle, lateralSign * FRONT_HALF_WIDTHS.hip, 0);
  const mount = { root, lengths: LEG_LENGTHS, bendSign: -lateralSign || -1 };
  const { joint: knee, end: ankle } = solveLimb(mount, start.leg, end.leg, fraction);

  const footAngle = interpolateNumber(getFootAngle(start.leg), getFootAngle(end.leg), fraction);
  const footScale = lateralSign * FRONT_FOOT_SCALE || 1;
  const heel = movePoint(ankle, footAngle, -0.6 * footScale, -1);
  const toe = movePoint(ankle, footAngle, 6.5 * footScale, -1.8);
  return { hip: root, knee, ankle, heel, toe, footAngle };
}

/** Returns the joints at `fraction` of the way from the pose `start` to the pose `end`. */
export function solveSkeleton({ start, end, fraction }, isFront) {
  const nearFrame = { start, end, fraction };
  const farFrame = { start: getFarLimbs(start, isFront), end: getFarLimbs(end, isFront), fraction };
  const spine = solveSpine(nearFrame);
  const solveSide = (frame, lateralSign) => ({
    ...solveArm(spine, frame, lateralSign),
    ...solveLeg(spine, frame, lateralSign),
  });

  return {
    ...spine,
    prop: start.prop && interpolatePoint(start.prop, end.prop, fraction),
    near: solveSide(nearFrame, isFront ? 1 : 0),
    far: solveSide(farFrame, isFront ? -1 : 0),
  };
}
