import { AddFoodScreen } from './AddFoodScreen.jsx';
import { CustomFoodScreen } from './CustomFoodScreen.jsx';
import { CustomRecipeScreen } from './CustomRecipeScreen.jsx';
import { DislikedFoodsScreen } from './DislikedFoodsScreen.jsx';
import { MealScreen } from './MealScreen.jsx';
import { MenuSettingsScreen } from './MenuSettingsScreen.jsx';

export const NUTRITION_ROUTES = [
  { name: 'Meal', component: MealScreen },
  { name: 'AddFood', component: AddFoodScreen },
  { name: 'CustomFood', component: CustomFoodScreen },
  { name: 'CustomRecipe', component: CustomRecipeScreen },
  { name: 'DislikedFoods', component: DislikedFoodsScreen },
  { name: 'MenuSettings', component: MenuSettingsScreen },
];
