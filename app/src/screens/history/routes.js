import { ExerciseHistoryScreen } from './ExerciseHistoryScreen.jsx';
import { HistoryScreen } from './HistoryScreen.jsx';
import { LoggedSessionScreen } from './LoggedSessionScreen.jsx';

export const HISTORY_ROUTES = [
  { name: 'History', component: HistoryScreen },
  {
    name: 'LoggedSession',
    component: LoggedSessionScreen,
    getId: ({ params }) => params.sessionId,
  },
  // As on Progress, a drag across the chart must not go back.
  {
    name: 'ExerciseHistory',
    component: ExerciseHistoryScreen,
    options: { fullScreenGestureEnabled: false },
  },
];
