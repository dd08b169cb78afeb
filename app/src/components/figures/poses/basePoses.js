// Limbs and poses that several groups share. "Add an exercise" in docs/development.md has the format.

export const PLANTED_LEG = { at: [0, 3] };
export const TIPTOE_LEG = { at: [2.7, 6.8], foot: 40 };

export const HANGING_ARM = { angles: [0, 2] };
export const FORWARD_ARM = { angles: [88, 92] };
export const OVERHEAD_ARM = { angles: [180], depth: [10], swivel: 90 };
export const BACK_RACK_ARM = { onChest: [-4, 1.5, 14], swivel: 180 };
export const FRONT_RACK_ARM = { offset: [4, 2.2, 9], swivel: -50 };
export const SHOULDER_RACK_ARM = { onChest: [6.5, 2.5, 3] };
export const GOBLET_ARM = { onChest: [10.5, -3] };
export const CROSSED_ARM = { onChest: [5.5, -1.5, -8] };
export const HAND_ON_HIP = { onChest: [1, -20], swivel: 45 };
export const FRONT_HAND_ON_HIP = { onChest: [-1, -20], swivel: 170 };
export const FRONT_FAR_HAND_ON_HIP = { onChest: [1, -20], swivel: 170 };
export const SEAT_HANDLE_ARM = { onChest: [3, -27], swivel: 30 };
export const FLOOR_ARM = { angles: [78, 89] };

export const STANDING = { hip: [1.5, 43.9], leg: PLANTED_LEG, arm: HANGING_ARM };
export const FRONT_STANDING = {
  hip: [0, 43.9],
  leg: { at: [6, 3], swivel: 75 },
  arm: { angles: [8, 4] },
};
export const SEATED = { hip: [0, 26], leg: { at: [22, 3] }, arm: SEAT_HANDLE_ARM };
export const FRONT_SEATED = {
  hip: [0, 26],
  leg: { angles: [70, 0], depth: [65, 0] },
  arm: { angles: [12, 0] },
};
export const ON_BENCH = { hip: [0, 26.5], torso: -90, leg: { at: [20, 3] } };
export const SUPINE = { hip: [0, 5.4], torso: -90, leg: { at: [24, 3] }, arm: FLOOR_ARM };
export const PRONE = { hip: [0, 5.4], torso: 90, head: -8, leg: { angles: [-85, -89], foot: 160 } };
export const KNEELING_LEG = { angles: [0, -89], foot: 165 };
export const ALL_FOURS = {
  hip: [0, 24.5],
  torso: 73,
  head: 10,
  leg: KNEELING_LEG,
  arm: { angles: [0] },
};
export const STAGGERED = { hip: [0, 42], torso: 4, leg: { at: [8, 3] }, farLeg: { at: [-11, 3] } };
export const ON_DECLINE = { hip: [0, 33], torso: -108, leg: { angles: [108, 15] } };
export const CHEST_SUPPORTED = { hip: [0, 34], torso: 52, leg: { at: [-27, 7.4], foot: 52 } };
export const BRACED_ON_BENCH = {
  hip: [-10, 41],
  torso: 70,
  leg: { at: [-23, 3] },
  farLeg: PLANTED_LEG,
  farArm: { at: [27, 23] },
};
export const PRONE_FROM_ABOVE = {
  hip: [0, 30],
  torso: 90,
  leg: { angles: [-89], foot: 150 },
  farLeg: { angles: [-91], foot: 30 },
};
export const SUPINE_FROM_HEAD = {
  hip: [0, 5.6],
  lean: 90,
  leg: { angles: [170, 4], depth: [-42, -25] },
};

// Front views, on the far forearm.
export const SIDE_PLANK = {
  shoulder: [-24, 25.7],
  torso: -73,
  arm: FRONT_HAND_ON_HIP,
  farArm: { angles: [0, -90], depth: [0, 55] },
  leg: { at: [39.8, 8.6], swivel: 90, foot: -73 },
  farLeg: { at: [38.3, 3.6], swivel: 90, foot: -110 },
};
export const SIDE_PLANK_REST = { ...SIDE_PLANK, shoulder: [-21, 22.8], torso: -68, curl: 28 };

export const UNDER_BAR = { ...STANDING, hip: [2, 43.9], torso: 8, arm: BACK_RACK_ARM };
export const FRONT_RACK = { ...STANDING, hip: [0.5, 43.9], torso: -3, arm: FRONT_RACK_ARM };
export const SQUAT = { ...STANDING, hip: [-9.5, 19.5], torso: 35, head: -12 };
export const UPRIGHT_SQUAT = { ...STANDING, hip: [-8.8, 18.5], torso: 19, head: -10 };
export const BAR_OVERHEAD = {
  ...STANDING,
  torso: 3,
  head: 8,
  arm: { angles: [181], depth: [28], swivel: 90 },
};
export const OVERHEAD_SQUAT = {
  ...UPRIGHT_SQUAT,
  torso: 29,
  arm: { angles: [182], depth: [28], swivel: 90 },
};

// In these three, the hands are over the midfoot.
export const BAR_ON_FLOOR = {
  ...STANDING,
  hip: [-16, 28.8],
  torso: 62,
  head: -8,
  arm: { angles: [-4] },
};
export const BAR_AT_KNEES = { ...STANDING, hip: [-13.5, 38.8], torso: 51, arm: { angles: [-3] } };
export const LOCKOUT = { ...STANDING, torso: -2, arm: { angles: [9] } };

/** Returns `poses` with the same `changes` in each. */
export function varyPoses(poses, changes) {
  return poses.map((pose) => ({ ...pose, ...changes }));
}

/** Returns one pose for each of `arms`. */
export function moveArm(pose, ...arms) {
  return arms.map((arm) => ({ ...pose, arm }));
}

/** Returns one pose for each of `legs`. */
export function moveLeg(pose, ...legs) {
  return legs.map((leg) => ({ ...pose, leg }));
}

/** The movement does not slow down at the returned pose. */
export function passThrough(pose) {
  return { ...pose, pauseMs: 0 };
}

export function holdPose(pose) {
  return { ...pose, pauseMs: 2000 };
}

export function swapLegs(pose) {
  return { ...pose, leg: pose.farLeg, farLeg: pose.leg };
}
