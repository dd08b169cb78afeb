import { ProgressScreen } from './ProgressScreen.jsx';
import { WeighInsScreen } from './WeighInsScreen.jsx';

export const PROGRESS_ROUTES = [
  // On iOS a swipe from anywhere would go back, and take the drag that reads a chart.
  { name: 'Progress', component: ProgressScreen, options: { fullScreenGestureEnabled: false } },
  { name: 'WeighIns', component: WeighInsScreen },
];
