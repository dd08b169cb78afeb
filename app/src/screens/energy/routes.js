import { CustomTargetsScreen } from './CustomTargetsScreen.jsx';
import { EnergyScreen } from './EnergyScreen.jsx';
import { WeightGoalScreen } from './WeightGoalScreen.jsx';

export const ENERGY_ROUTES = [
  // On iOS a swipe from anywhere would go back, and take the drag that reads the chart.
  { name: 'Energy', component: EnergyScreen, options: { fullScreenGestureEnabled: false } },
  { name: 'CustomTargets', component: CustomTargetsScreen },
  { name: 'WeightGoal', component: WeightGoalScreen },
];
