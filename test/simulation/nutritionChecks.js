import {
  calculateDayTargets,
  calculateTargets,
  createTargetsRecord,
  listWeekDates,
  sumBy,
} from '@kilomile/domain';

/** Returns a description of every nutrition limit that the days of the week `weekId` break. */
export function listNutritionProblems({ profile, weekId, sessions }) {
  const targets = createTargetsRecord(profile, weekId);
  const { macroWeightKg } = calculateTargets(profile, weekId).derivation;
  const days = listWeekDates(weekId).map((date) =>
    calculateDayTargets({ targets, sessions, date }),
  );

  const resultsByLimit = {
    'weekly average':
      Math.abs(sumBy(days, (day) => day.kcal) / days.length / targets.kcal - 1) <= 0.01,
    'daily shift': days.every((day) => Math.abs(day.kcal - targets.kcal) <= 0.15 * targets.kcal),
    'level protein': days.every((day) => day.proteinG === targets.proteinG),
    'kcal floor': days.every((day) => day.kcal >= Math.min(1200, targets.kcal)),
    'carb floor': days.every((day) => day.carbsG >= Math.floor(2 * macroWeightKg)),
    'fat floor': days.every((day) => day.fatG >= Math.floor(0.6 * macroWeightKg)),
  };
  return Object.keys(resultsByLimit)
    .filter((limit) => !resultsByLimit[limit])
    .map((limit) => `${weekId} breaks the ${limit}`);
}
