import { createIngredients } from './ingredients.js';

// A side is a list of foods, of which a menu serves the first that the diet allows. A list marked
// `isRotated` starts with another food each week.

function createSide(gramRanges, { isRotated = false } = {}) {
  return { options: createIngredients(gramRanges), isRotated };
}

const BANANA = createSide({ banana: [60, 120], raisins: [15, 50] });
const HAND_FRUIT = createSide(
  { apple: [180, 180], pear: [180, 180], clementine: [75, 150] },
  { isRotated: true },
);
const DESSERT = createSide(
  {
    grapes: [60, 160],
    mango: [70, 170],
    pineapple: [80, 180],
    'fruit-yogurt': [80, 180],
    'rice-pudding': [80, 180],
  },
  { isRotated: true },
);
const JUICE = createSide(
  { 'orange-juice': [120, 350], 'apple-juice': [120, 350] },
  { isRotated: true },
);
const BREAD = createSide({ 'whole-wheat-bread': [35, 105], 'rice-cakes': [18, 45] });
// Each meal has its own dried fruit, so that a very large day does not repeat one.
const RAISINS = createSide({ raisins: [15, 60] });
const DRIED_APRICOTS = createSide({ 'dried-apricots': [15, 70], prunes: [15, 50] });
const DRIED_CRANBERRIES = createSide({ 'dried-cranberries': [20, 60] });
const DATES = createSide({ dates: [24, 72] });
const DRIED_FIGS = createSide({ 'dried-figs': [20, 80] });

const WHITE_BREAD = createSide({ 'white-bread': [29, 116], 'rice-cakes': [18, 54] });
const SPORTS_DRINK = createSide({ 'sports-drink': [200, 600] });
const JAM = createSide({ jam: [12, 50], honey: [12, 50] });

const YOGURT = createSide({ 'greek-yogurt': [80, 250], edamame: [50, 160], peas: [60, 160] });
const YOGURT_OR_SOY_MILK = createSide({ 'greek-yogurt': [80, 250], 'soy-milk': [150, 400] });
const NUTS = createSide({ almonds: [8, 30], 'pumpkin-seeds': [8, 30] });

/**
 * `energy` sides join a dish that is too small, in this order. The solver adds one of `balance`
 * only when the day's protein or fat needs it.
 */
export const SIDES_BY_SLOT = {
  breakfast: { energy: [BANANA, JUICE, BREAD, RAISINS], balance: [YOGURT_OR_SOY_MILK] },
  lunch: {
    energy: [HAND_FRUIT, BREAD, DRIED_APRICOTS, JUICE, DRIED_CRANBERRIES],
    balance: [YOGURT, NUTS],
  },
  snack: { energy: [BANANA, DATES, JUICE], balance: [YOGURT_OR_SOY_MILK, NUTS] },
  dinner: { energy: [DESSERT, BREAD, JUICE, DRIED_FIGS], balance: [YOGURT] },
};

export const RACE_SIDES_BY_SLOT = {
  breakfast: { energy: [JUICE, SPORTS_DRINK, WHITE_BREAD, JAM, RAISINS], balance: [] },
  lunch: { energy: [JUICE, WHITE_BREAD, JAM, SPORTS_DRINK], balance: [YOGURT_OR_SOY_MILK] },
  snack: { energy: [SPORTS_DRINK, WHITE_BREAD, JAM], balance: [YOGURT_OR_SOY_MILK] },
  dinner: { energy: [WHITE_BREAD, JUICE, JAM, SPORTS_DRINK], balance: [YOGURT_OR_SOY_MILK] },
};
