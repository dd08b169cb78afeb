const LOWER_BODY_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'hipExtension',
  'kneeFlexion',
  'hipAbduction',
  'calf',
];

export const PATTERNS_BY_MUSCLE_GROUP = {
  legs: LOWER_BODY_PATTERNS,
  chest: ['horizontalPush'],
  back: ['horizontalPull', 'verticalPull'],
  shoulders: ['verticalPush', 'sideShoulder', 'rearShoulder'],
  arms: ['biceps', 'triceps'],
  core: ['coreFront', 'coreSide'],
};

/** The patterns to try, in order, when the athlete can do no exercise of a pattern. */
export const FALLBACK_PATTERNS = {
  squat: ['lunge', 'hipExtension', 'hinge', 'kneeFlexion', 'hipAbduction', 'calf'],
  hinge: ['hipExtension', 'kneeFlexion', 'lunge', 'calf'],
  lunge: ['squat', 'hipExtension', 'hipAbduction', 'kneeFlexion', 'coreSide'],
  hipExtension: ['hinge', 'kneeFlexion', 'hipAbduction', 'calf'],
  kneeFlexion: ['hipAbduction', 'hipExtension', 'coreSide'],
  hipAbduction: ['calf', 'coreSide'],
  calf: ['hipAbduction', 'coreSide'],
  horizontalPush: ['verticalPush', 'triceps', 'sideShoulder', 'coreFront'],
  verticalPush: ['horizontalPush', 'sideShoulder', 'triceps', 'coreFront'],
  horizontalPull: ['verticalPull', 'rearShoulder', 'biceps', 'coreSide'],
  verticalPull: ['horizontalPull', 'rearShoulder', 'biceps', 'coreSide'],
  rearShoulder: ['biceps', 'coreSide'],
  sideShoulder: ['triceps', 'coreFront'],
  biceps: ['rearShoulder', 'coreSide'],
  triceps: ['sideShoulder', 'coreFront'],
  coreFront: ['coreSide'],
  coreSide: ['coreFront'],
};

export function isLowerBody(exercise) {
  return LOWER_BODY_PATTERNS.includes(exercise.pattern);
}

export function isPull(exercise) {
  return exercise.pattern === 'horizontalPull' || exercise.pattern === 'verticalPull';
}
