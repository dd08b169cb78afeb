import { drawLine } from '../equipmentShapes.js';
import {
  DUMBBELL,
  RACKED_KETTLEBELL,
  drawBand,
  drawCable,
  drawDumbbell,
  drawPlate,
  drawRoller,
  drawStack,
} from '../loads.js';
import {
  DECLINE_BENCH,
  drawBench,
  drawChair,
  drawFrame,
  drawPad,
  drawPost,
  drawSeat,
} from '../supports.js';
import { getCosine } from '../vectors.js';
import {
  ALL_FOURS,
  CROSSED_ARM,
  FLOOR_ARM,
  FRONT_FAR_HAND_ON_HIP,
  FRONT_STANDING,
  KNEELING_LEG,
  ON_DECLINE,
  SEATED,
  SIDE_PLANK,
  SIDE_PLANK_REST,
  SUPINE,
  holdPose,
  moveLeg,
  passThrough,
  swapLegs,
  varyPoses,
} from './basePoses.js';

const HAND_AT_EAR = { onChest: [1, 8, 4], swivel: 30 };
const STRAIGHT_LEG = { angles: [86], foot: -60 };
const TABLETOP_LEG = { angles: [178, 90] };
const CURLED = { torso: -84, curl: 32, head: 10 };
const CRUNCH = [SUPINE, { ...SUPINE, ...CURLED }];
const OUTSTRETCHED = { ...SUPINE, leg: STRAIGHT_LEG, arm: { angles: [268] } };
const FLUTTER_KICK = {
  ...SUPINE,
  leg: { angles: [100], foot: -60 },
  farLeg: { angles: [120], foot: -80 },
  pauseMs: 20,
};
const DEAD_BUG = { ...SUPINE, leg: TABLETOP_LEG, arm: { angles: [180] } };
const LOWERED_LIMBS = { arm: { angles: [260] }, leg: { angles: [98, 95] } };

const RAISED_LIMBS = { arm: { angles: [98] }, leg: { angles: [-88, -90], foot: 110 } };

/** The elbows are `upperArmAngle` ahead of the shoulders. */
function createPlank(shoulder, torso, upperArmAngle) {
  const pose = {
    shoulder,
    torso,
    leg: { at: [0, 7.9], foot: 80 },
    arm: { angles: [upperArmAngle, 88] },
  };
  return {
    poses: [
      { ...pose, shoulder: [shoulder[0] - 1.6, shoulder[1]], torso: torso - 3 },
      holdPose(pose),
    ],
  };
}

const ON_BENCH_EDGE = { hip: [0, 26.4], torso: -36, head: 20, arm: { at: [-8, 23], swivel: 20 } };
const LOWERED_LEG = { angles: [72], foot: -40 };

const IN_CAPTAINS_CHAIR = {
  hip: [0, 52],
  leg: { angles: [2], foot: 30 },
  arm: { angles: [0, 90] },
};
const CAPTAINS_CHAIR = [
  drawPad([-7.2, 52], [-7.2, 78]),
  drawPost([-8, 56]),
  drawPad([-7, 57.8], [13, 57.8]),
  drawFrame([15, 57], [15, 67]),
];

// Both hands meet at `x`, `y` from the middle of the shoulders, `z` in front of them.
function joinHands(x, y, z, twist = 0) {
  const halfWidth = 8.5 * getCosine(twist);
  return {
    twist,
    arm: { offset: [x - halfWidth, y, z], swivel: 115 },
    farArm: { offset: [x + halfWidth, y, z], swivel: 115 },
  };
}

const WIDE_STANCE = { hip: [0, 42.5], leg: { at: [11, 3], swivel: 70 } };
const PALLOF_PRESS = [
  { ...WIDE_STANCE, arm: { offset: [-8.5, -6, 7], swivel: 200 } },
  { ...WIDE_STANCE, arm: { offset: [-8.5, -9, 27.3], swivel: 200 }, pauseMs: 1000 },
];
const RECLINED_SEAT = { hip: [0, 5.4], torso: -40, head: 16, leg: { at: [32, 3.2], foot: -35 } };

const SUPINE_FROM_ABOVE = {
  hip: [12, 30],

  leg: { at: [29, 37], swivel: 82, foot: -130 },
  farLeg: { at: [29, 23], swivel: 82, foot: -50 },
};
const BICYCLE = {
  ...SUPINE,
  ...CURLED,
  arm: HAND_AT_EAR,
  leg: { angles: [200, 85] },
  farLeg: { angles: [104, 100] },
};

const BELL_ARM = { angles: [180] };
const GET_UP_FOOT = { at: [22, 3] };
const GET_UP_HAND = { at: [-22, 2], swivel: 30 };
const GET_UP = varyPoses(
  [
    {
      hip: [0, 5.4],
      torso: -90,
      farLeg: { at: [40.5, 3], foot: -60 },
      farArm: { at: [-12, 2, 26], swivel: 90 },
    },
    {
      hip: [0, 5.4],
      torso: -62,
      farLeg: { at: [40.5, 3], foot: -60 },
      farArm: { at: [-14, 2, 13], swivel: 20 },
    },
    {
      hip: [0, 5.4],
      torso: -26,
      farLeg: { at: [40.5, 3], foot: -60 },
      farArm: { ...GET_UP_HAND, at: [-22, 2, 9] },
    },
    { hip: [3, 20], torso: -64, farLeg: { at: [40, 3], foot: -40 }, farArm: GET_UP_HAND },
    passThrough({
      hip: [2, 25],
      torso: -74,
      farLeg: { at: [4, 9], foot: 0 },
      farArm: GET_UP_HAND,
    }),
    { hip: [1, 24.5], torso: -72, farLeg: { at: [-18, 7.9], foot: 70 }, farArm: GET_UP_HAND },
    {
      hip: [2, 24.6],
      head: 14,
      farLeg: { at: [-18, 7.9], foot: 70 },
      farArm: { offset: [-4, -29.5] },
    },
    passThrough({
      hip: [15, 39],
      torso: 6,
      head: 14,
      farLeg: { at: [0, 11], foot: 40 },
      farArm: { offset: [-4, -29.5] },
    }),
    { hip: [23.5, 43.9], head: 14, farLeg: { at: [20, 3] }, farArm: { offset: [-4, -29.5] } },
  ],
  { arm: BELL_ARM, leg: GET_UP_FOOT },
);

export const CORE_FIGURES = {
  crunch: { poses: varyPoses(CRUNCH, { arm: HAND_AT_EAR }) },
  'dumbbell-crunch': {
    poses: varyPoses(CRUNCH, { arm: { onChest: [8.5, -4, -6], swivel: 20 } }),
    equipment: [drawDumbbell(['shoulder', 9, -9], ['shoulder', 9, 1])],
  },
  'sit-up': {
    poses: varyPoses(
      [
        SUPINE,
        passThrough({ ...SUPINE, torso: -68, curl: 32 }),
        { ...SUPINE, torso: -16, curl: 20 },
      ],
      { arm: CROSSED_ARM },
    ),
    stepMs: 600,
  },
  'decline-crunch': {
    poses: varyPoses([ON_DECLINE, { ...ON_DECLINE, curl: 48, head: 10 }], { arm: CROSSED_ARM }),
    equipment: [DECLINE_BENCH],
  },
  'curl-up': {
    poses: varyPoses([SUPINE, holdPose({ ...SUPINE, curl: 16 })], {
      leg: STRAIGHT_LEG,
      farLeg: SUPINE.leg,
      arm: { at: [-7, 2], swivel: 85 },
    }),
  },
  'reverse-crunch': {
    poses: [
      { shoulder: [-25, 5.6], torso: -90, arm: FLOOR_ARM, leg: { angles: [172, 75] } },
      {
        shoulder: [-25, 5.6],
        torso: -135,
        curl: 40,
        head: 6,
        arm: FLOOR_ARM,
        leg: { angles: [236, 125] },
      },
    ],
  },
  'bicycle-crunch': {
    poses: [
      { ...BICYCLE, protraction: -2 },
      { ...swapLegs(BICYCLE), protraction: 3 },
    ],
    stepMs: 750,
  },
  'cable-crunch': {
    poses: varyPoses(
      [
        { torso: 22, curl: 8 },
        { torso: 52, curl: 55, head: 10 },
      ],
      { hip: [-4, 24], leg: { ...KNEELING_LEG, angles: [11, -89] }, arm: { onChest: [5, 8] } },
    ),
    equipment: [drawCable([30, 88], 'hand', 44)],
  },
  'machine-crunch': {
    poses: varyPoses(
      [
        { ...SEATED, torso: -8 },
        { ...SEATED, torso: 8, curl: 42 },
      ],
      { arm: { onChest: [5, 7, 4] } },
    ),
    equipment: [
      drawSeat(),
      drawPad([-7.5, 24], [-9, 38]),
      drawStack(-22, 70),
      drawFrame([-22, 39], [-10, 39]),
      drawLine('rearLoad', 1, [-10, 39], ['shoulder', -7, 4], 'hand'),
      drawRoller('hand'),
    ],
  },
  'lying-leg-raise': {
    poses: moveLeg(SUPINE, { angles: [93], foot: -55 }, { angles: [174], foot: -140 }),
  },
  'seated-leg-raise': {
    poses: moveLeg(ON_BENCH_EDGE, LOWERED_LEG, { angles: [124], foot: -90 }),
    equipment: [drawBench(-30, 3)],
  },
  'seated-knee-tuck': {
    poses: moveLeg(ON_BENCH_EDGE, LOWERED_LEG, { angles: [160, 50], foot: -10 }),
    equipment: [drawBench(-30, 3)],
  },
  'flutter-kick': { poses: [FLUTTER_KICK, swapLegs(FLUTTER_KICK)], stepMs: 300 },
  'l-sit': {
    poses: varyPoses(
      [{ leg: { angles: [2], foot: 30 } }, holdPose({ leg: { angles: [92], foot: -50 } })],
      { shoulder: [2, 85.8], torso: 10, arm: { at: [0, 56], swivel: 12 } },
    ),
    equipment: [drawBench(-18, 20, 53)],
  },
  'v-up': {
    poses: [
      OUTSTRETCHED,
      {
        ...SUPINE,
        torso: -45,
        curl: 14,
        leg: { angles: [145], foot: -105 },
        arm: { angles: [116] },
      },
    ],
    stepMs: 800,
  },
  'hollow-hold': {
    poses: [
      OUTSTRETCHED,
      holdPose({
        ...SUPINE,
        curl: 24,
        head: 10,
        leg: { angles: [106], foot: -55 },
        arm: { angles: [244] },
      }),
    ],
  },
  'dead-bug': {
    poses: [
      { ...DEAD_BUG, farArm: LOWERED_LIMBS.arm, leg: LOWERED_LIMBS.leg, farLeg: TABLETOP_LEG },
      DEAD_BUG,
      { ...DEAD_BUG, arm: LOWERED_LIMBS.arm, farArm: DEAD_BUG.arm, farLeg: LOWERED_LIMBS.leg },
    ],
  },
  'bird-dog': {
    poses: [
      { ...ALL_FOURS, arm: RAISED_LIMBS.arm, farArm: ALL_FOURS.arm, farLeg: RAISED_LIMBS.leg },
      ALL_FOURS,
      { ...ALL_FOURS, farArm: RAISED_LIMBS.arm, leg: RAISED_LIMBS.leg, farLeg: KNEELING_LEG },
    ],
  },
  plank: createPlank([65.3, 17.6], 81.5, 0),
  'long-lever-plank': createPlank([65.7, 14.4], 84.3, 38),
  'ab-wheel-rollout': {
    poses: [
      {
        hip: [2, 24.4],
        torso: 66,
        curl: 10,
        leg: { ...KNEELING_LEG, angles: [-5.5, -89] },
        arm: { at: [31, 5] },
      },
      passThrough({
        hip: [12, 20.7],
        torso: 70,
        curl: 8,
        leg: { ...KNEELING_LEG, angles: [-35, -89] },
        arm: { at: [55.5, 5] },
      }),
      {
        hip: [19, 12.4],
        torso: 78,
        curl: 6,
        leg: { ...KNEELING_LEG, angles: [-65, -89] },
        arm: { at: [71.4, 5] },
      },
    ],
    stepMs: 700,
    tileIndex: 1,
    equipment: [drawPlate('hand', 4.3)],
  },
  'captains-chair-knee-raise': {
    poses: [IN_CAPTAINS_CHAIR, { ...IN_CAPTAINS_CHAIR, leg: { angles: [104, 4], foot: 20 } }],
    equipment: CAPTAINS_CHAIR,
  },
  'captains-chair-leg-raise': {
    poses: [IN_CAPTAINS_CHAIR, { ...IN_CAPTAINS_CHAIR, leg: { angles: [90], foot: -55 } }],
    equipment: CAPTAINS_CHAIR,
  },

  'side-plank': { isFront: true, poses: [SIDE_PLANK_REST, holdPose(SIDE_PLANK)] },
  'kneeling-side-plank': {
    isFront: true,
    poses: [
      {
        ...SIDE_PLANK_REST,
        leg: { angles: [82, 90], depth: [0, -70] },
        farLeg: { angles: [87, 90], depth: [0, -70], foot: -150 },
      },
      holdPose({
        ...SIDE_PLANK,
        shoulder: [-21, 25.3],
        torso: -65,
        leg: { angles: [63, 90], depth: [0, -70] },
        farLeg: { angles: [68, 90], depth: [0, -70], foot: -150 },
      }),
    ],
  },
  'copenhagen-plank': {
    isFront: true,
    poses: [
      { ...SIDE_PLANK_REST, leg: { at: [39, 24], swivel: 90, foot: -90 } },
      holdPose({
        ...SIDE_PLANK,
        torso: -85,
        leg: { at: [42, 24], swivel: 90, foot: -90 },
        farLeg: { at: [39, 12], swivel: 90, foot: -110 },
      }),
    ],
    equipment: [drawChair(50, 30)],
  },
  'pallof-press': { isFront: true, poses: PALLOF_PRESS, equipment: [drawCable([-36, 60])] },
  'band-pallof-press': {
    isFront: true,
    poses: PALLOF_PRESS,
    equipment: [drawPost([-38, 84]), drawBand([-38, 60], 'hand')],
  },
  'cable-twist': {
    isFront: true,
    poses: [
      joinHands(-22, -8, 16, 75),
      passThrough(joinHands(0, -8, 27)),
      joinHands(22, -8, 16, 75),
    ].map((arms) => ({ ...WIDE_STANCE, ...arms })),
    stepMs: 600,
    equipment: [drawCable([-42, 60])],
  },
  'cable-woodchop': {
    isFront: true,
    poses: [
      {
        ...WIDE_STANCE,
        torso: -6,
        ...joinHands(-21, 14, 12, 75),
      },
      passThrough({
        ...WIDE_STANCE,
        ...joinHands(-3, -14, 23.5),
      }),
      {
        ...WIDE_STANCE,
        hip: [3, 39],
        torso: 12,
        ...joinHands(14, -24, 6, 75),
      },
    ],
    stepMs: 550,
    tileIndex: 0,
    equipment: [drawCable([-42, 94], 'grips')],
  },
  'russian-twist': {
    poses: [
      {
        ...RECLINED_SEAT,
        protraction: -4,
        arm: { at: [-5, 7, 6], swivel: 30 },
        farArm: { at: [-5, 7, 6], swivel: 130 },
      },
      passThrough({ ...RECLINED_SEAT, arm: { at: [6, 27], swivel: 50 } }),
      {
        ...RECLINED_SEAT,
        protraction: 4,
        arm: { at: [0, 16, -22], swivel: 130 },
        farArm: { at: [-5, 7, 6], swivel: 30 },
      },
    ],
    tileIndex: 1,
    stepMs: 500,
  },
  'lying-heel-reach': {
    isFront: true,
    isFromAbove: true,
    poses: [-1, 1].map((sign) => ({
      ...SUPINE_FROM_ABOVE,
      torso: -90 + 10 * sign,
      curl: 20 * sign,
      arm: { angles: [100 - 16 * sign] },
      farArm: { angles: [80 - 16 * sign] },
    })),
    stepMs: 800,
  },
  'dumbbell-side-bend': {
    isFront: true,
    poses: varyPoses([FRONT_STANDING, { ...FRONT_STANDING, torso: 8, curl: 18 }], {
      arm: { angles: [6] },
      farArm: FRONT_FAR_HAND_ON_HIP,
    }),
    equipment: [DUMBBELL],
  },
  'turkish-get-up': { poses: GET_UP, stepMs: 650, tileIndex: 3, equipment: [RACKED_KETTLEBELL] },
};
