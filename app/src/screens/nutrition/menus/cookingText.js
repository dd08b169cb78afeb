import {
  convertToPurchase,
  formatDate,
  formatFoodName,
  formatNumber,
  formatSeries,
} from '@kilomile/domain';

/** Returns "Monday’s dinner". */
export function formatPortionName({ meal }) {
  return `${formatDate(meal.date, 'dddd')}’s ${meal.slot}`;
}

export function formatStorageAdvice({ portions, hasRice }) {
  const frozenNames = portions.filter(({ needsFreezing }) => needsFreezing).map(formatPortionName);
  const chillingAdvice = `Chill the leftovers within ${hasRice ? 'an hour' : 'two hours'}.`;
  if (frozenNames.length === 0) return chillingAdvice;
  return `${chillingAdvice} Freeze ${frozenNames.join(' and ')}, because rice keeps only a day.`;
}

export function formatReheatingAdvice({ needsFreezing }) {
  return needsFreezing
    ? 'Thaw it in the fridge or the microwave. Reheat it once, until steaming hot.'
    : 'Reheat it once, until steaming hot.';
}

/** Turns 170 g of "Chicken thigh, raw" into "170 g raw chicken thigh". */
function formatCookingWeight({ food, grams }) {
  const [name, ...qualifiers] = food.name.split(', ');
  const form = qualifiers.join(' ').match(/\b(?:raw|dry|canned)\b/) ?? [];
  return [`${formatNumber(grams)} g`, ...form, formatFoodName(name)].join(' ');
}

/** Names the raw, dry or canned weights of `items`, which are catalog foods. */
export function formatCookingWeights(items) {
  return formatSeries(items.map(convertToPurchase).map(formatCookingWeight));
}
