import { findFood } from './index.js';

// Each list is one food that differs in fat, firmness, colour, cooking or packing. A cooked form
// need not be listed if its `purchaseFoodId` is.
const VARIANT_GROUPS = [
  ['firm-tofu', 'super-firm-tofu', 'soft-tofu'],
  ['lentils-dry', 'red-lentils-dry', 'lentils-canned'],
  ['fava-beans-dry', 'fava-beans-canned'],
  ['chickpeas-dry', 'chickpeas-canned'],
  ['black-beans-dry', 'black-beans-canned'],
  ['kidney-beans-dry', 'kidney-beans-canned'],
  ['white-beans-dry', 'white-beans-canned'],
  ['pinto-beans-cooked', 'pinto-beans-canned'],
  ['egg', 'egg-whites', 'boiled-egg', 'fried-egg', 'scrambled-eggs'],
  ['milk', 'whole-milk', 'skim-milk'],
  ['yogurt', 'low-fat-yogurt'],
  ['greek-yogurt', 'greek-yogurt-whole'],
  ['cream-cheese', 'light-cream-cheese'],
  ['mayonnaise', 'light-mayonnaise'],
  ['tuna-canned', 'tuna-canned-in-oil'],
  ['turkey-breast-raw', 'sliced-turkey'],
  ['mushrooms', 'shiitake-mushrooms'],
  ['red-bell-pepper', 'green-bell-pepper'],
  ['romaine-lettuce', 'iceberg-lettuce'],
  ['cabbage', 'red-cabbage'],
  ['sweetcorn', 'corn-on-the-cob-cooked'],
  ['potato-raw', 'baked-potato'],
];

const BASE_IDS_BY_FOOD_ID = new Map(
  VARIANT_GROUPS.flatMap((foodIds) => foodIds.map((foodId) => [foodId, foodIds[0]])),
);

/** Returns the same id for every variant of one food, raw or cooked. */
export function getBaseFoodId(foodId) {
  const purchaseFoodId = findFood(foodId)?.purchaseFoodId ?? foodId;
  return BASE_IDS_BY_FOOD_ID.get(purchaseFoodId) ?? purchaseFoodId;
}
