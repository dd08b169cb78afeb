import { drawLine } from '../equipmentShapes.js';
import {
  BAND_UNDER_FOOT,
  BARBELL,
  BARBELL_ON_BACK,
  DUMBBELL,
  GOBLET_KETTLEBELL,
  SHOULDER_PAD,
  UPRIGHT_DUMBBELL,
  drawLever,
  drawPlate,
  drawStack,
} from '../loads.js';
import {
  BACKREST,
  BACK_PAD,
  drawBox,
  drawChair,
  drawFrame,
  drawPad,
  drawPost,
  drawSeat,
  drawSmithRail,
  drawWall,
} from '../supports.js';
import {
  BACK_RACK_ARM,
  BAR_OVERHEAD,
  CROSSED_ARM,
  FORWARD_ARM,
  FRONT_RACK,
  FRONT_RACK_ARM,
  GOBLET_ARM,
  OVERHEAD_SQUAT,
  PLANTED_LEG,
  SEAT_HANDLE_ARM,
  SHOULDER_RACK_ARM,
  SQUAT,
  STANDING,
  TIPTOE_LEG,
  UNDER_BAR,
  UPRIGHT_SQUAT,
  holdPose,
  moveLeg,
  varyPoses,
} from './basePoses.js';

const BACK_SQUAT = [UNDER_BAR, { ...SQUAT, arm: BACK_RACK_ARM }];
const UPRIGHT_SQUATS = [STANDING, { ...UPRIGHT_SQUAT, torso: 23 }];
const GOBLET_SQUAT = varyPoses(UPRIGHT_SQUATS, { arm: GOBLET_ARM });
const RACKED_SQUAT = varyPoses(UPRIGHT_SQUATS, { arm: SHOULDER_RACK_ARM });
const AIR_SQUAT = { ...SQUAT, arm: FORWARD_ARM };
const SEATED_SQUAT = { ...AIR_SQUAT, hip: [-15, 26], torso: 42 };
const ON_ONE_LEG = { ...STANDING, arm: FORWARD_ARM, farLeg: { angles: [28, 22] } };
const SLED_ARM = { onChest: [8, 3, 4] };
const SLED_PADS = [BACK_PAD, SHOULDER_PAD, drawPlate(['shoulder', -15, -4], 6.5)];
const FOOT_PLATFORM = [
  drawPad(['foot', -6, -4.8], ['foot', 12, -4.8]),
  drawPost(['foot', 9, -4.8]),
];

const RECLINED = { hip: [0, 20], torso: -58, head: 15, arm: SEAT_HANDLE_ARM };
const LEG_PRESS_FRAME = [
  BACKREST,
  drawPad([-2, 13], [8, 15]),
  drawPost([3, 13]),
  drawFrame([16, 0.4], [16, 18.7], [54, 56.7], [54, 0.4]),
];
const LEG_PRESS = {
  poses: moveLeg(RECLINED, { at: [30.7, 46.2], foot: -135 }, { at: [22, 37.5], foot: -135 }),
  equipment: [
    ...LEG_PRESS_FRAME,
    drawLine('load', 1.4, ['foot', -7, -4.4], ['foot', 11, -4.4]),
    drawPlate(['foot', 1, -13], 6),
  ],
};

const ON_HIGH_SEAT = { hip: [0, 32], torso: -12, arm: SEAT_HANDLE_ARM };
const BENT_LEG = { angles: [88, -8] };
const LEG_EXTENSION = {
  poses: moveLeg(ON_HIGH_SEAT, BENT_LEG, { angles: [88, 86] }),
  equipment: [drawSeat(32), BACKREST, drawLever('knee', ['ankle', 4.6, 3])],
};

export const SQUAT_FIGURES = {
  'back-squat': { poses: BACK_SQUAT, equipment: [BARBELL_ON_BACK] },
  'paused-back-squat': {
    poses: [UNDER_BAR, holdPose(BACK_SQUAT[1])],
    equipment: [BARBELL_ON_BACK],
  },
  'box-squat': {
    poses: [UNDER_BAR, { ...SEATED_SQUAT, hip: [-14, 26], torso: 46, arm: BACK_RACK_ARM }],
    equipment: [drawBox(-30, -11), BARBELL_ON_BACK],
  },
  'smith-machine-squat': {
    poses: varyPoses(BACK_SQUAT, { leg: { at: [4, 3] } }),
    equipment: [drawSmithRail(2), BARBELL_ON_BACK],
  },
  'safety-bar-squat': {
    poses: varyPoses(BACK_SQUAT, { arm: { onChest: [11, -5] } }),
    equipment: [
      BARBELL_ON_BACK,
      drawLine('load', 1.1, ['shoulder', -4, 1.5], ['shoulder', 4, 2.5], 'hand'),
    ],
  },
  'front-squat': {
    poses: [FRONT_RACK, { ...UPRIGHT_SQUAT, arm: FRONT_RACK_ARM }],
    equipment: [BARBELL],
  },
  'zercher-squat': {
    poses: varyPoses(UPRIGHT_SQUATS, { arm: { onChest: [10, 1] } }),
    equipment: [drawPlate(['elbow', 1, 3])],
  },
  'overhead-squat': { poses: [BAR_OVERHEAD, OVERHEAD_SQUAT], equipment: [BARBELL] },
  'goblet-squat': { poses: GOBLET_SQUAT, equipment: [UPRIGHT_DUMBBELL] },
  'kettlebell-goblet-squat': { poses: GOBLET_SQUAT, equipment: [GOBLET_KETTLEBELL] },
  'dumbbell-front-squat': { poses: RACKED_SQUAT, equipment: [DUMBBELL] },
  'band-squat': { poses: RACKED_SQUAT, equipment: [BAND_UNDER_FOOT] },
  'dumbbell-sumo-squat': {
    isFront: true,
    poses: varyPoses([{ hip: [0, 41.6] }, { hip: [0, 21], lean: 30 }], {
      leg: { at: [17, 3], swivel: 35 },
      arm: { angles: [-14] },
    }),
    equipment: [UPRIGHT_DUMBBELL],
  },
  'belt-squat': {
    poses: varyPoses(UPRIGHT_SQUATS, { arm: { at: [25, 52] } }),
    equipment: [
      drawStack(26, 56),
      drawLine('load', 1.1, ['hip', -5, 6], ['hip', 5, 3]),
      drawLine('rearLoad', 0.6, ['hip', 5, 3], [3, 1]),
    ],
  },
  'bodyweight-squat': { poses: [STANDING, AIR_SQUAT] },
  'paused-bodyweight-squat': { poses: [STANDING, holdPose(AIR_SQUAT)], stepMs: 1500 },
  'chair-squat': { poses: [STANDING, SEATED_SQUAT], equipment: [drawChair(-29, -11)] },
  'single-leg-chair-squat': {
    poses: [ON_ONE_LEG, { ...SEATED_SQUAT, farLeg: { angles: [76, 70] } }],
    equipment: [drawChair(-29, -11)],
  },
  'pistol-squat': {
    poses: [ON_ONE_LEG, { ...AIR_SQUAT, hip: [-7.5, 13], torso: 38, farLeg: { angles: [88] } }],
  },
  'sissy-squat': {
    poses: [
      { ...STANDING, arm: { at: [19, 54] } },
      { hip: [7, 32], torso: -36, head: 25, leg: TIPTOE_LEG, arm: { at: [19, 54] } },
    ],
    equipment: [drawPost([20, 84])],
  },
  'wall-sit': {
    poses: varyPoses([{ hip: [-20, 37] }, holdPose({ hip: [-20, 23.5] })], {
      leg: PLANTED_LEG,
      arm: CROSSED_ARM,
    }),
    equipment: [drawWall(-27, 84)],
  },
  'leg-press': LEG_PRESS,
  'single-leg-press': {
    ...LEG_PRESS,
    poses: varyPoses(LEG_PRESS.poses, { farLeg: { at: [26, 3] } }),
  },
  'calf-press': {
    poses: moveLeg(RECLINED, { at: [31, 46.5], foot: -150 }, { at: [31, 46.5], foot: -95 }),
    equipment: [
      ...LEG_PRESS_FRAME,
      drawLine('load', 1.4, ['toe', 3, 0.6], ['toe', -7, 10.6]),
      drawPlate(['toe', 6, 10], 6),
    ],
  },
  'hack-squat': {
    poses: varyPoses([{ hip: [-10, 44] }, { hip: [-0.5, 27.5] }], {
      torso: -30,
      leg: { at: [15, 12], foot: -22 },
      arm: SLED_ARM,
    }),
    equipment: [drawFrame([3, 0.6], [-40, 75], [-40, 0.4]), ...SLED_PADS, ...FOOT_PLATFORM],
  },
  'pendulum-squat': {
    poses: varyPoses(
      [
        { hip: [2, 50], torso: -12 },
        { hip: [-1, 24], torso: -24 },
      ],
      { leg: { at: [15, 12], foot: -15 }, arm: SLED_ARM },
    ),
    equipment: [
      drawPost([-52, 70]),
      drawLine('rearLoad', 1, [-52, 70], ['shoulder', -6, 3.4]),
      ...SLED_PADS,
      ...FOOT_PLATFORM,
    ],
  },
  'leg-extension': LEG_EXTENSION,
  'single-leg-extension': {
    ...LEG_EXTENSION,
    poses: varyPoses(LEG_EXTENSION.poses, { farLeg: BENT_LEG }),
  },
};
