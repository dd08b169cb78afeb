import { drawLine } from '../equipmentShapes.js';
import {
  BAND_UNDER_FOOT,
  BARBELL,
  CURL_BAR,
  DUMBBELL,
  HAMMER_DUMBBELL,
  drawBand,
  drawCable,
  drawCablePair,
  drawDumbbell,
  drawPlate,
  drawRoller,
  drawStack,
} from '../loads.js';
import {
  BENCH_WITH_BACKREST,
  FLAT_BENCH,
  PRONE_INCLINE_BENCH,
  drawBench,
  drawFrame,
  drawPad,
  drawPost,
  drawSeat,
  drawWall,
} from '../supports.js';
import {
  BRACED_ON_BENCH,
  CHEST_SUPPORTED,
  FRONT_STANDING,
  HAND_ON_HIP,
  HANGING_ARM,
  ON_BENCH,
  PLANTED_LEG,
  SEATED,
  STAGGERED,
  STANDING,
  SUPINE,
  moveArm,
  varyPoses,
} from './basePoses.js';

const CURL_ARMS = [{ angles: [2, 10] }, { angles: [10, 142] }];
const CURL = moveArm(STANDING, ...CURL_ARMS);
const BAR_CURL = moveArm(STANDING, { angles: [6, 20] }, CURL_ARMS[1]);
const LOW_CABLE = drawCable([30, 6]);
const ROPE = drawLine('load', 1.1, ['hand', -3.5, 0], ['hand', 4, 0]);

const AT_ARM_PAD = { ...SEATED, torso: 14 };
const ARM_PAD = [drawSeat(), drawPad([9.5, 41.5], [15, 37]), drawPost([13, 38])];
const PREACHER_CURL = moveArm(AT_ARM_PAD, { angles: [50, 62] }, { angles: [50, 168] });
const ELBOW_LEVER = [
  drawStack(42, 60),
  drawFrame([42, 40], 'elbow'),
  drawLine('load', 0.9, 'elbow', 'hand'),
  drawRoller('hand'),
];

const PUSHDOWN = moveArm(
  { ...STANDING, hip: [-2, 43.4], torso: 12 },
  { angles: [2, 112] },
  { angles: [4, 10] },
);
const HIGH_CABLE = drawCable([22, 92], 'hand', 36);
const OVERHEAD_ARMS = [{ angles: [178, 305] }, { angles: [180, 184] }];
const KICKBACK_ARMS = [{ angles: [-92, 0] }, { angles: [-96, -96] }];
const SKULL_CRUSHER_ARMS = [{ angles: [188] }, { angles: [196, 292] }];

const FOREARMS_ON_THIGHS = { ...SEATED, torso: 42, head: -10 };
const WRIST_CURL = {
  poses: moveArm(
    FOREARMS_ON_THIGHS,
    { angles: [-8, 88], wrist: -65 },
    { angles: [-8, 88], wrist: 55 },
  ),
  stepMs: 700,
};

export const ARM_FIGURES = {
  'dumbbell-curl': { poses: CURL, equipment: [DUMBBELL] },
  'zottman-curl': { poses: CURL, equipment: [DUMBBELL] },
  'dumbbell-reverse-curl': { poses: CURL, equipment: [DUMBBELL] },
  'hammer-curl': { poses: CURL, equipment: [HAMMER_DUMBBELL] },
  'barbell-curl': { poses: BAR_CURL, equipment: [drawPlate('hand', 7.5)] },
  'ez-bar-curl': { poses: BAR_CURL, equipment: [CURL_BAR] },
  'reverse-curl': { poses: BAR_CURL, equipment: [CURL_BAR] },
  'band-curl': { poses: CURL, equipment: [BAND_UNDER_FOOT] },
  'cable-curl': { poses: BAR_CURL, equipment: [LOW_CABLE] },
  'cable-reverse-curl': { poses: BAR_CURL, equipment: [LOW_CABLE] },
  'cable-hammer-curl': { poses: BAR_CURL, equipment: [LOW_CABLE, ROPE] },
  'one-arm-cable-curl': { poses: varyPoses(CURL, { farArm: HAND_ON_HIP }), equipment: [LOW_CABLE] },
  'self-resisted-curl': {
    poses: [
      { ...STANDING, arm: { angles: [4, 50] }, farArm: { offset: [10.5, -19, -6], swivel: 40 } },
      { ...STANDING, arm: { angles: [8, 130] }, farArm: { offset: [8.5, -5, -6], swivel: 40 } },
    ],
    stepMs: 1500,
  },
  'incline-dumbbell-curl': {
    poses: moveArm({ ...SEATED, torso: -32 }, HANGING_ARM, { angles: [2, 135] }),
    equipment: [BENCH_WITH_BACKREST, DUMBBELL],
  },
  'concentration-curl': {
    poses: moveArm(
      { ...SEATED, torso: 48, farArm: { at: [19, 29], swivel: 50 } },
      { angles: [-2, 2] },
      { angles: [-2, 130] },
    ),
    equipment: [drawBench(-14, 9), DUMBBELL],
  },
  'spider-curl': {
    poses: moveArm(CHEST_SUPPORTED, { angles: [4, 6] }, { angles: [8, 128] }),
    equipment: [PRONE_INCLINE_BENCH, DUMBBELL],
  },
  'preacher-curl': { poses: PREACHER_CURL, tileIndex: 0, equipment: [...ARM_PAD, CURL_BAR] },
  'dumbbell-preacher-curl': {
    poses: varyPoses(PREACHER_CURL, { farArm: { angles: [50, 70], depth: [0, -60] } }),
    tileIndex: 0,
    equipment: [...ARM_PAD, DUMBBELL],
  },
  'machine-preacher-curl': { poses: PREACHER_CURL, equipment: [...ARM_PAD, ...ELBOW_LEVER] },
  'machine-curl': {
    poses: moveArm({ ...SEATED, torso: -8 }, { angles: [36, 48] }, { angles: [36, 160] }),
    equipment: [
      BENCH_WITH_BACKREST,
      drawPad(['elbow', -4.5, 0], ['elbow', -4.5, 8]),
      ...ELBOW_LEVER,
    ],
  },
  'overhead-cable-curl': {
    isFront: true,
    poses: moveArm(FRONT_STANDING, { angles: [94, 102] }, { angles: [96, 212] }),
    equipment: [drawCablePair(50, 82)],
  },

  'triceps-pushdown': { poses: PUSHDOWN, tileIndex: 0, equipment: [HIGH_CABLE] },
  'reverse-grip-pushdown': { poses: PUSHDOWN, tileIndex: 0, equipment: [HIGH_CABLE] },
  'rope-pushdown': { poses: PUSHDOWN, tileIndex: 0, equipment: [HIGH_CABLE, ROPE] },
  'one-arm-pushdown': {
    poses: varyPoses(PUSHDOWN, { farArm: HAND_ON_HIP }),
    tileIndex: 0,
    equipment: [HIGH_CABLE],
  },
  'band-pushdown': {
    poses: PUSHDOWN,
    tileIndex: 0,
    equipment: [drawWall(27), drawBand([26, 88], 'hand')],
  },
  'dumbbell-skull-crusher': {
    poses: moveArm(SUPINE, ...SKULL_CRUSHER_ARMS),
    equipment: [HAMMER_DUMBBELL],
  },
  'barbell-skull-crusher': {
    poses: moveArm(ON_BENCH, ...SKULL_CRUSHER_ARMS),
    equipment: [FLAT_BENCH, CURL_BAR],
  },
  'jm-press': {
    poses: moveArm(ON_BENCH, { offset: [1, 29.9] }, { offset: [-2.5, 10] }),
    equipment: [FLAT_BENCH, BARBELL],
  },
  'overhead-triceps-extension': {
    poses: moveArm({ ...STANDING, head: 16 }, ...OVERHEAD_ARMS),
    tileIndex: 0,
    equipment: [drawDumbbell(['grip', -1, 1.5], ['grip', -4, -7.5])],
  },
  'one-arm-triceps-extension': {
    poses: moveArm({ ...STANDING, head: 16, farArm: HAND_ON_HIP }, ...OVERHEAD_ARMS),
    tileIndex: 0,
    equipment: [HAMMER_DUMBBELL],
  },
  'cable-overhead-triceps-extension': {
    poses: moveArm({ ...STAGGERED, torso: 32 }, { angles: [138, 262] }, { angles: [132, 134] }),
    equipment: [drawCable([-28, 82])],
  },
  'machine-triceps-extension': {
    poses: [PREACHER_CURL[1], PREACHER_CURL[0]],
    equipment: [...ARM_PAD, ...ELBOW_LEVER],
  },
  'dumbbell-kickback': {
    poses: moveArm(BRACED_ON_BENCH, ...KICKBACK_ARMS),
    equipment: [drawBench(22, 46), HAMMER_DUMBBELL],
  },
  'cable-triceps-kickback': {
    poses: moveArm({ ...BRACED_ON_BENCH, farArm: { at: [41, 42] } }, ...KICKBACK_ARMS),
    equipment: [drawCable([35, 26])],
  },
  'wall-triceps-extension': {
    poses: [9.5, 21].map((torso) => ({
      ankle: [0, 3],
      torso,
      leg: PLANTED_LEG,
      arm: { at: [39, 77] },
    })),
    equipment: [drawWall(42.5)],
  },

  'wrist-curl': { ...WRIST_CURL, equipment: [drawBench(-14, 9), DUMBBELL] },
  'barbell-wrist-curl': { ...WRIST_CURL, equipment: [drawBench(-14, 9), CURL_BAR] },
  'reverse-wrist-curl': { ...WRIST_CURL, equipment: [drawBench(-14, 9), CURL_BAR] },
};
