import { drawLine } from '../equipmentShapes.js';
import { BAND_UNDER_FOOT, BARBELL_ON_BACK, DUMBBELL, GOBLET_KETTLEBELL } from '../loads.js';
import { drawBench, drawChair, drawSmithRail, drawWall } from '../supports.js';
import {
  BACK_RACK_ARM,
  FORWARD_ARM,
  GOBLET_ARM,
  HAND_ON_HIP,
  HANGING_ARM,
  SQUAT,
  STANDING,
  passThrough,
  swapLegs,
  varyPoses,
} from './basePoses.js';

const REAR_LEG = { at: [-37, 7.9], foot: 65 };
const LUNGE = { ...STANDING, hip: [-16, 25.5], torso: 7, farLeg: REAR_LEG };
const SPLIT_SQUAT = [{ ...LUNGE, hip: [-15.5, 39.5] }, LUNGE];

const BARBELL_SPLIT_SQUAT = varyPoses(SPLIT_SQUAT, { arm: BACK_RACK_ARM });
const REVERSE_LUNGE = [
  STANDING,
  passThrough({ ...STANDING, hip: [-6, 41], torso: 9, farLeg: { at: [-22, 11], foot: 45 } }),
  LUNGE,
];

const BEFORE_STEP = { ...STANDING, hip: [-40.9, 43.9], leg: { at: [-42.4, 3] } };
const FORWARD_LUNGE = [
  BEFORE_STEP,
  passThrough({
    ...STANDING,
    hip: [-34, 42.8],
    torso: 3,
    leg: { at: [-21, 12] },
    farLeg: BEFORE_STEP.leg,
  }),
  passThrough({ ...LUNGE, hip: [-21, 37], farLeg: { at: [-40, 6.4], foot: 35 } }),
  LUNGE,
];
// The figure stays in the middle of the scene, as on a treadmill, and leads with each leg in turn.
const MID_STRIDE = passThrough({
  ...STANDING,
  hip: [-16, 43.6],
  torso: 4,
  leg: { at: [-18, 3] },
  farLeg: { at: [-19, 13], foot: 25 },
});
const LUNGE_STEP = [
  passThrough(SPLIT_SQUAT[0]),
  LUNGE,
  passThrough({
    ...LUNGE,
    hip: [-16, 37],
    torso: 10,
    leg: { at: [-8, 3] },
    farLeg: { ...REAR_LEG, at: [-42, 7.9] },
  }),
  MID_STRIDE,
];
const WALKING_LUNGE = {
  poses: [...LUNGE_STEP, ...LUNGE_STEP.map(swapLegs)],
  isLoop: true,
  stepMs: 450,
  tileIndex: 1,
};

const RAISED_REAR_LEG = { at: [-39, 24.5], foot: 150 };
const RAISED_SPLIT_SQUAT = varyPoses(
  [
    { ...STANDING, hip: [-10, 42], torso: 10 },
    { ...STANDING, hip: [-15.5, 24.5], torso: 20 },
  ],
  { farLeg: RAISED_REAR_LEG },
);

const STEP_UP = {
  poses: varyPoses(
    [
      { hip: [-16, 43.5], torso: 16, farLeg: { at: [-20, 3] } },
      passThrough({ hip: [-6, 57], torso: 16, farLeg: { at: [-17, 25], foot: 35 } }),
      { hip: [1.5, 65.1], farLeg: { at: [-1, 24.4] } },
    ],
    { leg: { at: [0, 24.2] }, arm: HANGING_ARM },
  ),
  stepMs: 600,
  tileIndex: 0,
};

function createReverseLunge(arm, ...equipment) {
  return { poses: varyPoses(REVERSE_LUNGE, { arm }), stepMs: 600, equipment };
}

export const LUNGE_FIGURES = {
  'reverse-lunge': createReverseLunge(HAND_ON_HIP),
  'dumbbell-reverse-lunge': createReverseLunge(HANGING_ARM, DUMBBELL),
  'barbell-reverse-lunge': createReverseLunge(BACK_RACK_ARM, BARBELL_ON_BACK),
  'kettlebell-reverse-lunge': createReverseLunge(GOBLET_ARM, GOBLET_KETTLEBELL),
  'forward-lunge': { poses: varyPoses(FORWARD_LUNGE, { arm: HAND_ON_HIP }), stepMs: 450 },
  'dumbbell-forward-lunge': { poses: FORWARD_LUNGE, stepMs: 450, equipment: [DUMBBELL] },
  'walking-lunge': { ...WALKING_LUNGE, equipment: [DUMBBELL] },
  'sandbag-lunge': {
    ...WALKING_LUNGE,
    poses: varyPoses(WALKING_LUNGE.poses, { arm: { angles: [60, 228], depth: [35, 0] } }),
    equipment: [drawLine('rearLoad', 5.5, ['shoulder', -7.5, 0], ['shoulder', -6, 4])],
  },
  'dumbbell-split-squat': { poses: SPLIT_SQUAT, equipment: [DUMBBELL] },
  'barbell-split-squat': { poses: BARBELL_SPLIT_SQUAT, equipment: [BARBELL_ON_BACK] },
  'smith-machine-split-squat': {
    poses: BARBELL_SPLIT_SQUAT,
    equipment: [drawSmithRail(-16.5), BARBELL_ON_BACK],
  },
  'jump-lunge': {
    poses: varyPoses(
      [
        { ...LUNGE, pauseMs: 60 },
        passThrough({ hip: [-16, 56], leg: { at: [-18, 17], foot: 40 } }),
        { ...swapLegs(LUNGE), pauseMs: 60 },
      ],
      { arm: HAND_ON_HIP },
    ),
    stepMs: 380,
  },
  'band-split-squat': {
    poses: varyPoses(SPLIT_SQUAT, { arm: { angles: [10] } }),
    equipment: [BAND_UNDER_FOOT],
  },
  'supported-split-squat': {
    poses: varyPoses(SPLIT_SQUAT, { arm: { at: [11, 56] }, farArm: HANGING_ARM }),
    equipment: [drawWall(14.5, 84)],
  },
  'bulgarian-split-squat': {
    poses: RAISED_SPLIT_SQUAT,
    equipment: [drawBench(-58, -39), DUMBBELL],
  },
  'chair-split-squat': {
    poses: varyPoses(RAISED_SPLIT_SQUAT, { arm: HAND_ON_HIP }),
    equipment: [drawChair(-57, -39)],
  },
  'skater-squat': {
    poses: [
      { ...STANDING, farLeg: { angles: [0, -80] } },
      {
        ...SQUAT,
        hip: [-10, 25],
        torso: 45,
        arm: FORWARD_ARM,
        farLeg: { angles: [-4, -112], foot: 150 },
      },
    ],
    equipment: [drawLine('frame', 0.8, [-17, 0.6], [-7, 0.6])],
  },
  'bodyweight-step-up': { ...STEP_UP, equipment: [drawBench(-6, 16)] },
  'dumbbell-step-up': { ...STEP_UP, equipment: [drawBench(-6, 16), DUMBBELL] },
  'cossack-squat': {
    isFront: true,
    poses: varyPoses(
      [{ hip: [-15, 19], lean: 30 }, { hip: [0, 37] }, { hip: [15, 19], lean: 30 }],
      {
        leg: { at: [26, 3, 4], swivel: 55 },
        arm: { offset: [-7.5, -7, 12], swivel: 180 },
      },
    ),
  },
  'lateral-lunge': {
    isFront: true,
    poses: varyPoses(
      [
        { hip: [-18, 43.9], leg: { at: [-12, 3], swivel: 60 } },
        passThrough({ hip: [-7, 41.6], leg: { at: [12, 8], swivel: 60 } }),
        { hip: [13, 25], lean: 30, leg: { at: [22, 3, 9], swivel: 65 } },
      ],
      { farLeg: { at: [-24, 3], swivel: 90 }, arm: { offset: [-7.5, -7, 12], swivel: 180 } },
    ),
    stepMs: 600,
  },
};
