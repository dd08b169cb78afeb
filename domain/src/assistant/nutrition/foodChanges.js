import { FOODS, findFood } from '../../catalog/foods/index.js';
import { RECIPES } from '../../catalog/recipes/index.js';
import { sortBy, sumBy } from '../../collections/collections.js';
import { formatNumber } from '../../numbers/numberText.js';
import { isFoodAllowed, listItemExclusions } from '../../nutrition/exclusions.js';
import {
  addMealFood,
  calculateShareKcal,
  removeMealFood,
  swapMealFood,
} from '../../nutrition/mealChanges.js';
import { sumNutrients } from '../../nutrition/mealItems.js';
import { listMealsAndExtras } from '../../nutrition/meals.js';
import { wholeMealItemsSchema } from '../../nutrition/mealSchemas.js';
import { getDayTargets } from '../athleteContext.js';
import { createReply, joinParagraphs } from '../replyText.js';
import { formatFoodName, resolveNewFood, suggestFoods } from './foodLookup.js';
import { listItemChanges } from './mealComparison.js';
import { MANUAL_EDIT_HINT, formatMealName, resolveMeal, resolveMealItem } from './mealLookup.js';
import { createMealProposal, isWithinKcalTolerance } from './mealProposal.js';

const MIN_MENTIONED_PROTEIN_DROP_G = 8;

/** Where manual edits have taken a meal away from its share, only the share counts. */
function keepsMealKcal(meal, items, shareKcal) {
  if (!isWithinKcalTolerance(items, shareKcal)) return false;
  return (
    !isWithinKcalTolerance(meal.items, shareKcal) ||
    isWithinKcalTolerance(items, sumNutrients(meal.items).kcal)
  );
}

/** An edited meal can hold a food that was excluded later. `changedItem` stays for the solver. */
function dropExcludedItems(meal, { dietExclusions }, changedItem) {
  const items = meal.items.filter(
    (item) => item === changedItem || listItemExclusions(item, dietExclusions).length === 0,
  );
  return { ...meal, items };
}

function describeProposal({ replaceMealItems: [change] }, summary) {
  const hasResizedItem = listItemChanges(change).some(
    ({ beforeGrams, afterGrams }) => beforeGrams && afterGrams,
  );
  const proteinDropG =
    sumNutrients(change.before.items).proteinG - sumNutrients(change.after.items).proteinG;
  return joinParagraphs([
    hasResizedItem
      ? `Here’s ${summary}. The other portions shift to keep the calories on target.`
      : `Here’s ${summary}.`,
    proteinDropG >= MIN_MENTIONED_PROTEIN_DROP_G &&
      'It has less protein, so add some elsewhere in the day if you can.',
  ]);
}

/** `solveItems({ meal, shareKcal })` returns the new items. `condition` is as in "with tofu". */
function proposeItems(context, intent, { meal, item, condition, solveItems }) {
  const targets = getDayTargets(context, meal.date);
  const meals = listMealsAndExtras(context.records.meal, meal.date);
  const shareKcal = calculateShareKcal({ meal, meals, targets });
  const items = solveItems({ meal: dropExcludedItems(meal, context.profile, item), shareKcal });
  const mealName = formatMealName(meal, context.today);

  if (!keepsMealKcal(meal, items, shareKcal) || !wholeMealItemsSchema.isValidSync(items)) {
    const text = `I can’t keep ${mealName} near its ${formatNumber(shareKcal)} kcal ${condition}, so nothing has changed. ${MANUAL_EDIT_HINT}`;
    const dishIntent = { type: 'chooseAnotherDish', day: intent.day, slot: meal.slot };
    return createReply(text, {
      suggestions: [{ text: `Another ${meal.slot}`, intent: dishIntent }],
    });
  }
  const proposal = createMealProposal(meal, { recipeId: meal.recipeId, items });
  return createReply(describeProposal(proposal, `${mealName} ${condition}`), { proposal });
}

/** Returns the allowed recipe ingredients that `meal` lacks, those most like `item` first. */
function listSimilarFoods({ profile }, { meal, item }) {
  const ingredientIds = new Set(
    RECIPES.flatMap((recipe) => recipe.ingredients.map(({ foodId }) => foodId)),
  );
  const presentNames = meal.items.map(({ food }) => formatFoodName(food));
  const foods = FOODS.filter(
    (food) =>
      ingredientIds.has(food.id) &&
      isFoodAllowed(food, profile) &&
      !presentNames.includes(formatFoodName(food.name)),
  );
  const byMacros = sortBy(foods, (food) =>
    sumBy(['proteinG', 'carbsG', 'fatG'], (macro) =>
      Math.abs(food[macro] - (item[macro] / item.grams) * 100),
    ),
  );
  return sortBy(byMacros, ({ group }) => Number(group !== findFood(item.foodId)?.group));
}

export function swapFood(context, intent) {
  const { meal, item, reply: itemReply } = resolveMealItem(context, intent);
  if (itemReply) return itemReply;
  const itemName = formatFoodName(item.food);
  if (intent.replacement === '') {
    const suggestions = suggestFoods(
      listSimilarFoods(context, { meal, item }),
      intent,
      'replacement',
    );
    const text = joinParagraphs([
      `What would you like instead of the ${itemName}?`,
      'To keep a food off every menu, add it to “Foods you dislike” on the Nutrition tab.',
    ]);
    return createReply(text, { suggestions });
  }

  const { food, grams, reply: foodReply } = resolveNewFood(context, intent, 'replacement');
  if (foodReply) return foodReply;
  if (food.id === item.foodId && (grams ?? item.grams) === item.grams)
    return createReply(`There’s already ${itemName} in ${formatMealName(meal, context.today)}.`);

  return proposeItems(context, intent, {
    meal,
    item,
    condition: `with ${formatFoodName(food.name)}`,
    solveItems: (inputs) => swapMealFood({ ...inputs, foodId: item.foodId, food, grams }),
  });
}

export function addFood(context, intent) {
  if (intent.food === '') return createReply('Which food would you like to add?');
  const { food, grams, reply: foodReply } = resolveNewFood(context, intent, 'food');
  if (foodReply) return foodReply;
  const { meal, reply: mealReply } = resolveMeal(context, intent);
  if (mealReply) return mealReply;

  return proposeItems(context, intent, {
    meal,
    condition: `with ${formatFoodName(food.name)}`,
    solveItems: (inputs) => addMealFood({ ...inputs, food, grams }),
  });
}

export function removeFood(context, intent) {
  const { meal, item, reply } = resolveMealItem(context, intent);
  if (reply) return reply;

  return proposeItems(context, intent, {
    meal,
    item,
    condition: `without the ${formatFoodName(item.food)}`,
    solveItems: (inputs) => removeMealFood({ ...inputs, foodId: item.foodId }),
  });
}
