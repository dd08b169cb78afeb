import { isNdbNumber } from '../defineFood.js';

// A table is text because text is the most compact bytecode, and costs nothing until it is parsed.
// Each line is one food, in six columns:
//   name|alias,alias|usdaCode kcal protein carbs fat fibre|unitCount:label:grams,...|picture|tag tag
// defineFood.js describes the fields. The code is also the id, so never change or remove one.

export const LOGGING_FOOD_ID_PREFIX = 'usda-';

function splitList(text, separator) {
  return text === '' ? [] : text.split(separator);
}

function parsePortion(text) {
  const [unitCount, label, grams] = text.split(':');
  return { label, unitCount: Number(unitCount), grams: Number(grams) };
}

function parseFood(line, group) {
  const [name, aliases, usda, portions, picture, tags] = line.split('|');
  const [usdaCode, kcal, proteinG, carbsG, fatG, fibreG] = usda.split(' ');
  return {
    id: LOGGING_FOOD_ID_PREFIX + usdaCode,
    name,
    aliases: splitList(aliases, ','),
    tags: splitList(tags, ' '),
    ndbNumber: isNdbNumber(usdaCode) ? usdaCode : null,
    fnddsCode: isNdbNumber(usdaCode) ? null : usdaCode,
    kcal: Number(kcal),
    proteinG: Number(proteinG),
    carbsG: Number(carbsG),
    fatG: Number(fatG),
    fibreG: Number(fibreG),
    portions: portions.split(',').map(parsePortion),
    portionStep: null,
    purchaseFoodId: null,
    isIngredientOnly: false,
    hasUnknownAllergens: true,
    picture,
    group,
  };
}

export function parseFoodTable(table, group) {
  const lines = table.trim().split('\n');
  return lines.map((line) => parseFood(line, group));
}
