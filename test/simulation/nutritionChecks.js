import {
  calculateDayTargets,
  countDaysBetween,
  isRunning,
  createTargetsRecord,
  listWeekDates,
  sumBy,
} from '@kilomile/domain';

// More than any lift of a day burns.
const LIFT_ALLOWANCE_KCAL_PER_KG = 12;

function isCarbLoadingDate({ raceGoal }, date) {
  const isLongRace = ['halfMarathon', 'marathon'].includes(raceGoal?.distance);
  return isLongRace && [1, 2].includes(countDaysBetween(date, raceGoal.date));
}

/** Returns a description of every nutrition limit that the days of the week `weekId` break. */
export function listNutritionProblems({ profile, weekId, sessions }) {
  const targets = createTargetsRecord(profile, weekId);
  const { macroWeightKg, restingKcal } = targets.derivation;
  const days = listWeekDates(weekId).map((date) => {
    const day = calculateDayTargets({ targets, sessions, date });
    const runs = sessions.filter(
      (session) => session.date === date && session.runTarget && session.state !== 'skipped',
    );
    return {
      ...day,
      isCarbLoading: isCarbLoadingDate(profile, date),
      aerobicKm: sumBy(runs, (run) => run.runTarget.distanceKm),
      runKm: sumBy(
        runs.filter((run) => isRunning(run) && run.workoutType !== 'runWalk'),
        (run) => run.runTarget.distanceKm,
      ),
      spareKcalPerKg: (day.kcal - restingKcal) / profile.weightKg,
    };
  });
  const mayExceedLimit = (day) =>
    day.isCarbLoading || day.spareKcalPerKg <= day.aerobicKm + LIFT_ALLOWANCE_KCAL_PER_KG;
  const meanRatio = sumBy(days, (day) => day.kcal) / days.length / targets.kcal;

  const resultsByLimit = {
    'weekly average': meanRatio >= 0.99 && (meanRatio <= 1.01 || days.some(mayExceedLimit)),
    'daily drop': days.every((day) => day.kcal >= 0.85 * targets.kcal),
    'daily rise': days.every(
      (day) => day.kcal - targets.kcal <= 0.15 * targets.kcal || mayExceedLimit(day),
    ),
    'training floor': days.every((day) => day.spareKcalPerKg >= day.runKm - 0.01),
    'carb loading': days.every((day) => !day.isCarbLoading || day.carbsG >= 8 * profile.weightKg),
    'level protein': days.every((day) => day.proteinG === targets.proteinG),
    'kcal floor': days.every((day) => day.kcal >= Math.min(1200, targets.kcal)),
    'carb floor': days.every((day) => day.carbsG >= Math.floor(2 * macroWeightKg)),
    'fat floor': days.every((day) => day.fatG >= Math.floor(0.6 * macroWeightKg)),
  };
  return Object.keys(resultsByLimit)
    .filter((limit) => !resultsByLimit[limit])
    .map((limit) => `${weekId} breaks the ${limit}`);
}
