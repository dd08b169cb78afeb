import { findFood } from '../foods/index.js';
import { getPurchaseFoodId } from '../foods/purchasing.js';

const POULTRY_ID = /chicken|turkey|duck/;
const MINCE_ID = /ground|patty|sausage|bratwurst/;

/** Canned, cured and smoked meat and fish have neither word in their ids. */
function isCookedAtHome({ id }) {
  return /-(?:raw|cooked)$/.test(id);
}

export function isRice(foodId) {
  return /rice-(?:dry|cooked)$/.test(foodId);
}

function getMeatNote(food) {
  if (POULTRY_ID.test(food.id)) return 'Poultry is done at 74 °C (165 °F) in the middle.';
  if (MINCE_ID.test(food.id)) return 'Ground meat is done at 71 °C (160 °F).';
  return 'A cut of pork, beef or lamb is done at 63 °C (145 °F), after 3 minutes of rest.';
}

function findSafetyNote(food) {
  if (food.group === 'meat' && isCookedAtHome(food)) return getMeatNote(food);
  if (food.group === 'seafood' && isCookedAtHome(food))
    return 'Fish and seafood are done at 63 °C (145 °F), when they are opaque.';
  if (food.id === 'egg' || food.id === 'egg-whites')
    return 'Cook eggs until white and yolk are firm.';
  if (isRice(food.id))
    return 'Chill spare rice within an hour. Eat it the next day or freeze it, and reheat it only once.';
  if (/(?:lentils|peas)-dry$/.test(food.id))
    return 'Boil dry lentils and split peas for at least 10 minutes, and eat them only when soft.';
  return undefined;
}

/** The notes follow a meal's `items` and not its recipe, so a swapped-in food has its own. */
export function listSafetyNotes(items) {
  const notes = items
    .map(({ foodId }) => findFood(getPurchaseFoodId(foodId)))
    .filter(Boolean)
    .map(findSafetyNote);
  return [...new Set(notes.filter(Boolean))];
}
