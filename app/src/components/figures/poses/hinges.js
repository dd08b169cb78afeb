import { drawLine } from '../equipmentShapes.js';
import {
  BAND_UNDER_FOOT,
  BARBELL,
  BARBELL_ON_BACK,
  DUMBBELL,
  FLOOR_BARBELL,
  FRONT_BARBELL,
  KETTLEBELL,
  drawBand,
  drawCable,
  drawDumbbell,
  drawHeldDumbbell,
  drawKettlebell,
  drawLever,
  drawPlate,
  drawStack,
} from '../loads.js';
import {
  drawBench,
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
  ALL_FOURS,
  BACK_RACK_ARM,
  BAR_AT_KNEES,
  BAR_ON_FLOOR,
  CROSSED_ARM,
  FLOOR_ARM,
  HAND_ON_HIP,
  LOCKOUT,
  PLANTED_LEG,
  PRONE,
  SEATED,
  STANDING,
  UNDER_BAR,
  moveLeg,
  passThrough,
  varyPoses,
} from './basePoses.js';

const HALF_HINGE = passThrough({
  ...STANDING,
  hip: [-8.5, 42.4],
  torso: 35,
  arm: { angles: [-3] },
});
const FULL_HINGE = { ...STANDING, hip: [-14, 40.6], torso: 72, arm: { angles: [-11] } };
const HINGE = { poses: [LOCKOUT, HALF_HINGE, FULL_HINGE], stepMs: 600 };
const DEADLIFT = {
  poses: [BAR_ON_FLOOR, passThrough(BAR_AT_KNEES), LOCKOUT],
  stepMs: 600,
  tileIndex: 0,
};
const SIDE_GRIP_DEADLIFT = {
  poses: [{ ...STANDING, hip: [-14.5, 27], torso: 46 }, STANDING],
  tileIndex: 0,
};

const ON_ONE_LEG = { ...STANDING, farLeg: { angles: [-2, -32] } };
const SINGLE_LEG_HINGE = {
  ...STANDING,
  hip: [-6, 42.6],
  torso: 80,
  farLeg: { angles: [-80, -84] },
};

const SWING = {
  poses: [
    { ...FULL_HINGE, hip: [-13, 38], torso: 64, arm: { angles: [-40] } },
    passThrough({ ...STANDING, hip: [-1, 43.4], torso: 10, arm: { angles: [18] } }),
    { ...STANDING, torso: -3, arm: { angles: [84] } },
  ].map((pose) => ({ pauseMs: 30, ...pose })),
  stepMs: 380,
  equipment: [KETTLEBELL],
};

const HAND_ON_LAP = { onChest: [7, -24, 6], swivel: 60 };
const LAP = ['hip', 7, 0];
const LAP_DUMBBELL = drawDumbbell(['hip', 8.5, -4.5], ['hip', 8.5, 5]);
const THRUST = varyPoses(
  [
    { shoulder: [-23.5, 26.5], torso: -43, head: 10 },
    { shoulder: [-27, 26.8], torso: -85, head: 35 },
  ],
  { leg: { at: [19, 3] }, arm: HAND_ON_LAP },
);
const THRUST_BENCH = drawBench(-46, -26);
const BRIDGE = varyPoses([{ torso: -90 }, { torso: -117, head: 29 }], {
  shoulder: [-25, 5.6],
  leg: { at: [19, 3] },
  arm: FLOOR_ARM,
});
const LOADED_BRIDGE = varyPoses(BRIDGE, { arm: HAND_ON_LAP });

const KICKBACK = moveLeg(
  { hip: [-2, 43.6], torso: 38, farLeg: PLANTED_LEG, arm: { at: [36, 56] } },
  { angles: [24, -22], foot: 10 },
  { angles: [-48, -54] },
);

function raiseFarLeg([bottom, top]) {
  return [
    { ...bottom, farLeg: { angles: [150, 95] } },
    { ...top, farLeg: { angles: [150, 85] } },
  ];
}

export const HINGE_FIGURES = {
  deadlift: { ...DEADLIFT, equipment: [FLOOR_BARBELL] },
  'sumo-deadlift': {
    isFront: true,
    poses: [
      { hip: [0, 23], lean: 45, leg: { at: [19, 3, 9], swivel: 42 }, arm: { angles: [0] } },
      { hip: [0, 40.9], leg: { at: [19, 3], swivel: 42 }, arm: { angles: [0] } },
    ],
    tileIndex: 0,
    equipment: [FRONT_BARBELL],
  },
  'trap-bar-deadlift': {
    ...SIDE_GRIP_DEADLIFT,
    equipment: [
      drawPlate(['grip', 0, -4], 10),
      drawLine('load', 0.9, ['grip', -16, -4], ['grip', 16, -4]),
      drawBand(['grip', -5, -4], ['grip', -3, 0], ['grip', 3, 0], ['grip', 5, -4]),
    ],
  },
  'dumbbell-deadlift': { ...SIDE_GRIP_DEADLIFT, equipment: [DUMBBELL] },
  'kettlebell-deadlift': {
    ...DEADLIFT,
    poses: [{ ...BAR_ON_FLOOR, hip: [-16, 29.6] }, ...DEADLIFT.poses.slice(1)],
    equipment: [drawKettlebell('grip', 0, -7)],
  },
  'stiff-leg-deadlift': {
    ...DEADLIFT,
    poses: [
      { ...STANDING, hip: [-15.5, 39.4], torso: 88, head: -6, arm: { angles: [-11] } },
      { ...HALF_HINGE, hip: [-10.5, 42.2], torso: 45, arm: { angles: [-5] } },
      LOCKOUT,
    ],
    equipment: [FLOOR_BARBELL],
  },
  'deficit-deadlift': {
    ...DEADLIFT,
    poses: varyPoses(
      [
        { ...BAR_ON_FLOOR, hip: [-16, 30], torso: 65 },
        passThrough({ ...BAR_AT_KNEES, hip: [-13.5, 42.8] }),
        { ...LOCKOUT, hip: [1.5, 47.9] },
      ],
      { leg: { at: [0, 7] } },
    ),
    equipment: [drawBox(-10, 16, 4), FLOOR_BARBELL],
  },
  'smith-machine-romanian-deadlift': { ...HINGE, equipment: [drawSmithRail(4.5), BARBELL] },
  'rack-pull': {
    poses: [BAR_AT_KNEES, LOCKOUT],
    tileIndex: 0,
    equipment: [drawPost([26, 84]), drawFrame([26, 22], [-10, 22]), FLOOR_BARBELL],
  },
  'romanian-deadlift': { ...HINGE, equipment: [BARBELL] },
  'dumbbell-romanian-deadlift': { ...HINGE, equipment: [DUMBBELL] },
  'band-romanian-deadlift': { ...HINGE, equipment: [BAND_UNDER_FOOT] },
  'barbell-good-morning': {
    ...HINGE,
    poses: varyPoses([UNDER_BAR, HALF_HINGE, { ...FULL_HINGE, hip: [-16, 39.8], torso: 68 }], {
      arm: BACK_RACK_ARM,
    }),
    equipment: [BARBELL_ON_BACK],
  },
  'bodyweight-good-morning': { ...HINGE, poses: varyPoses(HINGE.poses, { arm: CROSSED_ARM }) },
  'wall-hip-hinge': {
    ...HINGE,
    poses: [
      LOCKOUT,
      { ...HALF_HINGE, torso: 30 },
      { ...FULL_HINGE, torso: 56, arm: { angles: [-11] } },
    ],
    equipment: [drawWall(-20.7, 84)],
  },
  'kickstand-hip-hinge': {
    ...HINGE,
    poses: varyPoses(HINGE.poses, { farLeg: { at: [-13, 7.4], foot: 52 } }),
  },
  'single-leg-hip-hinge': { poses: [ON_ONE_LEG, SINGLE_LEG_HINGE] },
  'dumbbell-single-leg-romanian-deadlift': {
    poses: varyPoses(
      [
        { ...ON_ONE_LEG, farArm: { angles: [14] } },
        { ...SINGLE_LEG_HINGE, farArm: { angles: [-10] } },
      ],
      { arm: HAND_ON_HIP },
    ),
    equipment: [drawHeldDumbbell('farGrip', 'rearLoad')],
  },
  'single-leg-hinge-with-reach': {
    poses: [
      { ...ON_ONE_LEG, arm: { angles: [172] } },
      { ...SINGLE_LEG_HINGE, torso: 84, arm: { angles: [94] } },
    ],
  },
  'cable-pull-through': {
    poses: [
      { ...FULL_HINGE, torso: 66, arm: { angles: [-42] } },
      { ...LOCKOUT, torso: 3, arm: { angles: [6] } },
    ],
    tileIndex: 0,
    equipment: [drawCable([-42, 6])],
  },
  'kettlebell-swing': SWING,
  'one-arm-kettlebell-swing': {
    ...SWING,
    poses: varyPoses(SWING.poses, { farArm: { onChest: [-9, -27] } }),
  },

  'hip-thrust': { poses: THRUST, equipment: [THRUST_BENCH, drawPlate(LAP)] },
  'smith-machine-hip-thrust': {
    poses: THRUST,
    equipment: [THRUST_BENCH, drawSmithRail(-1.4), drawPlate(LAP)],
  },
  'dumbbell-hip-thrust': { poses: THRUST, equipment: [THRUST_BENCH, LAP_DUMBBELL] },
  'machine-hip-thrust': {
    poses: THRUST,
    equipment: [THRUST_BENCH, drawStack(40, 44), drawLever([40, 24], LAP)],
  },
  'bodyweight-hip-thrust': {
    poses: varyPoses(THRUST, { arm: CROSSED_ARM }),
    equipment: [THRUST_BENCH],
  },
  'single-leg-hip-thrust': {
    poses: raiseFarLeg(varyPoses(THRUST, { arm: CROSSED_ARM })),
    equipment: [drawChair(-46, -27)],
  },
  'glute-bridge': { poses: BRIDGE },
  'single-leg-glute-bridge': { poses: raiseFarLeg(BRIDGE) },
  'barbell-glute-bridge': { poses: LOADED_BRIDGE, equipment: [drawPlate(LAP)] },
  'dumbbell-glute-bridge': { poses: LOADED_BRIDGE, equipment: [LAP_DUMBBELL] },
  'dumbbell-single-leg-glute-bridge': {
    poses: raiseFarLeg(LOADED_BRIDGE),
    equipment: [LAP_DUMBBELL],
  },
  'back-extension': {
    poses: varyPoses([{ torso: 118 }, { torso: 45 }], {
      hip: [0, 40],
      leg: { angles: [-45] },
      arm: CROSSED_ARM,
    }),
    equipment: [
      drawPad([-6, 25.5], [0.5, 31]),
      drawPost([-3, 27]),
      drawFrame([-3, 27], [-26, 2], [-35, 11]),
      drawFixedRoller(['ankle', -4.6, 3]),
    ],
  },
  'machine-back-extension': {
    poses: [35, -22].map((torso) => ({ ...SEATED, torso, arm: CROSSED_ARM })),
    equipment: [
      drawSeat(),
      drawStack(-30, 60),
      drawFrame([-30, 25], [-6, 25]),
      drawLever([-6, 25], ['shoulder', -8, -3]),
    ],
  },
  'cable-glute-kickback': { poses: KICKBACK, equipment: [drawCable([30, 5], 'ankle')] },
  'machine-glute-kickback': {
    poses: KICKBACK,
    equipment: [drawStack(37, 70), drawFrame([37, 44], 'hip'), drawLever('hip', ['ankle', -5, 9])],
  },
  'donkey-kick': {
    poses: moveLeg({ ...ALL_FOURS, farLeg: ALL_FOURS.leg }, ALL_FOURS.leg, {
      angles: [-98, -180],
      foot: 180,
    }),
  },
  superman: {
    poses: [
      { ...PRONE, arm: { angles: [82, 88] } },
      {
        ...PRONE,
        torso: 86,
        curl: -16,
        leg: { angles: [-100, -104], foot: 170 },
        arm: { angles: [108] },
      },
    ],
  },
};
