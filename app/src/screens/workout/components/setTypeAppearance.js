/** `letter` takes the place of a working set's number. */
export const APPEARANCES_BY_SET_TYPE = {
  working: {
    title: 'Working set',
    subtitle: 'Counts for your loads and records',
    icon: 'barbell',
    color: 'lift',
  },
  warmUp: {
    letter: 'W',
    title: 'Warm-up',
    subtitle: 'On top of your working sets',
    icon: 'flame',
    color: 'run',
  },
  drop: {
    letter: 'D',
    title: 'Drop set',
    subtitle: 'Lighter, with no rest before it',
    icon: 'trending-down',
    color: 'assistant',
  },
  failed: {
    letter: 'F',
    title: 'Failed set',
    subtitle: 'Log the reps before the miss',
    icon: 'close',
    color: 'danger',
  },
};
