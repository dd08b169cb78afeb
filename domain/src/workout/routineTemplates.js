import { selectExercise } from '../lifting/exerciseSelection.js';
import { completeRoutineSlots, createRoutineSlot } from './routineDrafts.js';

const PATTERNS_BY_TEMPLATE_NAME = {
  'Full body': ['squat', 'horizontalPush', 'horizontalPull', 'hinge', 'coreFront'],
  Push: ['horizontalPush', 'verticalPush', 'chestFly', 'sideShoulder', 'triceps'],
  Pull: ['verticalPull', 'horizontalPull', 'rearShoulder', 'biceps'],
  Legs: ['squat', 'hinge', 'lunge', 'kneeFlexion', 'calf'],
};

/** Returns the `{ name, exerciseSlots }` of common routines, for the athlete's level and `limits`. */
export function listRoutineTemplates({ profile, limits }) {
  const templates = Object.entries(PATTERNS_BY_TEMPLATE_NAME).map(([name, patterns]) => {
    const exerciseSlots = [];
    for (const pattern of patterns) {
      const usedIds = new Set(exerciseSlots.map((slot) => slot.exerciseId));
      const exercise = selectExercise({ pattern }, { profile, limits, usedIds });
      // The planner's fallback can be of any pattern, such as a crunch in place of a press.
      if (patterns.includes(exercise?.pattern))
        exerciseSlots.push(createRoutineSlot({ id: pattern, exercise, profile }));
    }
    return { name, exerciseSlots: completeRoutineSlots(exerciseSlots) };
  });
  return templates.filter(({ exerciseSlots }) => exerciseSlots.length > 0);
}
