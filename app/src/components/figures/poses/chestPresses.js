import { drawDisc, drawLine } from '../equipmentShapes.js';
import {
  BARBELL,
  DUMBBELL,
  FLY_MACHINE,
  RACKED_KETTLEBELL,
  drawBand,
  drawCable,
  drawCablePair,
  drawHeldDumbbell,
  drawLever,
  drawRing,
  drawStack,
} from '../loads.js';
import {
  BENCH_WITH_BACKREST,
  DECLINE_BENCH,
  FLAT_BENCH,
  FRONT_SEAT,
  drawBench,
  drawChair,
  drawFrame,
  drawPost,
  drawSeat,
  drawSmithRail,
  drawWall,
} from '../supports.js';
import {
  FLOOR_ARM,
  FRONT_SEATED,
  FRONT_STANDING,
  ON_BENCH,
  ON_DECLINE,
  SEATED,
  STAGGERED,
  SUPINE,
  SUPINE_FROM_HEAD,
  holdPose,
  moveArm,
  varyPoses,
} from './basePoses.js';

const LOCKED_ARM = { offset: [0.5, 28.8, 8], swivel: 85 };
const BAR_ON_CHEST = { offset: [6, 7.3, 10], swivel: 40 };
const BENCH_PRESS = moveArm(ON_BENCH, LOCKED_ARM, BAR_ON_CHEST);
const ON_INCLINE = { ...SEATED, torso: -58 };
const INCLINE_PRESS = moveArm(ON_INCLINE, LOCKED_ARM, { offset: [5, 6, 10], swivel: 35 });
const DECLINE_PRESS = moveArm(ON_DECLINE, LOCKED_ARM, { offset: [5, 9, 10], swivel: 40 });
const FLOOR_PRESS = moveArm(SUPINE, LOCKED_ARM, { offset: [10, 12.2, 10], swivel: 24 });

/** A Smith machine's bar moves straight up, at `x` from the shoulder. */
function createRailPress(pose, x) {
  return moveArm(
    pose,
    { ...LOCKED_ARM, offset: [x, 28.4, 8] },
    { ...BAR_ON_CHEST, offset: [x, 7, 10] },
  );
}

function createPress(poses, ...equipment) {
  return { poses, tileIndex: 0, equipment };
}

/** The handles travel from `start` to `end`, both relative to the shoulder. */
function createMachinePress({ torso, start, end, pivot }) {
  return {
    poses: moveArm(
      { ...SEATED, torso },
      { offset: [...start, 8], swivel: 40 },
      { offset: [...end, 3], swivel: 40 },
    ),
    equipment: [
      BENCH_WITH_BACKREST,
      drawStack(-34, pivot[1]),
      drawFrame([-34, pivot[1]], pivot),
      drawLever(pivot, 'hand'),
    ],
  };
}

/** The straight body turns about `ankle`, from the first of `torsoAngles` to the second. */
function createPushUp({ ankle = [0, 7.9], foot = 75, hand, torsoAngles, swivel = 35 }) {
  return torsoAngles.map((torso) => ({
    ankle,
    torso,
    leg: { at: ankle, foot },
    arm: { at: hand, swivel },
  }));
}

function createDip(topTorso, bottomTorso) {
  return varyPoses(
    [
      { shoulder: [2, 85.8], torso: topTorso },
      { shoulder: [11, 70], torso: bottomTorso },
    ],
    { arm: { at: [0, 56], swivel: 12 }, leg: { angles: [4, -55], foot: 85 } },
  );
}

const DIP_BARS = drawBench(-18, 20, 53);
const OPEN_ARM = { angles: [80, 88], depth: [-5, 25] };
const CLOSED_ARM = { angles: [62, 92], depth: [70, 140] };
const STANDING_FLY = moveArm(FRONT_STANDING, OPEN_ARM, CLOSED_ARM);

/** Seen from the feet. */
function createLyingFly(pose, openArm, ...supports) {
  return {
    isFront: true,
    poses: moveArm(pose, { angles: [176, 196] }, openArm),
    equipment: [...supports, drawHeldDumbbell('hand'), drawHeldDumbbell('farHand')],
  };
}

export const CHEST_PRESS_FIGURES = {
  'bench-press': createPress(BENCH_PRESS, FLAT_BENCH, BARBELL),
  'paused-bench-press': createPress(
    [BENCH_PRESS[0], holdPose(BENCH_PRESS[1])],
    FLAT_BENCH,
    BARBELL,
  ),
  'dumbbell-bench-press': createPress(BENCH_PRESS, FLAT_BENCH, DUMBBELL),
  'close-grip-bench-press': createPress(
    moveArm(ON_BENCH, { offset: [1, 29.9], swivel: 15 }, { offset: [10, 7, 2], swivel: 15 }),
    FLAT_BENCH,
    BARBELL,
  ),
  'smith-machine-bench-press': createPress(
    createRailPress(ON_BENCH, 5),
    FLAT_BENCH,
    drawSmithRail(-20),
    BARBELL,
  ),
  'incline-bench-press': createPress(INCLINE_PRESS, BENCH_WITH_BACKREST, BARBELL),
  'incline-dumbbell-press': createPress(INCLINE_PRESS, BENCH_WITH_BACKREST, DUMBBELL),
  'cable-chest-press': createPress(BENCH_PRESS, FLAT_BENCH, drawCable([-24, 5], 'hand', -50)),
  'incline-cable-press': createPress(
    INCLINE_PRESS,
    BENCH_WITH_BACKREST,
    drawCable([-28, 5], 'hand', -44),
  ),
  'smith-machine-incline-press': createPress(
    createRailPress(ON_INCLINE, 4),
    BENCH_WITH_BACKREST,
    drawSmithRail(-17.2),
    BARBELL,
  ),
  'decline-bench-press': createPress(DECLINE_PRESS, DECLINE_BENCH, BARBELL),
  'decline-dumbbell-press': createPress(DECLINE_PRESS, DECLINE_BENCH, DUMBBELL),
  'neutral-grip-floor-press': createPress(FLOOR_PRESS, DUMBBELL),
  'barbell-floor-press': createPress(FLOOR_PRESS, BARBELL),
  'paused-floor-press': createPress(
    [FLOOR_PRESS[0], holdPose({ ...SUPINE, arm: { offset: [9.5, 14, 10], swivel: 30 } })],
    DUMBBELL,
  ),
  'kettlebell-floor-press': createPress(
    varyPoses(FLOOR_PRESS, { farArm: FLOOR_ARM }),
    RACKED_KETTLEBELL,
  ),
  'machine-chest-press': createMachinePress({
    torso: -8,
    start: [9, -5],
    end: [29.4, -3],
    pivot: [12, 84],
  }),
  'machine-incline-press': createMachinePress({
    torso: -28,
    start: [9, -1],
    end: [25, 15.5],
    pivot: [-22, 82],
  }),
  'machine-decline-press': createMachinePress({
    torso: -10,
    start: [9, -7],
    end: [27, -12],
    pivot: [25, 82],
  }),
  'band-chest-press': {
    poses: moveArm(
      STAGGERED,
      { offset: [9, -6, 6], swivel: 35 },
      { offset: [29.6, -3], swivel: 35 },
    ),
    equipment: [drawBand(['shoulder', -5.5, -5], 'hand')],
  },

  'push-up': createPress(createPushUp({ hand: [56.5, 2], torsoAngles: [69.1, 88] })),
  'diamond-push-up': createPress(
    createPushUp({ hand: [55, 2], torsoAngles: [69.4, 86], swivel: 10 }),
  ),
  'decline-push-up': createPress(
    createPushUp({ ankle: [0, 29], foot: 90, hand: [57, 2], torsoAngles: [88.7, 104] }),
    drawChair(-14, 4),
  ),
  'incline-push-up': createPress(
    createPushUp({ ankle: [0, 7.2], foot: 48, hand: [54, 23], torsoAngles: [46.7, 66] }),
    drawChair(78, 54),
  ),
  'wall-push-up': createPress(
    createPushUp({ ankle: [0, 3], foot: 0, hand: [42, 61], torsoAngles: [11.4, 27] }),
    drawWall(45.5),
  ),
  'knee-push-up': createPress(
    [52.4, 81].map((torso) => ({
      knee: [0, 3.6],
      torso,
      leg: { angles: [-torso, -108], foot: 160 },
      arm: { at: [38, 2], swivel: 35 },
    })),
  ),
  'archer-push-up': {
    isFront: true,
    poses: varyPoses(
      [
        { hip: [-11, 9], lean: 86 },
        { hip: [0, 19], lean: 73 },
        { hip: [11, 9], lean: 86 },
      ],
      { arm: { at: [26, 2], swivel: 215 }, leg: { at: [6, 4, -38], swivel: 90 } },
    ),
  },

  'chest-dip': { poses: createDip(18, 42), equipment: [DIP_BARS] },
  'triceps-dip': { poses: createDip(5, 20), equipment: [DIP_BARS] },
  'ring-dip': { poses: createDip(8, 28), equipment: [drawRing([0, 116])] },
  'chair-dip': {
    poses: varyPoses(
      [
        { shoulder: [6, 52], torso: -4 },
        { shoulder: [9, 40], torso: 4 },
      ],
      { arm: { at: [0, 23] }, leg: { at: [38, 3] } },
    ),
    equipment: [drawChair(-19, 0)],
  },
  'machine-dip': {
    poses: moveArm(
      { ...SEATED, torso: 8 },
      { at: [6, 37], swivel: 15 },
      { at: [7, 21.2], swivel: 15 },
    ),
    tileIndex: 0,
    equipment: [drawSeat(), drawStack(-26, 64), drawLever([-26, 30], 'hand')],
  },

  'cable-fly': {
    isFront: true,
    poses: STANDING_FLY,
    tileIndex: 0,
    equipment: [drawCablePair(46, 68)],
  },
  'low-cable-fly': {
    isFront: true,
    poses: moveArm(
      FRONT_STANDING,
      { angles: [42, 36], depth: [0, 15] },
      { angles: [45, 60], depth: [75, 140] },
    ),
    tileIndex: 0,
    equipment: [drawCablePair(44, 6)],
  },
  'band-fly': {
    isFront: true,
    poses: STANDING_FLY,
    tileIndex: 0,
    equipment: [
      drawPost([0, 64]),
      drawLine('rearLoad', 0.7, 'hand', ['shoulder', 0, -10], 'farHand'),
      drawDisc('load', 1.6, 'hand'),
      drawDisc('load', 1.6, 'farHand'),
    ],
  },
  'pec-deck': {
    isFront: true,
    poses: moveArm(FRONT_SEATED, OPEN_ARM, CLOSED_ARM),
    tileIndex: 0,
    equipment: [FRONT_SEAT, FLY_MACHINE],
  },
  'dumbbell-fly': createLyingFly(
    { ...FRONT_SEATED, lean: -74 },
    { angles: [84, 112] },
    drawBench(-11, 11),
  ),
  'incline-dumbbell-fly': createLyingFly(
    { ...FRONT_SEATED, lean: -50 },
    { angles: [84, 112] },
    FRONT_SEAT,
  ),
  'dumbbell-floor-fly': createLyingFly(SUPINE_FROM_HEAD, { angles: [80, 112] }),
};
