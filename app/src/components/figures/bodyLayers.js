import { createCapsule } from './capsules.js';
import { interpolatePoint } from './vectors.js';

const MIN_LEAN_OVER_LEGS = 40;
const PART_BY_MUSCLE = {
  abs: 'abdomen',
  adductors: 'thigh',
  biceps: 'upperArm',
  calves: 'shin',
  chest: 'chest',
  deltoids: 'shoulder',
  forearm: 'forearm',
  gluteal: 'hip',
  hamstring: 'thigh',
  'lower-back': 'abdomen',
  obliques: 'abdomen',
  quadriceps: 'thigh',
  trapezius: 'chest',
  triceps: 'upperArm',
  'upper-back': 'chest',
};

export function hasLegMuscle(muscles) {
  return muscles.some((muscle) => ['hip', 'thigh', 'shin'].includes(PART_BY_MUSCLE[muscle]));
}

/** Returns the capsules of each part of one side of the body. */
function createParts(skeleton, side, hipRadius) {
  const { shoulder, elbow, wrist, hand, hip, knee, ankle, heel, toe } = side;
  const chest = interpolatePoint(
    interpolatePoint(skeleton.shoulder, shoulder, 0.4),
    skeleton.waist,
    0.16,
  );
  const waist = skeleton.waist.map((value, axis) => value + 0.4 * (hip[axis] - skeleton.hip[axis]));
  const pelvis = interpolatePoint(skeleton.hip, hip, 0.6);

  return {
    chest: [
      createCapsule(waist, chest, 4.6, 5.6),
      createCapsule(skeleton.shoulder, shoulder, 3.4, 2.6),
    ],
    abdomen: [createCapsule(pelvis, waist, 5.2, 4.6)],
    hip: [createCapsule(hip, interpolatePoint(hip, knee, 0.25), hipRadius - 0.25, hipRadius - 0.5)],
    thigh: [createCapsule(hip, knee, hipRadius, 3.4)],
    shin: [createCapsule(knee, ankle, 3.2, 1.9), createCapsule(heel, toe, 2, 1.2)],
    shoulder: [createCapsule(shoulder, interpolatePoint(shoulder, elbow, 0.35), 3.1, 2.8)],
    upperArm: [createCapsule(shoulder, elbow, 3.3, 2.6)],
    forearm: [createCapsule(elbow, wrist, 2.6, 1.9)],
    hand: [createCapsule(wrist, hand, 1.6, 2)],
  };
}

/** Lists the body's layers from back to front. A layer is capsules of one theme colour. */
export function listBodyLayers(skeleton, { isFront, poses }, muscles) {
  const workedParts = muscles.map((muscle) => PART_BY_MUSCLE[muscle]);
  const hipRadius = isFront ? 4.25 : 5;
  const near = createParts(skeleton, skeleton.near, hipRadius);
  const far = createParts(skeleton, skeleton.far, hipRadius);
  const listCapsules = (part) => (isFront ? [...far[part], ...near[part]] : near[part]);
  const getColor = (part) => (workedParts.includes(part) ? 'figureMuscle' : 'figureBody');
  const createLayer = (part) => ({
    color: getColor(part),
    capsules: listCapsules(part),
    isOutlined: true,
  });
  const createHighlight = (...parts) => ({
    color: 'figureMuscle',
    capsules: parts.filter((part) => workedParts.includes(part)).flatMap(listCapsules),
  });

  // From the side, a far limb without a pose of its own is hidden behind the near one.
  const isFarLimbVisible = (limbName) => !isFront && poses.some((pose) => pose[limbName]);
  const farLeg = isFarLimbVisible('farLeg') ? [...far.thigh, ...far.shin] : [];
  const farArm = isFarLimbVisible('farArm') ? [...far.upperArm, ...far.forearm, ...far.hand] : [];
  const neck = createCapsule(skeleton.shoulder, skeleton.head, 2);
  const head = createCapsule(skeleton.head, skeleton.head, 5.2);
  const trunkLayers = [
    { color: 'figureBody', capsules: [neck, ...['chest', 'abdomen'].flatMap(listCapsules)] },
    createHighlight('chest', 'abdomen'),
  ];
  const legLayers = [
    { color: getColor('shin'), capsules: listCapsules('shin') },
    createLayer('thigh'),
    createHighlight('hip'),
  ];
  const isTrunkNearer = poses.some((pose) => pose.lean >= MIN_LEAN_OVER_LEGS);

  return [
    { color: 'figureFarSide', capsules: [...farLeg, ...farArm] },
    ...(isTrunkNearer ? [...legLayers, ...trunkLayers] : [...trunkLayers, ...legLayers]),
    { color: 'figureBody', capsules: [head], isOutlined: true },
    createLayer('upperArm'),
    createHighlight('shoulder'),
    createLayer('hand'),
    createLayer('forearm'),
  ];
}
