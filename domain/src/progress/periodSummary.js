import { summarizeBodyWeight } from './bodyWeight.js';
import { listLiftProgress } from './liftProgress.js';
import { assessProgress } from './progressAssessment.js';
import { summarizeThresholdPace } from './thresholdPace.js';
import { summarizeWeeklyTraining } from './weeklyTraining.js';

/** Returns the charts of the period from `startDate`. `assessment` is null until a set or run is logged. */
export function summarizePeriod(history, { startDate, today, profile, customExercises }) {
  const { bestSets, weighIns, weekTotals, thresholdPaces, logDates } = history;
  const { weightUnit, distanceUnit } = profile;
  const { firstLogDate } = logDates;
  const charts = {
    lifts: listLiftProgress(bestSets, { startDate, profile, customExercises }),
    weeks: summarizeWeeklyTraining(weekTotals, { startDate, firstLogDate, today, distanceUnit }),
    pace: summarizeThresholdPace(thresholdPaces, { startDate, today, distanceUnit }),
    weight: summarizeBodyWeight(weighIns, { startDate, weightUnit }),
  };
  const assessment = firstLogDate && assessProgress({ ...charts, ...logDates }, { profile, today });
  return { ...charts, assessment };
}
