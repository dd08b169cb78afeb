import {
  DIET_EXCLUSION_LABELS,
  MEAL_SLOT_LABELS,
  formatNumber,
  formatPortionCount,
  formatRelativeDay,
  getMealName,
  getMealShareKcal,
  hasServings,
  hasWeight,
  isMealPending,
  listItemExclusions,
  roundToStep,
  sumNutrients,
} from '@kilomile/domain';
import { MACROS } from './macros.js';

const MEAL_SHARE_STEP_KCAL = 10;
const MAX_HOUSEHOLD_COUNT = 6;

export function formatKcal({ kcal }) {
  return `${formatNumber(kcal)} kcal`;
}

export function formatMealKcal(meal) {
  return formatKcal(sumNutrients(meal.items));
}

export function formatMealShare(targets, slot) {
  const kcal = roundToStep(getMealShareKcal(targets, slot), MEAL_SHARE_STEP_KCAL);
  return `Aim for about ${formatKcal({ kcal })}`;
}

export function formatMacros(nutrients) {
  return MACROS.map((macro) => formatMacro(nutrients, macro)).join(' · ');
}

export function formatMacro(nutrients, { nutrient, label }) {
  return `${formatNumber(nutrients[nutrient])} g ${label.toLowerCase()}`;
}

export function formatServings(servingCount) {
  return `${formatNumber(servingCount, 2)} ${servingCount > 1 ? 'servings' : 'serving'}`;
}

export function formatItemAmount(item) {
  if (hasServings(item)) return formatServings(item.servingCount);
  return hasWeight(item) ? `${formatNumber(item.grams, 1)} g` : formatKcal(item);
}

/** Returns "2 slices" if `item` is a few whole or half portions of its `food`, or else null. */
export function formatHouseholdAmount({ grams }, food) {
  const isUsualCount = (count) => count <= MAX_HOUSEHOLD_COUNT && Number.isInteger(count * 2);
  const portion =
    food.portions.find((other) => other.grams === grams) ??
    food.portions.find((other) => isUsualCount(grams / other.grams));
  return portion ? formatPortionCount(grams / portion.grams, portion) : null;
}

export function listPortionDetails(item, food) {
  if (!hasWeight(item) && !hasServings(item)) return [formatKcal(item)];
  return [(food && formatHouseholdAmount(item, food)) ?? formatItemAmount(item), formatKcal(item)];
}

export function formatMealStatus(meal) {
  return `${MEAL_SLOT_LABELS[meal.slot]} · ${meal.isSkipped ? 'Skipped' : formatMealKcal(meal)}`;
}

export function formatLogAction({ slot }, isPlanning) {
  return isPlanning ? `Save ${slot}` : `Log ${slot}`;
}

/** Says what logged food will do to `meal`. */
export function describeLogTarget(meal, { today, isPlanning = false }) {
  const dayName = formatRelativeDay(meal.date, today);
  const dayPrefix = meal.date === today ? '' : `${dayName} · `;
  if (isMealPending(meal) && !isPlanning) return `${dayPrefix}In place of ${getMealName(meal)}`;
  if (meal.checked) return `${dayPrefix}Adding to ${meal.slot} · ${formatMealKcal(meal)}`;
  return `${dayName} · ${MEAL_SLOT_LABELS[meal.slot]}`;
}

/** Returns "Contains dairy, egg" for the `dietExclusions` that `items` break, or else null. */
export function formatExclusionWarning(items, dietExclusions) {
  const exclusions = new Set(items.flatMap((item) => listItemExclusions(item, dietExclusions)));
  const labels = [...exclusions].map((exclusion) => DIET_EXCLUSION_LABELS[exclusion].toLowerCase());
  return labels.length > 0 ? `Contains ${labels.join(', ')}` : null;
}
