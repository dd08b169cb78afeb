const NDB_NUMBER_LENGTH = 5;

export function isNdbNumber(usdaCode) {
  return usdaCode.length === NDB_NUMBER_LENGTH;
}

/**
 * usda                 [code, kcal, protein, carbs, fat, fibre], per 100 g. The code is an NDB
 *                      number of USDA SR28 (5 digits) or a food code of USDA FNDDS (8 digits)
 * tags                 the diet exclusions that the food breaks, hidden ingredients included
 * portions             grams by household measure, the most usual first
 * portionStep          for a food that is counted and not weighed: 1, or 0.5 if halves are usual
 * purchaseFoodId       the raw or dry food that one buys to make a cooked one
 * isIngredientOnly     for a dry or raw food that is never served as it is
 */
export function defineFood(id, name, details) {
  const [usdaCode, kcal, proteinG, carbsG, fatG, fibreG] = details.usda;
  return {
    id,
    name,
    aliases: details.aliases ?? [],
    tags: details.tags ?? [],
    ndbNumber: isNdbNumber(usdaCode) ? usdaCode : null,
    fnddsCode: isNdbNumber(usdaCode) ? null : usdaCode,
    kcal,
    proteinG,
    carbsG,
    fatG,
    fibreG,
    portions: Object.entries(details.portions).map(([label, grams]) => ({ label, grams })),
    portionStep: details.portionStep ?? null,
    purchaseFoodId: details.purchaseFoodId ?? null,
    isIngredientOnly: details.isIngredientOnly ?? false,
    hasUnknownAllergens: false,
  };
}
