import { createExercise } from './createExercise.js';

const PATTERN_DEFAULTS = {
  pattern: 'carry',
  isCompound: true,
  isPlannable: false,
  repUnit: 'metre',
};

export const CARRY_EXERCISES = [
  {
    id: 'farmers-carry',
    name: 'Farmer’s carry',
    aliases: ['farmer’s walk', 'loaded carry'],
    primaryMuscles: ['forearm', 'trapezius'],
    secondaryMuscles: ['obliques', 'gluteal', 'abs'],
    equipment: ['dumbbells'],
    loadedAreas: ['hip', 'ankle', 'lowerBack', 'shoulder', 'wrist'],
    level: 'beginner',
    loadType: 'dumbbell',
    implementCount: 2,
    strengthRatio: 0.7,
    repRange: [20, 60],
    steps: [
      'Stand up with a heavy weight in each hand.',
      'Walk with short, quick steps.',
      'Set them down with a flat back.',
    ],
    cues: ['Walk tall', 'Grip hard'],
    mistakes: ['Shoulders slumping', 'Weights swinging'],
  },
  {
    id: 'suitcase-carry',
    name: 'Suitcase carry',
    aliases: ['one-arm farmer’s carry'],
    primaryMuscles: ['obliques', 'forearm'],
    secondaryMuscles: ['trapezius', 'gluteal', 'abs'],
    equipment: ['dumbbells'],
    loadedAreas: ['hip', 'ankle', 'lowerBack', 'shoulder', 'wrist'],
    level: 'beginner',
    loadType: 'dumbbell',
    strengthRatio: 0.6,
    repRange: [20, 40],
    isUnilateral: true,
    steps: [
      'Stand up with a weight in one hand.',
      'Walk without leaning.',
      'Change hands and walk back.',
    ],
    cues: ['Shoulders level', 'Weight off your thigh'],
    mistakes: ['Leaning sideways', 'Rushing'],
  },
].map((fields) => createExercise(PATTERN_DEFAULTS, fields));
