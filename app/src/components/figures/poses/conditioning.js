import { drawDisc, drawLine } from '../equipmentShapes.js';
import { BARBELL, DUMBBELL, SLED, drawBand, drawJumpRope, drawPlate } from '../loads.js';
import { drawBox, drawFrame, drawWall } from '../supports.js';
import {
  FRONT_RACK,
  FRONT_RACK_ARM,
  FRONT_STANDING,
  OVERHEAD_ARM,
  PLANTED_LEG,
  SQUAT,
  STANDING,
  TIPTOE_LEG,
  UPRIGHT_SQUAT,
  passThrough,
  swapLegs,
  varyPoses,
} from './basePoses.js';

/** Returns `pose` moved by `x` and `y`. Its leg must have an `at` target. */
function shiftPose(pose, x, y = 0) {
  const shiftPoint = (point) => [point[0] + x, point[1] + y];
  return { ...pose, hip: shiftPoint(pose.hip), leg: { ...pose.leg, at: shiftPoint(pose.leg.at) } };
}

/** The figure walks on the spot: `stride` has both feet down, and `swing` has the far one lifted. */
function createGait(stride, swing, ...equipment) {
  const poses = [stride, swing, swapLegs(stride), swapLegs(swing)].map(passThrough);
  return { poses, isLoop: true, stepMs: 320, tileIndex: 0, equipment };
}

const STRIDE = {
  ...STANDING,
  hip: [1, 42.2],
  torso: 2,
  leg: { at: [12, 3.1], foot: -10 },
  farLeg: { at: [-13, 5.6], foot: 26 },
};
const SWING = { ...STANDING, torso: 2, farLeg: { at: [-2, 9], foot: 25 } };
const BALANCING_ARM = { angles: [-22, -10], depth: [25] };
const MARCH = { ...STANDING, farArm: BALANCING_ARM, farLeg: { at: [18, 24], foot: 15 } };

const CROUCH = {
  ...STANDING,
  hip: [-10, 31],
  torso: 45,
  head: -20,
  arm: { angles: [-55, -45] },
  pauseMs: 60,
};
const TAKEOFF = passThrough({
  hip: [4, 47.6],
  torso: 4,
  leg: TIPTOE_LEG,
  arm: { angles: [120, 150] },
});
const AIRBORNE = { ...shiftPose(TAKEOFF, 0, 10), arm: { angles: [160, 170] }, pauseMs: 20 };
const LANDING = { ...CROUCH, torso: 36, arm: { angles: [55, 85] }, pauseMs: 200 };
const LEAP = [
  CROUCH,
  passThrough({ ...TAKEOFF, hip: [22, 42.5], torso: 35, arm: { angles: [130, 140] } }),
  passThrough({
    hip: [40, 50],
    torso: 22,
    leg: { at: [42, 24], foot: 15 },
    arm: { angles: [90, 110] },
  }),
  shiftPose(LANDING, 66),
  shiftPose(STANDING, 66),
];
// Two steps back to the start.
const WALK_BACK = [
  { ...STANDING, hip: [50, 40.4], leg: { at: [33, 3] }, farLeg: { at: [66, 3] } },
  { ...STANDING, hip: [34, 43.8], leg: { at: [33, 3] }, farLeg: { at: [32, 9], foot: 20 } },
  { ...STANDING, hip: [17, 40.4], leg: { at: [33, 3] }, farLeg: PLANTED_LEG },
].map(passThrough);

const HOP = [
  { hip: [1, 44.6], leg: { at: [0.8, 4.4], foot: 14 }, pauseMs: 20 },
  { hip: [2.5, 52.5], leg: { at: [2, 11.7], foot: 35 }, pauseMs: 20 },
];

const HANDS_DOWN = { at: [18, 2], swivel: 30 };
const SQUAT_THRUST = {
  hip: [-8, 22],
  torso: 72,
  leg: { at: [1.5, 5.4], foot: 25 },
  arm: HANDS_DOWN,
  pauseMs: 20,
};
const KICK_BACK = passThrough({
  hip: [-7, 33],
  torso: 95,
  leg: { at: [-24, 16], foot: 70 },
  arm: HANDS_DOWN,
});
const PLANK_LEG = { at: [-42, 7.9], foot: 75 };
const HIGH_PLANK = { hip: [-3.8, 22.7], torso: 69, leg: PLANK_LEG, arm: HANDS_DOWN, pauseMs: 20 };
const CHEST_DOWN = { ...HIGH_PLANK, hip: [-1, 7], torso: 89 };
const BURPEE = [
  STANDING,
  SQUAT_THRUST,
  KICK_BACK,
  HIGH_PLANK,
  CHEST_DOWN,
  HIGH_PLANK,
  KICK_BACK,
  SQUAT_THRUST,
];
const CLIMBER = {
  ...HIGH_PLANK,
  hip: [-6, 27],
  torso: 79,
  farLeg: PLANK_LEG,
  leg: { at: [-12, 11], foot: 80 },
};

const THRUSTER = [
  { ...UPRIGHT_SQUAT, arm: FRONT_RACK_ARM },
  passThrough({ ...FRONT_RACK, head: -10, arm: { offset: [6, 6, 8], swivel: 0 } }),
  { ...STANDING, head: 14, arm: OVERHEAD_ARM },
];

const BALL = drawDisc('load', 5.5, ['hand', 0, -3]);
const BALL_AT_CHEST = { offset: [11, 0] };

function createLoop(poses, stepMs, tileIndex, ...equipment) {
  return { poses, isLoop: true, stepMs, tileIndex, equipment };
}

/** The rope's far end is the pose's `prop`. */
const ROPE_TURN = [
  [HOP[0], [4, 92]],
  [HOP[0], [36, 74]],
  [{ hip: [2, 48], leg: { at: [1.5, 7.4], foot: 35 } }, [40, 26]],
  [HOP[1], [4, 1.5]],
  [{ hip: [2, 48], leg: { at: [1.5, 7.4], foot: 35 } }, [-32, 26]],
  [HOP[0], [-28, 74]],
].map(([pose, prop]) => passThrough({ ...pose, prop, arm: { angles: [-8, 60], depth: [10, 35] } }));

const ROWER_FOOT = { at: [36, 12], foot: -50 };
const ROWER_DRIVE = passThrough({
  hip: [-3.8, 19],
  torso: 18,
  leg: ROWER_FOOT,
  arm: { at: [31.5, 32] },
});

const SLED_DRAG = createGait(
  ...varyPoses(
    [
      { leg: { at: [22, 3.1], foot: -15 }, farLeg: { at: [0, 3] } },
      { leg: { at: [11, 3] }, farLeg: { at: [10, 9], foot: 15 } },
    ],
    { hip: [-2, 35], torso: -20, head: 14, arm: { angles: [58] }, prop: [54, 0] },
  ),
  SLED,
  drawBand('hand', ['prop', 0, 14]),
);

export const CONDITIONING_FIGURES = {
  'farmers-carry': createGait(STRIDE, SWING, DUMBBELL),
  'suitcase-carry': createGait(...varyPoses([STRIDE, SWING], { farArm: BALANCING_ARM }), DUMBBELL),
  'dumbbell-suitcase-march': {
    poses: [swapLegs(MARCH), { ...MARCH, farLeg: PLANTED_LEG }, MARCH],
    stepMs: 650,
    equipment: [DUMBBELL],
  },

  'jump-squat': createLoop([CROUCH, TAKEOFF, AIRBORNE, TAKEOFF], 320, 0),
  'box-jump': createLoop(
    [
      STANDING,
      CROUCH,
      { ...TAKEOFF, hip: [8, 47.3], torso: 12 },
      passThrough({
        hip: [14, 60],
        torso: 28,
        leg: { at: [17, 34], foot: 15 },
        arm: { angles: [80, 110] },
      }),
      shiftPose(LANDING, 32, 21),
      { ...shiftPose(STANDING, 32, 21), pauseMs: 500 },
      passThrough({
        ...STANDING,
        hip: [24, 58],
        torso: 14,
        leg: { at: [32, 24] },
        farLeg: { at: [13, 25], foot: 25 },
      }),
      { ...STANDING, hip: [14, 43], torso: 18, leg: { at: [32, 24] }, farLeg: { at: [6, 3] } },
      passThrough({
        ...STANDING,
        hip: [6, 43.6],
        torso: 6,
        leg: { at: [13, 25] },
        farLeg: { at: [4, 3] },
      }),
    ],
    340,
    4,
    drawBox(25, 47),
  ),
  'broad-jump': createLoop([STANDING, ...LEAP, ...WALK_BACK], 340, 2),
  'pogo-hop': { poses: varyPoses(HOP, { arm: { angles: [-10, 80] } }), stepMs: 230 },
  'jump-rope': createLoop(ROPE_TURN, 130, 2, drawJumpRope),
  burpee: createLoop(
    [...BURPEE, passThrough({ ...CROUCH, arm: { angles: [10, 25] } }), TAKEOFF, AIRBORNE],
    300,
    2,
  ),
  'burpee-broad-jump': createLoop([...BURPEE, ...LEAP, ...WALK_BACK], 300, 9),
  'mountain-climber': {
    poses: [swapLegs(CLIMBER), { ...KICK_BACK, leg: { at: [-31, 15], foot: 78 } }, CLIMBER],
    stepMs: 240,
  },

  'sled-push': createGait(
    ...varyPoses(
      [
        { leg: { at: [2, 5.6], foot: 26 }, farLeg: { at: [-29, 7.6], foot: 58 } },
        { leg: { at: [-14, 6.8], foot: 40 }, farLeg: { at: [-12, 14], foot: 55 } },
      ],
      { hip: [0, 35], torso: 62, head: -12, arm: { at: [50, 41] }, prop: [50, 0] },
    ),
    SLED,
  ),
  'sled-pull': { ...SLED_DRAG, poses: [...SLED_DRAG.poses].reverse(), tileIndex: 1 },
  thruster: { poses: THRUSTER, stepMs: 550, equipment: [BARBELL] },
  'dumbbell-thruster': { poses: THRUSTER, stepMs: 550, equipment: [DUMBBELL] },
  'jumping-jack': {
    isFront: true,
    poses: [
      { ...FRONT_STANDING, pauseMs: 20 },
      passThrough({ hip: [0, 48], leg: { at: [13, 8.2], swivel: 75 }, arm: { angles: [88, 98] } }),
      { hip: [0, 40], leg: { at: [20, 3], swivel: 75 }, arm: { angles: [160, 185] }, pauseMs: 20 },
    ],
    stepMs: 220,
  },
  'wall-ball': {
    poses: [
      { ...UPRIGHT_SQUAT, arm: BALL_AT_CHEST, prop: [12, 47] },
      passThrough({ ...STANDING, arm: BALL_AT_CHEST, prop: [14, 74] }),
      passThrough({
        ...TAKEOFF,
        head: -18,
        arm: { offset: [12.5, 27], swivel: 50 },
        prop: [21, 104],
      }),
      {
        ...STANDING,
        head: -22,
        arm: { offset: [14, 25], swivel: 50 },
        prop: [30, 122],
        pauseMs: 20,
      },
    ],
    stepMs: 380,
    tileIndex: 0,
    equipment: [drawWall(37, 130), drawDisc('load', 5.5, 'prop')],
  },
  'medicine-ball-slam': {
    poses: [
      { ...TAKEOFF, torso: -3, arm: { angles: [172, 185] }, pauseMs: 200 },
      passThrough({ ...STANDING, hip: [-6, 39], torso: 28, arm: { angles: [80] } }),
      { ...SQUAT, hip: [-12, 24], torso: 58, arm: { angles: [14] } },
    ],
    stepMs: 350,
    tileIndex: 1,
    equipment: [BALL],
  },
  'rowing-machine': {
    poses: [
      { hip: [17, 19], torso: 22, leg: ROWER_FOOT, arm: { at: [54.2, 31.5] } },
      ROWER_DRIVE,
      { hip: [-4, 19], torso: -22, leg: ROWER_FOOT, arm: { at: [-3, 34, 4], swivel: 25 } },
    ],
    stepMs: 550,
    tileIndex: 1,
    equipment: [
      drawFrame([-18, 0.4], [-18, 9], [50, 9], [62, 20], [66, 0.4]),
      drawLine('frame', 1.8, ['pelvis', -4, -6.8], ['pelvis', 4, -6.8]),
      drawFrame(['foot', -2, -4], ['foot', 9, -4]),
      drawPlate([64, 22], 9),
      drawLine('load', 0.45, [62, 31], 'hand'),
      drawDisc('load', 1.8, 'hand'),
    ],
  },
  'ski-machine': {
    poses: [
      { ...STANDING, torso: 6, arm: { angles: [110, 160] } },
      passThrough({ ...STANDING, hip: [-7, 41], torso: 36, arm: { angles: [35, 105] } }),
      { ...STANDING, hip: [-12, 36], torso: 58, arm: { angles: [-32, -20] } },
    ],
    stepMs: 450,
    tileIndex: 1,
    equipment: [
      drawFrame([36, 0.4], [36, 100], [29, 100]),
      drawPlate([36, 14], 8),
      drawLine('load', 0.45, [29, 100], 'hand'),
      drawDisc('load', 1.8, 'hand'),
    ],
  },
};
