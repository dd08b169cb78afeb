import { estimateKnownLifts, getEstimate, getEstimateMaxKg } from '../lifting/strength.js';
import { applySetLogs, isSetImplausible } from '../lifting/workoutResults.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { getLiftingContext } from './weekContexts.js';
import { listWeeks } from './weekLifecycle.js';

/**
 * Returns the lifting context for prescribing an exercise on `date`, with every set of `records`
 * that the plan has not yet counted applied. Without a plan, it starts from the profile's known lifts.
 */
export function readLiftingContext(records, date) {
  const profile = records.profile[PROFILE_ID];
  const week = listWeeks(records).findLast(
    ({ startDate, trainingState }) => startDate <= date && trainingState,
  );
  const strength = week?.trainingState.strength ?? estimateKnownLifts(profile.knownLifts, profile);
  const setLogs = Object.values(records.setLog).filter(
    (setLog) => !week || setLog.date >= week.startDate || !(setLog.exerciseId in strength),
  );

  const lifter = { profile, strength, customExercises: records.customExercise };
  return {
    ...(week && getLiftingContext(week, lifter)),
    lifter: { ...lifter, strength: applySetLogs(lifter, setLogs).strength },
  };
}

/** Returns whether `set` is so far beyond the athlete's estimate that the app should ask before saving it. */
export function isSetUnusual(set, { exercise, lifter }) {
  const context = { exercise, profile: lifter.profile };
  return isSetImplausible(set, {
    ...context,
    isGuess: !lifter.strength[exercise.id],
    maxKg: getEstimateMaxKg(getEstimate(exercise, lifter), context),
  });
}
