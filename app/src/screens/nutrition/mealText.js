import {
  DIET_EXCLUSION_LABELS,
  MEAL_SLOT_LABELS,
  formatHouseholdAmount,
  formatNumber,
  formatRelativeDay,
  formatWeekday,
  getMealName,
  hasServings,
  hasWeight,
  isMealPending,
  listItemExclusions,
  suggestMealKcal,
  sumNutrients,
} from '@kilomile/domain';
import { MACROS } from './macros.js';

export function formatKcal({ kcal }) {
  return `${formatNumber(kcal)} kcal`;
}

export function formatMealKcal(meal) {
  return formatKcal(sumNutrients(meal.items));
}

export function formatMealAim(day, slot) {
  return `Aim for about ${formatKcal({ kcal: suggestMealKcal(day, slot) })}`;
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

export function listPortionDetails(item, food) {
  if (!hasWeight(item) && !hasServings(item)) return [formatKcal(item)];
  const householdAmount = food ? formatHouseholdAmount(item, food) : null;
  // A cup is a vague measure, so its weight is shown too.
  const weight = (!householdAmount || householdAmount.includes('cup')) && formatItemAmount(item);
  return [householdAmount, weight, formatKcal(item)];
}

/** `batch` is a result of `useMealBatch`. */
export function formatBatchRole({ isLeftover, portions }) {
  return isLeftover ? 'Leftovers' : `Cook\u00a0×\u00a0${portions.length}`;
}
export function formatMealStatus(meal, batch = null) {
  const status = `${MEAL_SLOT_LABELS[meal.slot]} · ${meal.isSkipped ? 'Skipped' : formatMealKcal(meal)}`;
  return batch && !meal.checked ? `${status} · ${formatBatchRole(batch)}` : status;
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

export function formatWeekDayTitle(date, today) {
  return date === today ? 'Today' : formatWeekday(date);
}
