import { searchFoods, searchMenuFoods } from '../../catalog/foods/index.js';
import { formatNumber } from '../../numbers/numberText.js';
import { isFoodAllowed, listBrokenExclusions } from '../../nutrition/exclusions.js';
import { getPortionRange } from '../../nutrition/mealChanges.js';
import { DIET_EXCLUSION_LABELS } from '../../profile/profileOptions.js';
import { MAX_CHOICE_COUNT, narrowMatches } from '../nameMatching.js';
import { createReply, formatSeries } from '../replyText.js';

// A requested portion may exceed the largest one in any recipe by this factor.
const MAX_PORTION_FACTOR = 2;
const PROPER_ADJECTIVE = /^(?:Greek|Swiss|Brazil|Brussels|French|English|Italian|Caesar)\b/;

/** Formats "White rice, cooked" as "white rice", for use inside a sentence. */
export function formatFoodName(name) {
  const [baseName] = name.split(',');
  return PROPER_ADJECTIVE.test(baseName) ? baseName : baseName.toLowerCase();
}

/** Each suggestion repeats `intent` with one of `foods` in its `field`. */
export function suggestFoods(foods, intent, field) {
  return foods
    .slice(0, MAX_CHOICE_COUNT)
    .map(({ name }) => ({ text: name, intent: { ...intent, [field]: name } }));
}

function describeExclusion(food, profile) {
  const labels = listBrokenExclusions(food, profile.dietExclusions).map((exclusion) =>
    DIET_EXCLUSION_LABELS[exclusion].toLowerCase(),
  );
  const reason =
    labels.length > 0
      ? `you leave out ${formatSeries(labels)}`
      : 'it’s one of the foods you dislike';
  return `I can’t use ${formatFoodName(food.name)}, because ${reason}. Nothing has changed.`;
}

function describeUnknownFood(name) {
  return searchFoods(name).length > 0
    ? `I don’t know everything that goes into “${name}”, so I can’t plan with it and nothing has changed. You can log it from the meal on the Nutrition tab.`
    : `I don’t have figures for “${name}”, so nothing has changed. You can add it to the meal as your own food.`;
}

/**
 * Returns the allowed catalog `food` that `intent[field]` names and its requested `grams` (undefined
 * for a usual portion), or else the `reply` that says why not.
 */
export function resolveNewFood({ profile }, intent, field) {
  const name = intent[field];
  const matches = narrowMatches(searchMenuFoods(name), name);
  if (matches.length === 0) return { reply: createReply(describeUnknownFood(name)) };

  const foods = matches.filter((food) => isFoodAllowed(food, profile));
  if (foods.length === 0) return { reply: createReply(describeExclusion(matches[0], profile)) };
  if (foods.length > 1) {
    const suggestions = suggestFoods(foods, intent, field);
    return { reply: createReply(`Which “${name}” do you mean?`, { suggestions }) };
  }

  const [food] = foods;
  if (intent.grams === 0) return { food };
  const grams = Math.round(intent.grams);
  const maxGrams = getPortionRange(food).maxG * MAX_PORTION_FACTOR;
  if (grams >= 1 && grams <= maxGrams) return { food, grams };
  const text = `One meal can take 1 to ${formatNumber(maxGrams)} g of ${formatFoodName(food.name)}, not ${formatNumber(grams)} g. Nothing has changed.`;
  return { reply: createReply(text) };
}
