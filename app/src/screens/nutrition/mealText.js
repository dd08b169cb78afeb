import {
  DIET_EXCLUSION_LABELS,
  formatNumber,
  getMealShareKcal,
  hasWeight,
  listItemExclusions,
  roundToStep,
  sumNutrients,
} from '@kilomile/domain';
import { MACROS } from './macros.js';

const MEAL_SHARE_STEP_KCAL = 10;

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

export function formatItemAmount(item) {
  return hasWeight(item) ? `${formatNumber(item.grams, 1)} g` : formatKcal(item);
}

/** Returns "Contains dairy, egg" for the `dietExclusions` that `items` break, or else null. */
export function formatExclusionWarning(items, dietExclusions) {
  const exclusions = new Set(items.flatMap((item) => listItemExclusions(item, dietExclusions)));
  const labels = [...exclusions].map((exclusion) => DIET_EXCLUSION_LABELS[exclusion].toLowerCase());
  return labels.length > 0 ? `Contains ${labels.join(', ')}` : null;
}
