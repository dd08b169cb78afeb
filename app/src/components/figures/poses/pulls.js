import { drawDisc, drawLine } from '../equipmentShapes.js';
import {
  BARBELL,
  DUMBBELL,
  FLOOR_BARBELL,
  KETTLEBELL,
  drawBand,
  drawCable,
  drawDumbbell,
  drawHeldDumbbell,
  drawKettlebell,
  drawLever,
  drawRing,
  drawRoller,
  drawStack,
} from '../loads.js';
import {
  BENCH_WITH_BACKREST,
  CHEST_PAD,
  PRONE_INCLINE_BENCH,
  drawBench,
  drawChair,
  drawFixedRoller,
  drawFrame,
  drawPad,
  drawPost,
  drawPullUpBar,
  drawSeat,
  drawSmithRail,
  drawWall,
} from '../supports.js';
import {
  BRACED_ON_BENCH,
  CHEST_SUPPORTED,
  FRONT_SEATED,
  FRONT_STANDING,
  HANGING_ARM,
  PRONE_FROM_ABOVE,
  SEATED,
  STANDING,
  SUPINE,
  holdPose,
  moveArm,
  passThrough,
  varyPoses,
} from './basePoses.js';

const LONG_ARM = { offset: [-1, -29.9], swivel: 20 };
const ROWED_ARM = { onChest: [7, -13, 4], swivel: 20 };
const BENT_OVER = { ...STANDING, hip: [-13, 39.8], torso: 70 };
const BENT_ROW = moveArm(
  BENT_OVER,
  { ...LONG_ARM, offset: [-3.5, -29.7], swivel: 55 },
  { onChest: [7, -10.5, 6], swivel: 25 },
);
const ONE_ARM_ROW = moveArm(BRACED_ON_BENCH, LONG_ARM, ROWED_ARM);

const ON_LOW_BENCH = { hip: [0, 18], leg: { at: [37, 13], foot: -70 } };
const ROW_STATION = [
  drawBench(-12, 16, 11.4),
  drawFrame([43.5, 20], [37, 0.6]),
  drawCable([50, 28]),
];
const REACHING_ARM = { offset: [28.5, -9], swivel: 15 };
const CABLE_ROW = [
  { ...ON_LOW_BENCH, torso: 10, arm: REACHING_ARM },
  { ...ON_LOW_BENCH, torso: -6, arm: ROWED_ARM },
];

/** The straight body turns about the heels, from the first of `torsoAngles` to the second. */
function createBodyRow(hand, torsoAngles, foot = 0) {
  return torsoAngles.map((torso) => ({
    ankle: [0, 3],
    torso,
    leg: { at: [0, 3], foot },
    arm: { at: hand, swivel: 30 },
  }));
}

const DOOR_ROW = createBodyRow([8, 60], [-18.5, -3]);

const BAR = [0, 106];
const PULL_UP_BAR = drawPullUpBar(BAR);
const HANGING_LEG = { angles: [4, -8], foot: 40 };
const HANG = {
  shoulder: [-0.5, 76.5],
  head: -14,
  leg: HANGING_LEG,
  arm: { at: [...BAR, 5], swivel: 70 },
};
const CHIN_OVER_BAR = {
  shoulder: [-6.5, 103],
  torso: -12,
  head: 6,
  leg: { angles: [14, -4], foot: 40 },
  arm: { at: [...BAR, 7], swivel: 25 },
};
const PULL_UP = [HANG, CHIN_OVER_BAR];
const CHIN_UP = varyPoses([{ ...HANG, shoulder: [-0.5, 76.1] }, CHIN_OVER_BAR], {
  arm: { at: BAR },
});

function createFrontPullUp(gripX, hangY) {
  return {
    isFront: true,
    poses: [hangY, 102].map((y) => ({
      shoulder: [0, y],
      arm: { at: [gripX, 106, 4] },
      leg: { angles: [0, -2], depth: [0, -35] },
    })),
    equipment: [drawFrame([-32, 0.4], [-32, 106], [32, 106], [32, 0.4])],
  };
}

const PULLDOWN_STATION = [drawSeat(), drawFixedRoller([15, 31]), drawCable([5, 94], 'hand', 36)];

function createPulldown(gripWidth, swivel) {
  return [
    { ...SEATED, torso: -5, arm: { offset: [5, 29 - gripWidth / 6, gripWidth], swivel } },
    { ...SEATED, torso: -16, arm: { offset: [8.5, -1, gripWidth], swivel } },
  ];
}

const WIDE_PULL_ARMS = [{ onChest: [11, 27.5, 3] }, { onChest: [11, -1, 7] }];
const FRONT_PULLDOWN = moveArm(FRONT_SEATED, ...WIDE_PULL_ARMS);
const FRONT_STATION = [
  drawBench(-11, 11),
  drawLine('frontFrame', 2.2, [-14, 31], [14, 31]),
  drawFrame([-32, 0.4], [-32, 94], [32, 94], [32, 0.4]),
];

const PULLOVER = moveArm(SUPINE, { angles: [174, 184] }, { angles: [246, 266] });

function createPronePull(poses, ...equipment) {
  return { isFront: true, isFromAbove: true, poses, equipment };
}

function createHangingRaise(top) {
  return { poses: [HANG, { ...HANG, ...top }], equipment: [PULL_UP_BAR] };
}

export const PULL_FIGURES = {
  'barbell-row': { poses: BENT_ROW, tileIndex: 0, equipment: [BARBELL] },
  'bent-over-dumbbell-row': { poses: BENT_ROW, equipment: [DUMBBELL] },
  'smith-machine-row': {
    poses: moveArm(BENT_OVER, { at: [5, 19], swivel: 55 }, { at: [5, 38, 6], swivel: 25 }),
    equipment: [drawSmithRail(5), BARBELL],
  },
  'underhand-barbell-row': {
    poses: moveArm({ ...BENT_OVER, hip: [-10, 41], torso: 48 }, LONG_ARM, {
      onChest: [7, -17],
      swivel: 10,
    }),
    tileIndex: 0,
    equipment: [BARBELL],
  },
  'seal-row': {
    poses: moveArm({ hip: [0, 42], torso: 90, leg: { angles: [-87], foot: 150 } }, LONG_ARM, {
      onChest: [11, -8, 6],
      swivel: 25,
    }),
    tileIndex: 0,
    equipment: [drawBench(-42, 44, 35), BARBELL],
  },
  'renegade-row': {
    poses: moveArm(
      { ankle: [0, 7.9], torso: 67.5, leg: { at: [0, 7.9], foot: 75 }, farArm: { at: [60, 3.6] } },
      { at: [60, 3.6], swivel: 20 },
      ROWED_ARM,
    ),
    equipment: [drawHeldDumbbell('farGrip', 'rearLoad'), DUMBBELL],
  },
  'pendlay-row': {
    poses: moveArm(
      { ...STANDING, hip: [-16, 38.2], torso: 85 },
      { at: [5, 10.8], swivel: 55 },
      { at: [2, 32.5, 7], swivel: 30 },
    ),
    stepMs: 700,
    tileIndex: 0,
    equipment: [FLOOR_BARBELL],
  },
  't-bar-row': {
    poses: moveArm(
      { ...BENT_OVER, hip: [-12, 37], torso: 55 },
      { at: [11, 21.6], swivel: 15 },
      { at: [3.5, 38], swivel: 15 },
    ),
    equipment: [
      drawLine('rearLoad', 0.9, [-52, 1.5], ['grip', 12, 1]),
      drawLine('load', 2, ['grip', 11.5, -7], ['grip', 6, 6]),
      drawPad([-56, 1.4], [-48, 1.4]),
    ],
  },
  'one-arm-dumbbell-row': { poses: ONE_ARM_ROW, equipment: [drawBench(22, 46), DUMBBELL] },
  'paused-dumbbell-row': {
    poses: [ONE_ARM_ROW[0], holdPose(ONE_ARM_ROW[1])],
    equipment: [drawBench(22, 46), DUMBBELL],
  },
  'kettlebell-row': {
    poses: moveArm(
      {
        ...BRACED_ON_BENCH,
        hip: [-14, 34],
        torso: 62,
        leg: { at: [-36, 3] },
        farArm: { at: [6, 27] },
      },
      LONG_ARM,
      ROWED_ARM,
    ),
    equipment: [drawKettlebell('grip', 0, -7)],
  },
  'chest-supported-dumbbell-row': {
    poses: moveArm(CHEST_SUPPORTED, LONG_ARM, ROWED_ARM),
    equipment: [PRONE_INCLINE_BENCH, DUMBBELL],
  },
  'seated-cable-row': { poses: CABLE_ROW, equipment: ROW_STATION },
  'one-arm-cable-row': {
    poses: varyPoses(CABLE_ROW, { farArm: { at: [17, 27] } }),
    equipment: ROW_STATION,
  },
  'wide-grip-cable-row': {
    poses: [
      { ...CABLE_ROW[0], arm: { offset: [27.5, -7, 9], swivel: 55 } },
      { ...CABLE_ROW[1], arm: { onChest: [7, -7, 11], swivel: 55 } },
    ],
    equipment: ROW_STATION,
  },
  'machine-row': {
    poses: moveArm({ ...SEATED, torso: 8 }, REACHING_ARM, ROWED_ARM),
    equipment: [
      drawSeat(),
      CHEST_PAD,
      drawStack(46, 60),
      drawFrame([46, 3], [26, 3]),
      drawLever([26, 3], 'hand'),
    ],
  },
  'band-row': {
    poses: varyPoses(CABLE_ROW, { hip: [0, 5.3], leg: { at: [40, 3], foot: -75 } }),
    equipment: [drawBand(['foot', 3, -3], 'hand')],
  },
  'inverted-row': {
    poses: createBodyRow([-51, 41], [-80, -60], -60),
    equipment: [drawPost([-51, 60]), drawRoller('hand')],
  },
  'ring-row': {
    poses: createBodyRow([-42, 47], [-70.6, -51], -50),
    equipment: [drawRing([-34, 90])],
  },
  'door-frame-row': { poses: DOOR_ROW, tileIndex: 0, equipment: [drawWall(10)] },
  'one-arm-door-frame-row': {
    poses: varyPoses(DOOR_ROW, { farArm: HANGING_ARM }),
    tileIndex: 0,
    equipment: [drawWall(10)],
  },
  'paused-one-arm-door-frame-row': {
    poses: varyPoses(createBodyRow([-3, 58], [-29.5, -13], -10), {
      farArm: HANGING_ARM,
      pauseMs: 1000,
    }),
    tileIndex: 0,
    equipment: [drawWall(-1)],
  },
  'prone-row': createPronePull(
    moveArm(PRONE_FROM_ABOVE, { onChest: [3, 29.7] }, { onChest: [8, 0, 2] }),
  ),

  'pull-up': createFrontPullUp(14, 76.8),
  'wide-grip-pull-up': createFrontPullUp(22, 79.6),
  'chin-up': { poses: CHIN_UP, equipment: [PULL_UP_BAR] },
  'neutral-grip-pull-up': {
    poses: CHIN_UP,
    equipment: [PULL_UP_BAR, drawLine('frontFrame', 1.2, [-5, 106], [7, 106])],
  },
  'chest-to-bar-pull-up': {
    poses: [HANG, { ...CHIN_OVER_BAR, shoulder: [-8, 108], torso: -24 }],
    equipment: [PULL_UP_BAR],
  },
  'band-assisted-pull-up': {
    poses: PULL_UP,
    equipment: [PULL_UP_BAR, drawBand(BAR, ['foot', 2.5, -2.5])],
  },
  'negative-pull-up': {
    poses: [CHIN_OVER_BAR, HANG],
    stepMs: 2000,
    tileIndex: 0,
    equipment: [PULL_UP_BAR, drawChair(32, 14)],
  },
  'foot-assisted-pull-up': {
    poses: varyPoses(
      [
        { ...HANG, shoulder: [-0.5, 62.5] },
        { shoulder: [-6.5, 89], torso: -8 },
      ],
      { arm: { at: [0, 92, 5], swivel: 30 }, leg: { at: [4, 24.2] } },
    ),
    equipment: [drawPullUpBar([0, 92]), drawChair(20, 1)],
  },
  'muscle-up': {
    poses: [
      HANG,
      passThrough({
        ...CHIN_OVER_BAR,
        shoulder: [-11, 106],
        torso: -22,
        leg: { angles: [40, 30], foot: 10 },
      }),
      passThrough({
        shoulder: [6, 118],
        torso: 42,
        leg: { angles: [22, 16], foot: 20 },
        arm: { at: [...BAR, 5], swivel: 20 },
      }),
      {
        shoulder: [1, 135.4],
        torso: 16,
        leg: { angles: [12, 8], foot: 30 },
        arm: { at: [...BAR, 5], swivel: 20 },
      },
    ],
    stepMs: 520,
    tileIndex: 2,
    equipment: [PULL_UP_BAR],
  },
  'dead-hang': {
    poses: [{ ...HANG, shoulder: [-0.5, 74], shrug: 2.5 }, holdPose(HANG)],
    equipment: [PULL_UP_BAR],
  },
  'hanging-knee-raise': createHangingRaise({
    torso: -24,
    curl: 18,
    leg: { angles: [122, 10], foot: 20 },
  }),
  'hanging-leg-raise': createHangingRaise({
    torso: -20,
    curl: 16,
    leg: { angles: [96], foot: -55 },
  }),
  'toes-to-bar': createHangingRaise({
    shoulder: [-13, 79.5],
    torso: -92,
    curl: 32,
    head: 15,
    leg: { angles: [186, 196], foot: -170 },
  }),

  'lat-pulldown': {
    isFront: true,
    poses: FRONT_PULLDOWN,
    equipment: [
      ...FRONT_STATION,
      drawLine('rearLoad', 0.45, [0, 94], 'grips'),
      drawDisc('load', 2.2, [0, 94]),
      drawLine('load', 0.9, ['grip', 6, -2], 'grip', 'farGrip', ['farGrip', -6, -2]),
    ],
  },
  'machine-pulldown': {
    poses: createPulldown(8, 40),
    equipment: [
      drawSeat(),
      drawFixedRoller([15, 31]),
      drawStack(40, 80),
      drawLever([40, 64], 'hand'),
    ],
    tileIndex: 0,
  },
  'close-grip-lat-pulldown': {
    poses: createPulldown(-4, 10),
    tileIndex: 0,
    equipment: PULLDOWN_STATION,
  },
  'underhand-lat-pulldown': { poses: createPulldown(0, 0), equipment: PULLDOWN_STATION },
  'one-arm-lat-pulldown': {
    poses: varyPoses(createPulldown(2, 10), { farArm: { at: [15, 35] } }),
    tileIndex: 0,
    equipment: PULLDOWN_STATION,
  },
  'band-pulldown': {
    poses: varyPoses(createPulldown(6, 20), { hip: [0, 5.3], leg: { at: [32, 3] } }),
    equipment: [drawFrame([42, 0.4], [42, 80], [8, 80]), drawBand([8, 80], 'hand')],
  },
  'towel-pulldown': {
    isFront: true,
    poses: moveArm(FRONT_STANDING, ...WIDE_PULL_ARMS),
    equipment: [drawLine('load', 1.2, 'hand', 'farHand')],
  },
  'prone-towel-pulldown': createPronePull(
    moveArm(PRONE_FROM_ABOVE, ...WIDE_PULL_ARMS),
    drawLine('rearLoad', 1.2, 'hand', 'farHand'),
  ),
  'sliding-floor-pulldown': createPronePull(
    [0, 25].map((x) => ({
      ...PRONE_FROM_ABOVE,
      hip: [x, 30],
      arm: { onChest: [8, 28.5 - x], swivel: 25 },
    })),
    drawLine('rearLoad', 11.5, ['hip', 0, 2], ['hip', 0, 8]),
  ),
  'straight-arm-pulldown': {
    poses: moveArm(
      { ...STANDING, hip: [-7, 42], torso: 26 },
      { angles: [118, 124] },
      { angles: [-2, 4] },
    ),
    tileIndex: 0,
    equipment: [drawCable([44, 94])],
  },
  'dumbbell-pullover': {
    poses: PULLOVER,
    equipment: [drawDumbbell(['hand', 0, -1], ['hand', 8, -1])],
  },
  'kettlebell-pullover': { poses: PULLOVER, equipment: [KETTLEBELL] },
  'machine-pullover': {
    poses: moveArm({ ...SEATED, torso: -10 }, { angles: [165, 235] }, { angles: [12, 82] }),
    equipment: [
      BENCH_WITH_BACKREST,
      drawStack(-30, 76),
      drawLever('shoulder', ['elbow', -4.5, 1]),
      drawBand(['elbow', -4.5, 1], 'hand'),
    ],
  },
};
