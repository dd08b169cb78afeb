import { drawDisc, drawLine } from '../equipmentShapes.js';
import {
  BARBELL_ON_BACK,
  DUMBBELL,
  SHOULDER_PAD,
  drawBand,
  drawCable,
  drawDumbbell,
  drawLever,
  drawPlate,
  drawStack,
} from '../loads.js';
import {
  BACKREST,
  FRONT_SEAT,
  drawBox,
  drawChair,
  drawFixedRoller,
  drawFrame,
  drawPad,
  drawPost,
  drawSeat,
  drawSmithRail,
  drawWall,
} from '../supports.js';
import {
  BACK_RACK_ARM,
  CROSSED_ARM,
  FLOOR_ARM,
  FRONT_HAND_ON_HIP,
  FRONT_SEATED,
  FRONT_STANDING,
  PLANTED_LEG,
  PRONE,
  SEATED,
  SHOULDER_RACK_ARM,
  SIDE_PLANK,
  SIDE_PLANK_REST,
  STANDING,
  TIPTOE_LEG,
  moveLeg,
  varyPoses,
} from './basePoses.js';

const HEEL_ROLLER = ['ankle', -4.6, 2];
const FOLDED_ARM = { angles: [72, 90], depth: [50, -30] };
const PRONE_CURL = moveLeg(
  { ...PRONE, head: -22, arm: FOLDED_ARM },
  { angles: [-85, -106] },
  { angles: [-85, -175] },
);

const BRIDGE = {
  shoulder: [-25, 5.6],
  torso: -115,
  head: 27,
  arm: FLOOR_ARM,
  leg: { at: [20, 3.4], foot: -25 },
};
const LONG_BRIDGE = { ...BRIDGE, torso: -97, head: 9, leg: { at: [39.8, 3.4], foot: -65 } };
const TOWEL = drawLine('load', 0.7, ['heel', -4, -2], ['heel', 4, -2]);
const WALKOUT_LEGS = [BRIDGE.leg, { at: [29, 3.2], foot: -45 }, { at: [38, 3.2], foot: -60 }];

const STANDING_CURL = moveLeg(
  { ...STANDING, torso: 8, farLeg: PLANTED_LEG, arm: { at: [22, 46] } },
  { angles: [2, -18], foot: 10 },
  { angles: [-3, -118] },
);

const KNEES_TOGETHER = { ...FRONT_SEATED, hip: [0, 24], leg: { angles: [87, 0], depth: [86, 0] } };
const KNEES_APART = { ...FRONT_SEATED, hip: [0, 24], leg: { angles: [87, 0], depth: [38, 0] } };

/** Pads at `offset` outside each knee. */
function drawKneePads(offset) {
  return [
    drawLine('load', 1.6, ['ankle', offset, 14], ['ankle', offset, 22]),
    drawLine('load', 1.6, ['farFoot', -offset, 14], ['farFoot', -offset, 22]),
  ];
}

const SIDE_LYING = {
  hip: [0, 8.6],
  torso: -84,
  arm: FRONT_HAND_ON_HIP,
  farArm: { angles: [-88, -90] },
  farLeg: { angles: [86, 88], depth: [25, -30], foot: -150 },
};
const SIDE_LEG_RAISE = moveLeg(SIDE_LYING, { angles: [84] }, { angles: [124] });
const CLOSED_KNEE = { at: [29, 7], swivel: 92, foot: -90 };
const OPEN_KNEE = { ...CLOSED_KNEE, swivel: 25 };
const LOWER_BENT_LEG = { at: [29, 3], swivel: 90, foot: -150 };

const CALF_RAISE = [STANDING, { ...STANDING, hip: [4, 47.7], leg: TIPTOE_LEG }];
const SINGLE_CALF_RAISE = varyPoses(CALF_RAISE, { farLeg: { angles: [2, -70] } });
const HAND_ON_WALL = { at: [24, 64] };
const SEATED_CALF_RAISE = moveLeg(
  { ...SEATED, torso: 5, arm: { at: [17, 31] } },
  { at: [20, 3] },
  { at: [22.7, 6.8], foot: 40 },
);

export const LEG_ISOLATION_FIGURES = {
  'seated-leg-curl': {
    poses: moveLeg(
      { hip: [0, 32], torso: -14, arm: { at: [15, 42] } },
      { angles: [90, 84] },
      { angles: [90, -18] },
    ),
    equipment: [
      drawSeat(32),
      BACKREST,
      drawFixedRoller([16, 38.5]),
      drawLever('knee', HEEL_ROLLER),
    ],
  },
  'lying-leg-curl': {
    poses: moveLeg(
      { hip: [0, 31], torso: 98, head: -12, arm: { at: [37, 15] } },
      { angles: [-80, -86] },
      { angles: [-80, -198] },
    ),
    equipment: [
      drawPad([-19, 22], [0, 24.2], [26, 20.2]),
      drawPost([-14, 22]),
      drawPost([20, 20]),
      drawFrame([20, 15], [37, 15]),
      drawLever('knee', HEEL_ROLLER),
    ],
  },
  'dumbbell-leg-curl': {
    poses: PRONE_CURL,
    equipment: [drawDumbbell(['ankle', 2, -5], ['ankle', 2, 4.5])],
  },
  'band-leg-curl': {
    poses: PRONE_CURL,
    equipment: [drawPost([-56, 20]), drawBand([-56, 5], 'ankle')],
  },
  'sliding-leg-curl': { poses: [LONG_BRIDGE, BRIDGE], equipment: [TOWEL] },
  'single-leg-sliding-leg-curl': {
    poses: varyPoses([LONG_BRIDGE, BRIDGE], { farLeg: { angles: [165, 90] } }),
    equipment: [TOWEL],
  },
  'hamstring-walkout': {
    poses: [
      BRIDGE,
      { ...BRIDGE, torso: -112, head: 24, leg: WALKOUT_LEGS[1], farLeg: WALKOUT_LEGS[0] },
      { ...BRIDGE, torso: -105, head: 17, leg: WALKOUT_LEGS[1], farLeg: WALKOUT_LEGS[2] },
      { ...BRIDGE, torso: -102, head: 14, leg: WALKOUT_LEGS[2] },
    ],
    stepMs: 400,
    tileIndex: 2,
  },
  'standing-leg-curl': { poses: STANDING_CURL, equipment: [drawChair(22, 40)] },
  'machine-standing-leg-curl': {
    poses: STANDING_CURL,
    equipment: [
      drawStack(23, 60),
      drawFrame([23, 29], [8, 29]),
      drawFixedRoller([8, 29]),
      drawLever('knee', HEEL_ROLLER),
    ],
  },
  'nordic-curl': {
    poses: [
      { knee: [0, 3.5], leg: { angles: [0, -100] }, arm: { angles: [10, 120] } },
      { knee: [0, 3.5], torso: 62, leg: { angles: [-62, -100] }, arm: { angles: [-20, 70] } },
    ],
    stepMs: 1600,
    equipment: [drawPost([-17, 11]), drawFixedRoller([-17, 11.5])],
  },

  'glute-ham-raise': {
    poses: [6, 76].map((torso) => ({
      knee: [0, 36],
      torso,
      leg: { angles: [-torso, -96] },
      arm: CROSSED_ARM,
    })),
    stepMs: 1300,
    equipment: [
      drawDisc('frame', 5, [8, 30]),
      drawPost([8, 26]),
      drawPost([-24.5, 46]),
      drawFrame([8, 22], [-24.5, 22]),
      drawFixedRoller([-17, 42.5]),
    ],
  },
  'cable-hip-adduction': {
    isFront: true,
    poses: moveLeg(
      { ...FRONT_STANDING, arm: FRONT_HAND_ON_HIP, farLeg: { at: [-4, 3] } },
      { angles: [32] },
      { angles: [-1] },
    ),
    tileIndex: 0,
    equipment: [drawCable([42, 5], 'ankle')],
  },
  'machine-hip-abduction': {
    isFront: true,
    poses: [KNEES_TOGETHER, KNEES_APART],
    equipment: [FRONT_SEAT, ...drawKneePads(5)],
  },
  'machine-hip-adduction': {
    isFront: true,
    poses: [KNEES_APART, KNEES_TOGETHER],
    tileIndex: 0,
    equipment: [FRONT_SEAT, ...drawKneePads(-3.6)],
  },
  'cable-hip-abduction': {
    isFront: true,
    poses: moveLeg(
      {
        ...FRONT_STANDING,
        torso: -3,
        arm: FRONT_HAND_ON_HIP,
        farArm: { at: [-34, 60] },
        farLeg: { at: [-4, 3] },
      },
      { angles: [1] },
      { angles: [36] },
    ),
    equipment: [drawCable([-28, 5], 'ankle')],
  },
  'band-lateral-walk': {
    isFront: true,
    poses: [
      [-7, 0, -14],
      [0, 14, -14],
      [7, 14, 0],
    ].map(([hipX, nearX, farX]) => ({
      hip: [hipX, 39],
      lean: 18,
      arm: FRONT_HAND_ON_HIP,
      leg: { at: [nearX, 3], swivel: 75 },
      farLeg: { at: [farX, 3], swivel: 75 },
    })),
    stepMs: 500,
    tileIndex: 1,
    equipment: [drawLine('load', 1.1, ['knee', 3.2, 4], ['farKnee', -3.2, 4])],
  },
  'side-lying-leg-raise': { isFront: true, poses: SIDE_LEG_RAISE },
  'dumbbell-side-lying-leg-raise': {
    isFront: true,
    poses: [
      { ...SIDE_LEG_RAISE[0], arm: { at: [5.5, 19.5] } },
      { ...SIDE_LEG_RAISE[1], arm: { at: [3, 23], swivel: 90 } },
    ],
    equipment: [DUMBBELL],
  },
  'side-lying-hip-adduction': {
    isFront: true,
    poses: [88, 106].map((angle) => ({
      ...SIDE_LYING,
      leg: { at: [16, 3, 12], swivel: 15 },
      farLeg: { angles: [angle], foot: -150 },
    })),
  },
  'side-plank-leg-raise': {
    isFront: true,
    poses: moveLeg(SIDE_PLANK, { angles: [70] }, { angles: [104] }),
  },
  clamshell: {
    isFront: true,
    poses: moveLeg({ ...SIDE_LYING, farLeg: LOWER_BENT_LEG }, CLOSED_KNEE, OPEN_KNEE),
  },
  'side-plank-clamshell': {
    isFront: true,
    poses: varyPoses(
      [
        { ...SIDE_PLANK_REST, leg: CLOSED_KNEE },
        { ...SIDE_PLANK, torso: -66, leg: OPEN_KNEE },
      ],
      { farLeg: { ...LOWER_BENT_LEG, swivel: 86 } },
    ),
  },

  'calf-raise': {
    poses: varyPoses(CALF_RAISE, { arm: HAND_ON_WALL }),
    stepMs: 700,
    equipment: [drawWall(27.5)],
  },
  'single-leg-calf-raise': {
    poses: varyPoses(SINGLE_CALF_RAISE, { arm: HAND_ON_WALL }),
    stepMs: 700,
    equipment: [drawWall(27.5)],
  },
  'dumbbell-calf-raise': { poses: CALF_RAISE, stepMs: 700, equipment: [DUMBBELL] },
  'dumbbell-single-leg-calf-raise': {
    poses: varyPoses(SINGLE_CALF_RAISE, { farArm: HAND_ON_WALL }),
    stepMs: 700,
    equipment: [drawWall(27.5), DUMBBELL],
  },
  'barbell-calf-raise': {
    poses: varyPoses(CALF_RAISE, { torso: 8, arm: BACK_RACK_ARM }),
    stepMs: 700,
    equipment: [BARBELL_ON_BACK],
  },
  'smith-machine-calf-raise': {
    poses: varyPoses([{ ...STANDING, hip: [3, 43.8] }, CALF_RAISE[1]], {
      torso: 8,
      arm: BACK_RACK_ARM,
    }),
    stepMs: 700,
    equipment: [drawSmithRail(3.2), BARBELL_ON_BACK],
  },
  'machine-standing-calf-raise': {
    poses: [
      { hip: [1, 47.8], leg: { at: [-0.2, 6.9], foot: -18 }, arm: SHOULDER_RACK_ARM },
      { hip: [3, 53.7], leg: { at: [2.7, 12.8], foot: 40 }, arm: SHOULDER_RACK_ARM },
    ],
    stepMs: 800,
    equipment: [
      drawBox(5, 16, 6),
      drawStack(30, 82),
      drawLine('rearLoad', 1, [30, 80], ['shoulder', 0, 3.4]),
      SHOULDER_PAD,
    ],
  },
  'seated-calf-raise': {
    poses: [
      { hip: [0, 30], leg: { at: [19.8, 6.9], foot: -18 }, arm: { at: [17, 37] } },
      { hip: [0, 30], leg: { at: [22.7, 12.8], foot: 40 }, arm: { at: [16, 42] } },
    ],
    stepMs: 800,
    equipment: [
      drawSeat(30),
      drawBox(25, 34, 6),
      drawLever(['knee', -10, -3], ['knee', 6.2, 4]),
      drawLine('rearLoad', 1, [4, 19], ['knee', -10, -20]),
      drawPlate(['knee', -10, -20], 6),
    ],
  },
  'dumbbell-seated-calf-raise': {
    poses: [SEATED_CALF_RAISE[0], { ...SEATED_CALF_RAISE[1], arm: { at: [17, 34] } }],
    stepMs: 700,
    equipment: [drawChair(-8, 10), DUMBBELL],
  },
};
