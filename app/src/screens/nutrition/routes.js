import { AddFoodScreen } from './AddFoodScreen.jsx';
import { CustomFoodScreen } from './CustomFoodScreen.jsx';
import { DislikedFoodsScreen } from './DislikedFoodsScreen.jsx';
import { MealScreen } from './MealScreen.jsx';

export const NUTRITION_ROUTES = [
  { name: 'Meal', component: MealScreen },
  { name: 'AddFood', component: AddFoodScreen },
  { name: 'CustomFood', component: CustomFoodScreen },
  { name: 'DislikedFoods', component: DislikedFoodsScreen },
];
