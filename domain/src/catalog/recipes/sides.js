import { createIngredients } from './ingredients.js';

const JUICES = createIngredients({ 'orange-juice': [150, 400], 'apple-juice': [150, 400] });
const MILKS = createIngredients({ milk: [200, 400], 'soy-milk': [200, 400] });
const HAND_FRUITS = createIngredients({ banana: [120, 240], apple: [180, 180], pear: [180, 180] });
const CUT_FRUITS = createIngredients({
  grapes: [100, 250],
  mango: [100, 300],
  cherries: [100, 250],
  pineapple: [100, 300],
});
const CRACKERS = createIngredients({ pretzels: [25, 70], 'rice-cakes': [18, 54] });
const DESSERTS = createIngredients({ 'rice-pudding': [115, 280], 'fruit-yogurt': [125, 280] });
const DRIED_FRUITS = createIngredients({ dates: [24, 96], 'dried-apricots': [30, 90] });

/** What joins a dish that is too small for its meal: one food from each list, in this order. */
export const SIDE_OPTIONS_BY_SLOT = {
  breakfast: [JUICES, HAND_FRUITS, DRIED_FRUITS],
  lunch: [HAND_FRUITS, CRACKERS, JUICES, DRIED_FRUITS],
  snack: [CUT_FRUITS, DRIED_FRUITS],
  dinner: [CUT_FRUITS, DESSERTS, DRIED_FRUITS, JUICES],
};

/** Offered before the other sides on a day that needs much of its energy from protein. */
export const PROTEIN_SIDE_OPTIONS_BY_SLOT = {
  breakfast: MILKS,
  lunch: MILKS,
  snack: MILKS,
  dinner: createIngredients({ 'greek-yogurt': [120, 300], edamame: [80, 200] }),
};
