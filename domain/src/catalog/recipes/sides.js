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
const TOASTS = createIngredients({ 'whole-wheat-bread': [35, 70], 'rye-bread': [32, 96] });
// Each meal has its own dried fruit, so that a very large day does not repeat one.
const RAISINS = createIngredients({ raisins: [20, 60] });
const DRIED_APRICOTS = createIngredients({ 'dried-apricots': [30, 80] });
const DATES = createIngredients({ dates: [24, 96] });
const DRIED_FIGS = createIngredients({ 'dried-figs': [30, 80] });

/** What joins a dish that is too small for its meal: one food from each list, in this order. */
export const SIDE_OPTIONS_BY_SLOT = {
  breakfast: [JUICES, HAND_FRUITS, TOASTS, RAISINS],
  lunch: [HAND_FRUITS, CRACKERS, JUICES, DRIED_APRICOTS],
  snack: [CUT_FRUITS, DATES],
  dinner: [CUT_FRUITS, DESSERTS, JUICES, DRIED_FIGS],
};

/** Offered before the other sides on a day that needs much of its energy from protein. */
export const PROTEIN_SIDE_OPTIONS_BY_SLOT = {
  breakfast: MILKS,
  lunch: MILKS,
  snack: MILKS,
  dinner: createIngredients({ 'greek-yogurt': [120, 300], edamame: [80, 200] }),
};
