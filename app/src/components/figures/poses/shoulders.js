import { drawLine } from '../equipmentShapes.js';
import {
  BARBELL,
  DUMBBELL,
  FLY_MACHINE,
  FRONT_BARBELL,
  FRONT_CABLE_BAR,
  FRONT_DUMBBELLS,
  HAMMER_DUMBBELL,
  RACKED_KETTLEBELL,
  drawBand,
  drawCable,
  drawCablePair,
  drawLever,
  drawPlate,
  drawStack,
} from '../loads.js';
import {
  BENCH_WITH_BACKREST,
  FRONT_SEAT,
  PRONE_INCLINE_BENCH,
  drawBench,
  drawChair,
  drawPad,
  drawSmithRail,
  drawWall,
} from '../supports.js';
import {
  CHEST_SUPPORTED,
  FORWARD_ARM,
  FRONT_FAR_HAND_ON_HIP,
  FRONT_SEATED,
  FRONT_STANDING,
  HAND_ON_HIP,
  HANGING_ARM,
  PRONE,
  SEATED,
  STAGGERED,
  STANDING,
  TIPTOE_LEG,
  holdPose,
  moveArm,
  passThrough,
  varyPoses,
} from './basePoses.js';

const BAR_AT_COLLARBONES = { offset: [6, 1, 6], swivel: 10 };
const BAR_AT_FOREHEAD = { offset: [6, 14, 7], swivel: 55 };
const BAR_LOCKED_OUT = { offset: [0.5, 29.5, 5], swivel: 90 };

/** The head moves back to let the bar pass. */
function createBarPress(pose, lean) {
  return [
    { ...pose, torso: lean, head: -10, arm: BAR_AT_COLLARBONES },
    passThrough({ ...pose, torso: lean, head: -12, arm: BAR_AT_FOREHEAD }),
    { ...pose, head: 14, arm: BAR_LOCKED_OUT },
  ];
}

const STANDING_PRESS = createBarPress(STANDING, -7);
const PUSH_PRESS = {
  poses: [
    STANDING_PRESS[0],
    { ...STANDING_PRESS[0], hip: [-2, 37], torso: 0, pauseMs: 20 },
    { ...STANDING_PRESS[1], hip: [2, 47.6], leg: TIPTOE_LEG },
    { ...STANDING_PRESS[2], pauseMs: 600 },
    STANDING_PRESS[1],
  ],
  isLoop: true,
  stepMs: 380,
  tileIndex: 3,
};
const UPRIGHT_SEAT = { ...SEATED, torso: -7 };
const PRESS_ARMS = [{ angles: [48, 176], depth: [25, 0] }, { angles: [170, 184] }];
const FRONT_PRESS = moveArm(FRONT_STANDING, ...PRESS_ARMS);
const FRONT_BANDS = [drawBand(['foot', 1, -2], 'hand'), drawBand(['farFoot', -1, -2], 'farHand')];

const RAISED_ARM = { angles: [88, 90], depth: [10, 25] };
const LATERAL_RAISE = moveArm(FRONT_STANDING, { angles: [12, 10] }, RAISED_ARM);
const FRONT_RAISE = moveArm(STANDING, { angles: [10, 16] }, FORWARD_ARM);
const UPRIGHT_ROW = moveArm(
  FRONT_STANDING,
  { offset: [-1, -29.4, 5], swivel: 180 },
  { offset: [-0.5, -8, 8], swivel: 195 },
);
const FACE_PULL = moveArm(
  { ...STAGGERED, torso: -4 },
  { angles: [102] },
  { angles: [95, 150], depth: [115, -20] },
);
const REVERSE_FLY_ARMS = [
  { angles: [80], depth: [98] },
  { angles: [88], depth: [0, 8] },
];

function createShrug(angle) {
  const pose = { ...FRONT_STANDING, arm: { angles: [angle] } };
  return {
    isFront: true,
    poses: [
      { ...pose, shrug: -1 },
      { ...pose, shrug: 4, pauseMs: 600 },
    ],
    stepMs: 600,
  };
}

/** The hips stay high while the shoulders travel from `top` to `bottom`. */
function createPike(leg, hand, top, bottom) {
  return { poses: varyPoses([top, bottom], { leg, arm: { at: hand, swivel: 25 } }), tileIndex: 0 };
}

export const SHOULDER_FIGURES = {
  'overhead-press': { poses: STANDING_PRESS, stepMs: 550, equipment: [BARBELL] },
  'seated-barbell-press': {
    poses: createBarPress(UPRIGHT_SEAT, -7),
    stepMs: 550,
    equipment: [BENCH_WITH_BACKREST, BARBELL],
  },
  'smith-machine-shoulder-press': {
    poses: moveArm(
      { ...SEATED, torso: -12 },
      { offset: [6, 4, 8], swivel: 15 },
      { offset: [6, 28.8, 5], swivel: 85 },
    ),
    equipment: [BENCH_WITH_BACKREST, drawSmithRail(0.8), BARBELL],
  },
  'push-press': { ...PUSH_PRESS, equipment: [BARBELL] },
  'dumbbell-push-press': { ...PUSH_PRESS, equipment: [DUMBBELL] },
  'one-arm-dumbbell-shoulder-press': {
    isFront: true,
    poses: varyPoses(FRONT_PRESS, { farArm: FRONT_FAR_HAND_ON_HIP }),
    equipment: [DUMBBELL],
  },
  'dumbbell-shoulder-press': {
    isFront: true,
    poses: FRONT_PRESS,
    tileIndex: 0,
    equipment: [FRONT_DUMBBELLS],
  },
  'band-overhead-press': {
    isFront: true,
    poses: FRONT_PRESS,
    tileIndex: 0,
    equipment: FRONT_BANDS,
  },
  'seated-dumbbell-press': {
    isFront: true,
    poses: moveArm(FRONT_SEATED, ...PRESS_ARMS),
    tileIndex: 0,
    equipment: [FRONT_SEAT, FRONT_DUMBBELLS],
  },
  'arnold-press': {
    isFront: true,
    poses: [
      { ...FRONT_SEATED, arm: { angles: [-4, 180], depth: [40, 0] } },
      passThrough({ ...FRONT_SEATED, arm: { angles: [80, 180], depth: [25, 0] } }),
      { ...FRONT_SEATED, arm: PRESS_ARMS[1] },
    ],
    stepMs: 650,
    tileIndex: 1,
    equipment: [FRONT_SEAT, FRONT_DUMBBELLS],
  },
  'machine-shoulder-press': {
    poses: moveArm(
      UPRIGHT_SEAT,
      { offset: [7, 3, 8], swivel: 15 },
      { offset: [5, 29, 5], swivel: 85 },
    ),
    equipment: [BENCH_WITH_BACKREST, drawStack(-32, 72), drawLever([-32, 66], 'hand')],
  },
  'kettlebell-overhead-press': {
    poses: moveArm(
      { ...STANDING, head: 10, farArm: HAND_ON_HIP },
      { offset: [8, 0.5] },
      { offset: [0.5, 29.9], swivel: 100 },
    ),
    equipment: [RACKED_KETTLEBELL],
  },
  'dumbbell-z-press': {
    poses: moveArm(
      { hip: [0, 5.3], head: 10, leg: { angles: [86] } },
      BAR_AT_COLLARBONES,
      BAR_LOCKED_OUT,
    ),
    equipment: [DUMBBELL],
  },
  'landmine-press': {
    poses: [
      { ...STAGGERED, farArm: HAND_ON_HIP, arm: { at: [11, 67] } },
      { ...STAGGERED, torso: 14, farArm: HAND_ON_HIP, arm: { at: [30, 84] } },
    ],
    equipment: [
      drawLine('load', 0.9, [90, 1.5], 'hand'),
      drawLine('load', 1.8, ['grip', 0.5, -10.5], ['grip', 10.5, -1.5]),
      drawPad([86, 1.4], [94, 1.4]),
    ],
  },
  'pike-push-up': createPike(
    { at: [0, 7.4], foot: 52 },
    [44, 2],
    { hip: [12.1, 46.5], torso: 144.4 },
    { hip: [30.5, 34.7], torso: 138 },
  ),
  'elevated-pike-push-up': {
    ...createPike(
      { at: [0, 29], foot: 75 },
      [42, 2],
      { hip: [31, 55.6], torso: 165 },
      { hip: [39, 41], torso: 158 },
    ),
    equipment: [drawChair(-14, 4)],
  },
  'incline-pike-push-up': {
    ...createPike(
      TIPTOE_LEG,
      [52, 23],
      { hip: [3.2, 47.7], torso: 117 },
      { hip: [28.5, 38.6], torso: 98 },
    ),
    equipment: [drawChair(71, 52)],
  },
  'wall-handstand-push-up': {
    poses: [
      {
        shoulder: [1, 31.9],
        torso: 186,
        leg: { angles: [-189], foot: 230 },
        arm: { at: [0, 2], swivel: 25 },
      },
      {
        shoulder: [6, 16.5],
        torso: 183,
        leg: { angles: [-184], foot: 230 },
        arm: { at: [0, 2], swivel: 25 },
      },
    ],
    equipment: [drawWall(14, 104)],
  },
  'wall-slide': {
    poses: moveArm(
      { ...STANDING, torso: 3 },
      { angles: [75, 180] },
      { angles: [140, 162], depth: [15] },
    ),
    equipment: [drawWall(21, 100)],
  },

  'lateral-raise': { isFront: true, poses: LATERAL_RAISE, equipment: [FRONT_DUMBBELLS] },
  'band-lateral-raise': { isFront: true, poses: LATERAL_RAISE, equipment: FRONT_BANDS },
  'cable-lateral-raise': {
    isFront: true,
    poses: moveArm(
      { ...FRONT_STANDING, farArm: { at: [-32, 58] } },
      { angles: [-8, -14] },
      RAISED_ARM,
    ),
    equipment: [drawCable([-26, 6])],
  },
  'machine-lateral-raise': {
    isFront: true,
    poses: moveArm(
      FRONT_SEATED,
      { angles: [12], depth: [0, 70] },
      { angles: [88], depth: [0, 70] },
    ),
    equipment: [
      FRONT_SEAT,
      drawLever([7, 53], ['elbow', 5, 2]),
      drawLever([-7, 53], ['farElbow', -5, 2]),
    ],
  },
  'wall-lateral-press': {
    isFront: true,
    poses: varyPoses([FRONT_STANDING, holdPose({ ...FRONT_STANDING, arm: { angles: [42, 20] } })], {
      farArm: { angles: [-8, -4] },
    }),
    equipment: [drawWall(27)],
  },
  'barbell-upright-row': { isFront: true, poses: UPRIGHT_ROW, equipment: [FRONT_BARBELL] },
  'dumbbell-upright-row': { isFront: true, poses: UPRIGHT_ROW, equipment: [FRONT_DUMBBELLS] },
  'cable-upright-row': { isFront: true, poses: UPRIGHT_ROW, equipment: [FRONT_CABLE_BAR] },
  'dumbbell-front-raise': { poses: FRONT_RAISE, equipment: [HAMMER_DUMBBELL] },
  'cable-front-raise': { poses: FRONT_RAISE, equipment: [drawCable([-20, 5])] },
  'plate-front-raise': {
    poses: moveArm(STANDING, { angles: [12, 22] }, { angles: [100, 108] }),
    equipment: [drawPlate(['hand', 1, -4], 6)],
  },

  'dumbbell-reverse-fly': {
    isFront: true,
    poses: moveArm(
      { hip: [0, 40], lean: 66, leg: { at: [7, 3, 12], swivel: 80 } },
      { angles: [4, -6] },
      { angles: [90, 78] },
    ),
    equipment: [FRONT_DUMBBELLS],
  },
  'machine-reverse-fly': {
    isFront: true,
    poses: moveArm(FRONT_SEATED, ...REVERSE_FLY_ARMS),
    equipment: [drawBench(-11, 11), drawLine('frontFrame', 3.4, [0, 34], [0, 45]), FLY_MACHINE],
  },
  'cable-reverse-fly': {
    isFront: true,
    poses: moveArm(FRONT_STANDING, ...REVERSE_FLY_ARMS),
    equipment: [drawCablePair(-44, 74)],
  },
  'band-pull-apart': {
    isFront: true,
    poses: moveArm(FRONT_STANDING, { angles: [55], depth: [78] }, { angles: [83] }),
    equipment: [drawBand('hand', 'farHand')],
  },
  'face-pull': { poses: FACE_PULL, equipment: [drawCable([46, 80])] },
  'band-face-pull': { poses: FACE_PULL, equipment: [drawWall(52), drawBand([51, 78], 'hand')] },
  'cable-external-rotation': {
    isFront: true,
    poses: moveArm(
      { ...FRONT_STANDING, farArm: FRONT_FAR_HAND_ON_HIP },
      { angles: [5, 90], depth: [0, 145] },
      { angles: [5, 90], depth: [0, 20] },
    ),
    equipment: [drawCable([-32, 54])],
  },
  'dumbbell-y-raise': {
    poses: moveArm(CHEST_SUPPORTED, HANGING_ARM, { angles: [124], depth: [25] }),
    equipment: [PRONE_INCLINE_BENCH, HAMMER_DUMBBELL],
  },
  'prone-y-raise': {
    poses: moveArm(
      { ...PRONE, head: -14 },
      { angles: [83], depth: [25] },
      { angles: [114], depth: [25] },
    ),
  },
  'prone-t-raise': {
    isFront: true,
    poses: moveArm(
      { hip: [0, 8], lean: 94, leg: { at: [5, 5, -40.8] } },
      { angles: [82] },
      { angles: [106] },
    ),
  },

  'dumbbell-shrug': { ...createShrug(10), equipment: [FRONT_DUMBBELLS] },
  'barbell-shrug': { ...createShrug(5), equipment: [FRONT_BARBELL] },
  'cable-shrug': { ...createShrug(3), equipment: [FRONT_CABLE_BAR] },
  'machine-shrug': {
    ...createShrug(12),
    equipment: [
      drawStack(32, 46),
      drawStack(-32, 46),
      drawLever([32, 40], 'hand'),
      drawLever([-32, 40], 'farHand'),
    ],
  },
  'kelso-shrug': {
    poses: [2.5, -2.5].map((protraction) => ({
      ...CHEST_SUPPORTED,
      protraction,
      arm: HANGING_ARM,
    })),
    stepMs: 700,
    equipment: [PRONE_INCLINE_BENCH, DUMBBELL],
  },
};
