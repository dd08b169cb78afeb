import { formatNumber } from '../../numbers/numberText.js';
import { calculateFloorMarginKcal } from '../../nutrition/carbShifts.js';
import { sumNutrients } from '../../nutrition/mealItems.js';
import {
  MEAL_SLOT_LABELS,
  isMealPending,
  listMealsAndExtras,
  sumEatenNutrients,
} from '../../nutrition/meals.js';
import { getAverageTargets, getDayTargets } from '../athleteContext.js';
import { resolveDate } from '../intentDates.js';
import {
  createReply,
  formatBulletList,
  formatDayAdverb,
  formatDayPossessive,
  joinParagraphs,
} from '../replyText.js';

const NUTRIENT_UNITS = { kcal: 'kcal', proteinG: 'g protein', carbsG: 'g carbs', fatG: 'g fat' };

export function showRemaining(context, { day }) {
  const { records, today } = context;
  const date = resolveDate(day, today);
  const targets = getDayTargets(context, date);
  const meals = listMealsAndExtras(records.meal, date);
  const eaten = sumEatenNutrients(meals);

  const amounts = Object.entries(NUTRIENT_UNITS).map(([nutrient, unit]) => {
    const remainder = Math.round(targets[nutrient] - eaten[nutrient]);
    if (remainder < 0) return `${formatNumber(-remainder)} ${unit} over`;
    return `${formatNumber(remainder)} of ${formatNumber(targets[nutrient])} ${unit}`;
  });
  const openMeals = meals
    .filter(isMealPending)
    .map(
      (meal) =>
        `${MEAL_SLOT_LABELS[meal.slot]}: ${formatNumber(sumNutrients(meal.items).kcal)} kcal`,
    );
  return createReply(
    joinParagraphs([
      formatBulletList(`Left ${formatDayAdverb(date, today)}`, amounts),
      openMeals.length > 0 && formatBulletList('Still on the menu', openMeals),
    ]),
  );
}

function describeShiftRule(targets) {
  if (targets.hasLevelDays)
    return 'You chose the same daily calories in Profile, so a day gets more only when its training needs it.';
  if (calculateFloorMarginKcal(targets) === 0)
    return 'Your target is already as low as training allows, so no day has carbs to spare and every day is the same.';
  return 'With a plan, carbs move from rest days to long and hard days. Protein stays level, and the week still averages out.';
}

export function explainDayTargets(context, { day }) {
  const { today } = context;
  const date = resolveDate(day, today);
  const average = getAverageTargets(context, date);
  const { kcal, reason } = getDayTargets(context, date);
  const figures = [
    `Target: ${formatNumber(kcal)} kcal`,
    `Average day: ${formatNumber(average.kcal)} kcal`,
    reason ?? 'This is close to an average day.',
  ];

  return createReply(
    joinParagraphs([
      formatBulletList(`For ${formatDayPossessive(date, today)} meals`, figures),
      describeShiftRule(average),
      average.derivation.limit === 'race' &&
        'Your calorie deficit is paused for the taper and race week.',
    ]),
  );
}
