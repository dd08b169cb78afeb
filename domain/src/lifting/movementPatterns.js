const LOWER_BODY_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'hipExtension',
  'kneeFlexion',
  'hipAbduction',
  'calf',
  'kneeExtension',
  'hipAdduction',
  'olympic',
  'jump',
  'conditioning',
];

export const PATTERNS_BY_MUSCLE_GROUP = {
  legs: LOWER_BODY_PATTERNS,
  chest: ['horizontalPush', 'chestFly'],
  back: ['horizontalPull', 'verticalPull', 'shrug'],
  shoulders: ['verticalPush', 'sideShoulder', 'rearShoulder', 'frontShoulder'],
  arms: ['biceps', 'triceps', 'forearm'],
  core: ['coreFront', 'coreSide', 'carry'],
};

/** The patterns to try, in order, when the athlete can do no exercise of a pattern. */
export const FALLBACK_PATTERNS = {
  squat: ['kneeExtension', 'lunge', 'hipExtension', 'hinge', 'kneeFlexion', 'hipAbduction', 'calf'],
  hinge: ['hipExtension', 'kneeFlexion', 'lunge', 'calf'],
  lunge: ['squat', 'kneeExtension', 'hipExtension', 'hipAbduction', 'kneeFlexion', 'coreSide'],
  hipExtension: ['hinge', 'kneeFlexion', 'hipAbduction', 'calf'],
  kneeFlexion: ['hipAbduction', 'hipExtension', 'coreSide'],
  hipAbduction: ['calf', 'coreSide'],
  calf: ['hipAbduction', 'coreSide'],
  horizontalPush: ['chestFly', 'verticalPush', 'triceps', 'sideShoulder', 'coreFront'],
  verticalPush: ['horizontalPush', 'chestFly', 'sideShoulder', 'triceps', 'coreFront'],
  horizontalPull: ['verticalPull', 'rearShoulder', 'biceps', 'coreSide'],
  verticalPull: ['horizontalPull', 'rearShoulder', 'biceps', 'coreSide'],
  rearShoulder: ['biceps', 'coreSide'],
  sideShoulder: ['triceps', 'coreFront'],
  biceps: ['rearShoulder', 'coreSide'],
  triceps: ['sideShoulder', 'coreFront'],
  coreFront: ['coreSide'],
  coreSide: ['coreFront'],
  kneeExtension: ['squat', 'lunge', 'hipExtension', 'calf'],
  hipAdduction: ['lunge', 'coreSide'],
  chestFly: ['horizontalPush', 'triceps', 'coreFront'],
  frontShoulder: ['sideShoulder', 'verticalPush', 'coreFront'],
  shrug: ['rearShoulder', 'horizontalPull', 'coreSide'],
  forearm: ['biceps', 'coreSide'],
  olympic: ['jump', 'hinge', 'squat', 'coreFront'],
  carry: ['coreSide', 'forearm', 'coreFront'],
  jump: ['squat', 'calf', 'hipExtension'],
  conditioning: ['jump', 'lunge', 'coreFront'],
};

export function isLowerBody(exercise) {
  return LOWER_BODY_PATTERNS.includes(exercise.pattern);
}

export function isPull(exercise) {
  return exercise.pattern === 'horizontalPull' || exercise.pattern === 'verticalPull';
}
