import { BICEPS_EXERCISES } from './biceps.js';
import { CALF_EXERCISES } from './calf.js';
import { CARRY_EXERCISES } from './carry.js';
import { CHEST_FLY_EXERCISES } from './chestFly.js';
import { CONDITIONING_EXERCISES } from './conditioning.js';
import { CORE_FRONT_EXERCISES } from './coreFront.js';
import { CORE_SIDE_EXERCISES } from './coreSide.js';
import { createExerciseSearch } from './exerciseSearch.js';
import { FOREARM_EXERCISES } from './forearm.js';
import { FRONT_SHOULDER_EXERCISES } from './frontShoulder.js';
import { HINGE_EXERCISES } from './hinge.js';
import { HIP_ABDUCTION_EXERCISES } from './hipAbduction.js';
import { HIP_ADDUCTION_EXERCISES } from './hipAdduction.js';
import { HIP_EXTENSION_EXERCISES } from './hipExtension.js';
import { HORIZONTAL_PULL_EXERCISES } from './horizontalPull.js';
import { HORIZONTAL_PUSH_EXERCISES } from './horizontalPush.js';
import { JUMP_EXERCISES } from './jump.js';
import { KNEE_EXTENSION_EXERCISES } from './kneeExtension.js';
import { KNEE_FLEXION_EXERCISES } from './kneeFlexion.js';
import { LUNGE_EXERCISES } from './lunge.js';
import { OLYMPIC_EXERCISES } from './olympic.js';
import { REAR_SHOULDER_EXERCISES } from './rearShoulder.js';
import { SHRUG_EXERCISES } from './shrug.js';
import { SIDE_SHOULDER_EXERCISES } from './sideShoulder.js';
import { SQUAT_EXERCISES } from './squat.js';
import { TRICEPS_EXERCISES } from './triceps.js';
import { VERTICAL_PULL_EXERCISES } from './verticalPull.js';
import { VERTICAL_PUSH_EXERCISES } from './verticalPush.js';

export * from './exerciseLabels.js';

/**
 * Order is significant: within a pattern, entries are in descending order of preference, and the
 * planner selects the first that the athlete's equipment, level and injuries allow.
 */
export const EXERCISES = [
  ...SQUAT_EXERCISES,
  ...HINGE_EXERCISES,
  ...LUNGE_EXERCISES,
  ...HIP_EXTENSION_EXERCISES,
  ...KNEE_FLEXION_EXERCISES,
  ...HIP_ABDUCTION_EXERCISES,
  ...CALF_EXERCISES,
  ...HORIZONTAL_PUSH_EXERCISES,
  ...VERTICAL_PUSH_EXERCISES,
  ...HORIZONTAL_PULL_EXERCISES,
  ...VERTICAL_PULL_EXERCISES,
  ...REAR_SHOULDER_EXERCISES,
  ...SIDE_SHOULDER_EXERCISES,
  ...BICEPS_EXERCISES,
  ...TRICEPS_EXERCISES,
  ...CORE_FRONT_EXERCISES,
  ...CORE_SIDE_EXERCISES,
  ...KNEE_EXTENSION_EXERCISES,
  ...HIP_ADDUCTION_EXERCISES,
  ...CHEST_FLY_EXERCISES,
  ...FRONT_SHOULDER_EXERCISES,
  ...SHRUG_EXERCISES,
  ...FOREARM_EXERCISES,
  ...OLYMPIC_EXERCISES,
  ...CARRY_EXERCISES,
  ...JUMP_EXERCISES,
  ...CONDITIONING_EXERCISES,
];

const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

export function findExercise(exerciseId) {
  return EXERCISES_BY_ID.get(exerciseId);
}

export const searchExercises = createExerciseSearch(EXERCISES);
