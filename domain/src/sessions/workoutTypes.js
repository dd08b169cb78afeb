/** By a run's `workoutType`. `focus` is what the scheduling rules read. */
export const WORKOUT_TYPES = {
  easy: {
    focus: 'easy',
    label: 'Easy run',
    purpose: 'Builds your aerobic base without tiring you for the harder days.',
  },
  recovery: {
    focus: 'easy',
    label: 'Recovery run',
    purpose: 'Short and very gentle, to loosen your legs between harder days.',
  },
  strides: {
    focus: 'easy',
    label: 'Easy run with strides',
    purpose: 'A few quick, relaxed bursts keep your stride light.',
  },
  runWalk: {
    focus: 'easy',
    label: 'Run/walk',
    purpose: 'Walking breaks let your legs get used to running, a little more each week.',
  },
  walk: {
    focus: 'easy',
    label: 'Brisk walk',
    purpose: 'Works your heart and lungs with little load on your joints.',
  },
  ride: {
    focus: 'easy',
    label: 'Easy ride',
    purpose: 'The work of an easy run, without the impact.',
  },
  long: {
    focus: 'long',
    label: 'Long run',
    purpose: 'Time on your feet builds the endurance that every distance needs.',
  },
  fastFinish: {
    focus: 'long',
    label: 'Long run, fast finish',
    purpose: 'Teaches you to hold a good pace on tired legs.',
  },
  tempo: {
    focus: 'tempo',
    label: 'Tempo run',
    purpose: 'Steady work at threshold raises the pace that you can hold.',
  },
  cruiseIntervals: {
    focus: 'tempo',
    label: 'Cruise intervals',
    purpose: 'Short jogs let you spend more time at threshold for less strain.',
  },
  fartlek: {
    focus: 'tempo',
    label: 'Fartlek',
    purpose: 'Surges within an easy run teach you to change pace.',
  },
  progression: {
    focus: 'tempo',
    label: 'Progression run',
    purpose: 'Starting easy and finishing strong trains your sense of pace.',
  },
  racePace: {
    focus: 'tempo',
    label: 'Race-pace run',
    purpose: 'Rehearses your race pace until it feels familiar.',
  },
  hills: {
    focus: 'interval',
    label: 'Hill repeats',
    purpose: 'Running uphill builds leg power with less impact than flat speed.',
  },
  shortRepeats: {
    focus: 'interval',
    label: 'Short intervals',
    purpose: 'Fast, short efforts make every slower pace feel easier.',
  },
  longRepeats: {
    focus: 'interval',
    label: 'Intervals',
    purpose: 'Hard efforts of a few minutes raise how much oxygen you can use.',
  },
  timeTrial: {
    focus: 'interval',
    label: 'Time trial',
    purpose: 'Your best even effort shows your fitness and updates your paces.',
  },
  race: {
    focus: 'race',
    label: 'Race day',
    purpose: 'What you trained for. Hold back at the start, and finish strong.',
  },
};

/** Returns the workout of a run that has only a `focus`. */
export function getDefaultWorkoutType(focus) {
  return focus === 'interval' ? 'longRepeats' : focus;
}

export function isWorkoutOfFocus(workoutType, focus) {
  return WORKOUT_TYPES[workoutType]?.focus === focus;
}

/** A walk or a ride can take a run's place in the week, but it is not running. */
export function isRunning({ workoutType }) {
  return workoutType !== 'walk' && workoutType !== 'ride';
}
