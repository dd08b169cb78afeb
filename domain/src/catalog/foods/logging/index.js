import { ALCOHOL_TABLE } from './alcohol.js';
import { BREADS_TABLE } from './breads.js';
import { BREAKFASTS_TABLE } from './breakfasts.js';
import { CHEESES_TABLE } from './cheeses.js';
import { COFFEE_AND_TEA_TABLE } from './coffeeAndTea.js';
import { COLD_DRINKS_TABLE } from './coldDrinks.js';
import { DESSERTS_TABLE } from './desserts.js';
import { EAST_ASIAN_TABLE } from './eastAsian.js';
import { parseFoodTable } from './foodTable.js';
import { FRUITS_TABLE } from './fruits.js';
import { LATIN_AMERICAN_TABLE } from './latinAmerican.js';
import { MAIN_DISHES_TABLE } from './mainDishes.js';
import { MEAT_ALTERNATIVES_TABLE } from './meatAlternatives.js';
import { MEATS_TABLE } from './meats.js';
import { PIZZA_AND_PASTA_TABLE } from './pizzaAndPasta.js';
import { SANDWICHES_TABLE } from './sandwiches.js';
import { SAUCES_TABLE } from './sauces.js';
import { SEAFOOD_TABLE } from './seafood.js';
import { SIDES_TABLE } from './sides.js';
import { SNACKS_TABLE } from './snacks.js';
import { SOUPS_AND_SALADS_TABLE } from './soupsAndSalads.js';
import { SOUTH_ASIAN_TABLE } from './southAsian.js';
import { SPORTS_TABLE } from './sports.js';

// Plain foods come first, because equal search matches keep this order.
const TABLES_BY_GROUP = {
  vegetable: [SIDES_TABLE],
  fruit: [FRUITS_TABLE],
  meat: [MEATS_TABLE],
  seafood: [SEAFOOD_TABLE],
  dairy: [CHEESES_TABLE],
  plantProtein: [MEAT_ALTERNATIVES_TABLE],
  bakery: [BREADS_TABLE],
  drink: [COFFEE_AND_TEA_TABLE, COLD_DRINKS_TABLE, ALCOHOL_TABLE],
  supplement: [SPORTS_TABLE],
  prepared: [
    BREAKFASTS_TABLE,
    SANDWICHES_TABLE,
    PIZZA_AND_PASTA_TABLE,
    LATIN_AMERICAN_TABLE,
    EAST_ASIAN_TABLE,
    SOUTH_ASIAN_TABLE,
    MAIN_DISHES_TABLE,
    SOUPS_AND_SALADS_TABLE,
  ],
  snack: [DESSERTS_TABLE, SNACKS_TABLE],
  pantry: [SAUCES_TABLE],
};

export function createLoggingFoods() {
  return Object.entries(TABLES_BY_GROUP).flatMap(([group, tables]) =>
    tables.flatMap((table) => parseFoodTable(table, group)),
  );
}
