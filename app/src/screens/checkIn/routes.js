import { CheckInScreen } from './CheckInScreen.jsx';
import { WeekChangesScreen } from './WeekChangesScreen.jsx';

export const CHECK_IN_ROUTES = [
  { name: 'CheckIn', component: CheckInScreen },
  { name: 'WeekChanges', component: WeekChangesScreen },
];
