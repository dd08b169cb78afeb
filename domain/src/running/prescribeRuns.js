import { sumBy } from '../collections/collections.js';
import { WORKOUT_TYPES } from '../sessions/workoutTypes.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { createRunTarget } from './runSteps.js';
import { distributeDistance, getMaxRunMinutes, roundDistances } from './runVolume.js';
import { isHardWorkout, selectWorkoutTypes } from './workoutSelection.js';
import { getTypicalPace } from './zones.js';

// The share of a week's running time that may be spent in work steps.
const MAX_HARD_SHARE = 0.2;

function selectWorkouts(runs, { totalKm, limits, workoutOptions }) {
  const easyPace = getTypicalPace(limits.runner.thresholdPaceSecPerKm, 2);
  const timedRuns = distributeDistance(runs, totalKm, limits).map(({ focus, distanceKm }) => ({
    focus,
    durationMin: (distanceKm * easyPace) / SEC_PER_MIN,
  }));
  const workoutTypes = selectWorkoutTypes(timedRuns, workoutOptions);
  const hardCount = workoutTypes.filter(isHardWorkout).length;
  const maxHardMin = (sumBy(timedRuns, (run) => run.durationMin) * MAX_HARD_SHARE) / hardCount;
  return runs.map((run, index) => ({ ...run, workoutType: workoutTypes[index], maxHardMin }));
}

/**
 * Returns `runs` with their `workoutType`, `focus` and `runTarget`, covering `totalKm` and never
 * more than `maxTotalKm`. Runs of the type 'easy' get a workout chosen by `workoutOptions`.
 */
export function prescribeRuns(runs, { totalKm, maxTotalKm, limits, workoutOptions, distanceUnit }) {
  const { runner } = limits;
  const isTimed = runs.some(({ workoutType }) => workoutType !== 'easy');
  const workouts = isTimed ? runs : selectWorkouts(runs, { totalKm, limits, workoutOptions });
  const sizedRuns = distributeDistance(workouts, totalKm, limits);

  return (isTimed ? sizedRuns : roundDistances(sizedRuns, { distanceUnit, maxTotalKm })).map(
    (run) => {
      const { workoutType, distanceKm, maxHardMin } = run;
      const maxMinutes = getMaxRunMinutes(run, runner);
      const runTarget = createRunTarget(workoutType, {
        distanceKm,
        maxMinutes,
        maxHardMin,
        runner,
      });
      return { ...run, focus: WORKOUT_TYPES[workoutType].focus, runTarget };
    },
  );
}
