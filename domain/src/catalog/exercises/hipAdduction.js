import { createExercise } from './createExercise.js';

const PATTERN_DEFAULTS = { pattern: 'hipAdduction', isCompound: false };

export const HIP_ADDUCTION_EXERCISES = [
  {
    id: 'machine-hip-adduction',
    name: 'Machine hip adduction',
    aliases: ['hip adduction', 'adductor machine', 'inner thigh machine', 'adductor'],
    primaryMuscles: ['adductors'],
    secondaryMuscles: [],
    equipment: ['machine'],
    loadedAreas: ['hip'],
    level: 'beginner',
    loadType: 'stack',
    strengthRatio: 0.95,
    repRange: [10, 20],
    steps: [
      'Sit with the pads inside your knees.',
      'Squeeze your legs together.',
      'Open slowly into a mild stretch.',
    ],
    cues: ['Back on the pad', 'Pause when closed'],
    mistakes: ['Starting too wide', 'Letting the pads fly open'],
  },
  {
    id: 'side-lying-hip-adduction',
    name: 'Side-lying hip adduction',
    aliases: ['inner thigh lift'],
    primaryMuscles: ['adductors'],
    secondaryMuscles: [],
    equipment: [],
    loadedAreas: ['hip'],
    level: 'beginner',
    loadType: 'bodyweight',
    repRange: [12, 20],
    isUnilateral: true,
    steps: [
      'Lie on your side, top foot planted in front of you.',
      'Lift your straight bottom leg.',
      'Lower slowly.',
    ],
    cues: ['Hips stacked', 'Lead with the heel'],
    mistakes: ['Rolling backward', 'Bending the knee'],
  },
].map((fields) => createExercise(PATTERN_DEFAULTS, fields));
