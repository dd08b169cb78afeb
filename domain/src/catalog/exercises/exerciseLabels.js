export const MOVEMENT_PATTERN_LABELS = {
  squat: 'Squat',
  hinge: 'Hip hinge',
  lunge: 'Lunge',
  hipExtension: 'Glutes',
  kneeFlexion: 'Leg curl',
  hipAbduction: 'Outer hips',
  calf: 'Calves',
  horizontalPush: 'Chest press',
  verticalPush: 'Overhead press',
  horizontalPull: 'Row',
  verticalPull: 'Overhead pull',
  rearShoulder: 'Rear shoulders',
  sideShoulder: 'Side shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  coreFront: 'Front core',
  coreSide: 'Side core',
  kneeExtension: 'Leg extension',
  hipAdduction: 'Inner thighs',
  chestFly: 'Chest fly',
  frontShoulder: 'Front shoulders',
  shrug: 'Shrug',
  forearm: 'Forearms',
  olympic: 'Olympic lift',
  carry: 'Carry',
  jump: 'Jump',
  conditioning: 'Conditioning',
};

export const REP_UNIT_LABELS = { rep: 'Reps', second: 'Seconds', metre: 'Meters' };

/** Follows the count in text such as "3 × 8" or "3 × 30 s". */
export const REP_UNIT_SUFFIXES = { rep: '', second: ' s', metre: ' m' };

/** The keys are body part slugs of react-native-body-highlighter. */
export const MUSCLE_LABELS = {
  abs: 'Abs',
  adductors: 'Inner thighs',
  biceps: 'Biceps',
  calves: 'Calves',
  chest: 'Chest',
  deltoids: 'Shoulders',
  forearm: 'Forearms',
  gluteal: 'Glutes',
  hamstring: 'Hamstrings',
  'lower-back': 'Lower back',
  obliques: 'Obliques',
  quadriceps: 'Quads',
  trapezius: 'Traps',
  triceps: 'Triceps',
  'upper-back': 'Upper back',
};
