/**
 * usda            [NDB number, kcal, protein, carbs, fat], per 100 g, from USDA SR28
 * tags            the diet exclusions that the food breaks, hidden ingredients included
 * portions        grams by household measure, the most usual first
 * portionStep     for a food that is counted and not weighed: 1, or 0.5 if halves are usual
 * purchaseFoodId  the raw or dry food that one buys to make a cooked one
 */
export function defineFood(id, name, details) {
  const { usda, aliases = [], tags = [], portionStep = null, purchaseFoodId = null } = details;
  const [ndbNumber, kcal, proteinG, carbsG, fatG] = usda;
  const portions = Object.entries(details.portions).map(([label, grams]) => ({ label, grams }));
  const nutrients = { kcal, proteinG, carbsG, fatG };
  return {
    id,
    name,
    aliases,
    tags,
    ndbNumber,
    ...nutrients,
    portions,
    portionStep,
    purchaseFoodId,
  };
}
