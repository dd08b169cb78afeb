import { DUMBBELL, FLOOR_BARBELL, drawKettlebell } from '../loads.js';
import {
  BAR_AT_KNEES,
  BAR_ON_FLOOR,
  BAR_OVERHEAD,
  FRONT_RACK,
  FRONT_RACK_ARM,
  LOCKOUT,
  OVERHEAD_ARM,
  OVERHEAD_SQUAT,
  STANDING,
  TIPTOE_LEG,
  UPRIGHT_SQUAT,
  passThrough,
  varyPoses,
} from './basePoses.js';

const AT_KNEES = passThrough(BAR_AT_KNEES);
const HANG = { ...BAR_AT_KNEES, hip: [-10.5, 40], torso: 40 };
const EXTENSION = passThrough({
  hip: [3, 47.6],
  torso: -8,
  shrug: 2,
  leg: TIPTOE_LEG,
  arm: { angles: [15], swivel: 80 },
});
// The elbows rise outside the bar, which keeps it close to the body.
const HIGH_PULL = passThrough({
  ...EXTENSION,
  hip: [1, 45],
  torso: -6,
  arm: { offset: [7.5, -14, 6], swivel: 70 },
});
const TURNOVER = passThrough({
  ...STANDING,
  hip: [-4, 38],
  torso: 6,
  arm: { offset: [6.5, -1, 8], swivel: 35 },
});
const POWER_CATCH = { ...FRONT_RACK, hip: [-7, 34], torso: 14 };
const SQUAT_CATCH = { ...UPRIGHT_SQUAT, arm: FRONT_RACK_ARM };
const RACKED = { ...FRONT_RACK, pauseMs: 500 };
const CLEAN_PULL = [BAR_ON_FLOOR, AT_KNEES, EXTENSION, HIGH_PULL, TURNOVER];
const LOWERING = [
  { ...TURNOVER, hip: STANDING.hip, torso: -3 },
  { ...HIGH_PULL, ...LOCKOUT, shrug: 0, arm: HIGH_PULL.arm },
  LOCKOUT,
];

const HANG_CLEAN = [HANG, ...CLEAN_PULL.slice(2), POWER_CATCH, RACKED, ...LOWERING];
const PULL_FINISH = { ...EXTENSION, arm: { offset: [8, -8, 6], swivel: 70 }, pauseMs: 60 };

const WIDE_ARM = { angles: [-4], depth: [28], swivel: 80 };
const SNATCH_PULL = [
  { ...BAR_ON_FLOOR, hip: [-15, 24.5], torso: 60, arm: WIDE_ARM },
  { ...AT_KNEES, hip: [-14, 37], torso: 55, arm: WIDE_ARM },
  { ...EXTENSION, arm: { ...WIDE_ARM, angles: [19] } },
  HIGH_PULL,
];
const BAR_PAST_FACE = passThrough({
  ...STANDING,
  hip: [-4, 37],
  torso: 4,
  head: -8,
  arm: { offset: [7.5, 9, 14], swivel: 80 },
});
const SNATCH_FINISH = [
  { ...BAR_OVERHEAD, pauseMs: 600 },
  { ...BAR_PAST_FACE, hip: STANDING.hip, torso: -3 },
  ...LOWERING.slice(1),
  AT_KNEES,
];

const JERK_ARM = { offset: [5, 2, 8], swivel: -20 };

const JERK_RACK = { ...FRONT_RACK, head: -10, arm: JERK_ARM };
const SPLIT = {
  hip: [1, 35],
  head: 14,
  leg: { at: [17, 3] },
  farLeg: { at: [-25, 7.2], foot: 48 },
  arm: OVERHEAD_ARM,
  pauseMs: 500,
};
const JERK_LOCKOUT = { ...STANDING, head: 14, arm: OVERHEAD_ARM, pauseMs: 500 };
const BAR_AT_FOREHEAD = passThrough({ ...JERK_RACK, arm: { offset: [6, 14, 7], swivel: 45 } });
const PRESS = [JERK_RACK, BAR_AT_FOREHEAD, JERK_LOCKOUT, BAR_AT_FOREHEAD, JERK_RACK];
const JERK = [
  JERK_RACK,
  { ...JERK_RACK, hip: [-2, 36.5], torso: 0, pauseMs: 20 },
  passThrough({
    hip: [1.5, 47.6],
    torso: -5,
    head: -12,
    leg: TIPTOE_LEG,
    arm: { offset: [6, 11, 7], swivel: 35 },
  }),
  SPLIT,
  JERK_LOCKOUT,
  BAR_AT_FOREHEAD,
];

const FREE_ARM = { onChest: [-8, -26, 10] };
const ONE_ARM_OVERHEAD = { ...STANDING, head: 14, arm: OVERHEAD_ARM, pauseMs: 600 };

function createLift(poses, tilePose, load = FLOOR_BARBELL) {
  return {
    poses,
    tileIndex: poses.indexOf(tilePose),
    isLoop: true,
    stepMs: 330,
    equipment: [load],
  };
}

function createOneArmSnatch(poses, tilePose, load) {
  const lift = createLift(poses, tilePose, load);
  return { ...lift, poses: varyPoses(poses, { farArm: FREE_ARM }) };
}

const POWER_SNATCH_CATCH = { ...OVERHEAD_SQUAT, hip: [-7, 33], torso: 23 };
const BELL_AT_HIPS = passThrough({
  ...STANDING,
  hip: [-1, 43.4],
  torso: 8,
  arm: { angles: [20], swivel: 70 },
  prop: [2.4, -6.6],
});
const BELL_AT_CHEST = passThrough({
  ...STANDING,
  torso: -4,
  arm: { offset: [19, 1], swivel: 85 },
  prop: [7, 1],
});

const BELL_OVERHEAD = { ...ONE_ARM_OVERHEAD, prop: [-5, -4] };
const OVERHEAD_CATCH = { ...POWER_SNATCH_CATCH, arm: OVERHEAD_ARM };

/** The pose's `prop` leads from the hand to the bell. */
function drawSwingingBell(skeleton) {
  return drawKettlebell('grip', ...skeleton.prop)(skeleton);
}

export const OLYMPIC_LIFT_FIGURES = {
  'power-clean': createLift(
    [...CLEAN_PULL, POWER_CATCH, RACKED, ...LOWERING, AT_KNEES],
    POWER_CATCH,
  ),
  'hang-clean': createLift(HANG_CLEAN, HANG),
  clean: createLift(
    [...CLEAN_PULL, SQUAT_CATCH, passThrough(POWER_CATCH), RACKED, ...LOWERING, AT_KNEES],
    SQUAT_CATCH,
  ),
  'clean-and-jerk': createLift(
    [
      ...CLEAN_PULL,
      SQUAT_CATCH,
      passThrough(POWER_CATCH),
      ...JERK,
      JERK_RACK,
      ...LOWERING,
      AT_KNEES,
    ],
    SPLIT,
  ),
  'split-jerk': createLift(JERK, SPLIT),
  snatch: createLift(
    [
      ...SNATCH_PULL,
      BAR_PAST_FACE,
      OVERHEAD_SQUAT,
      passThrough(POWER_SNATCH_CATCH),
      ...SNATCH_FINISH,
    ],
    OVERHEAD_SQUAT,
  ),
  'power-snatch': createLift(
    [...SNATCH_PULL, BAR_PAST_FACE, POWER_SNATCH_CATCH, ...SNATCH_FINISH],
    POWER_SNATCH_CATCH,
  ),
  'high-pull': createLift(
    [BAR_ON_FLOOR, AT_KNEES, EXTENSION, PULL_FINISH, LOCKOUT, AT_KNEES],
    PULL_FINISH,
  ),
  'clean-pull': createLift([BAR_ON_FLOOR, AT_KNEES, EXTENSION, LOCKOUT, AT_KNEES], EXTENSION),
  'hang-snatch': createLift(
    [
      { ...HANG, arm: WIDE_ARM },
      ...SNATCH_PULL.slice(2),
      BAR_PAST_FACE,
      POWER_SNATCH_CATCH,
      ...SNATCH_FINISH.slice(0, -1),
    ],
    POWER_SNATCH_CATCH,
  ),
  'push-jerk': createLift(
    JERK.map((pose) => (pose === SPLIT ? OVERHEAD_CATCH : pose)),
    OVERHEAD_CATCH,
  ),
  'clean-and-press': createLift(
    [...CLEAN_PULL, POWER_CATCH, ...PRESS, ...LOWERING, AT_KNEES],
    JERK_LOCKOUT,
  ),
  'dumbbell-clean': createLift(HANG_CLEAN, POWER_CATCH, DUMBBELL),
  'kettlebell-snatch': createOneArmSnatch(
    [
      { ...BAR_AT_KNEES, torso: 64, arm: { angles: [-40] }, prop: [-4.5, -5.4], pauseMs: 30 },
      BELL_AT_HIPS,
      BELL_AT_CHEST,
      BELL_OVERHEAD,
      BELL_AT_CHEST,
      BELL_AT_HIPS,
    ],
    BELL_OVERHEAD,
    drawSwingingBell,
  ),
  'dumbbell-snatch': createOneArmSnatch(
    [
      { ...BAR_ON_FLOOR, hip: [-14, 22], torso: 61 },
      AT_KNEES,
      EXTENSION,
      HIGH_PULL,
      BAR_PAST_FACE,
      OVERHEAD_CATCH,
      ONE_ARM_OVERHEAD,
      ...SNATCH_FINISH.slice(1),
    ],
    OVERHEAD_CATCH,
    DUMBBELL,
  ),
};
