import { StreakGapScreen } from './StreakGapScreen.jsx';
import { StreakHistoryScreen } from './StreakHistoryScreen.jsx';

export const STREAK_ROUTES = [
  { name: 'StreakGap', component: StreakGapScreen, options: { animation: 'fade' } },
  { name: 'StreakHistory', component: StreakHistoryScreen },
];
