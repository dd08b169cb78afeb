import { createStep } from './runWorkouts.js';

/** Each earned week advances one stage. After the last, the athlete runs without breaks. */
export const RUN_WALK_STAGES = [
  { runMin: 1, walkMin: 2, totalMin: 24 },
  { runMin: 1.5, walkMin: 1.5, totalMin: 25 },
  { runMin: 3, walkMin: 2, totalMin: 26 },
  { runMin: 5, walkMin: 2, totalMin: 27 },
  { runMin: 8, walkMin: 2, totalMin: 28 },
  { runMin: 11, walkMin: 1, totalMin: 29 },
  { runMin: 15, walkMin: 1, totalMin: 30 },
  { runMin: 20, walkMin: 2, totalMin: 31 },
  { runMin: 25, walkMin: 1, totalMin: 33 },
  { runMin: 30, walkMin: 1, totalMin: 36 },
];

const MIN_SHORTENED_RUN_MIN = 3;

export function createRunWalkSteps(durationMin, stageIndex) {
  const { runMin, walkMin } = RUN_WALK_STAGES[stageIndex];
  const warmUpMin = durationMin < 20 ? 3 : 5;
  const steps = [createStep('warmUp', null, warmUpMin)];
  let remainingMin = durationMin - warmUpMin;

  // The last run is shortened to fit.
  while (remainingMin - walkMin >= Math.min(runMin, MIN_SHORTENED_RUN_MIN)) {
    const repeatRunMin = Math.min(runMin, remainingMin - walkMin);
    steps.push(createStep('run', 2, repeatRunMin), createStep('walk', null, walkMin));
    remainingMin -= repeatRunMin + walkMin;
  }
  return [...steps.slice(0, -1), createStep('coolDown', null, walkMin + remainingMin)];
}
