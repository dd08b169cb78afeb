import { ASSISTANT_ROUTES } from '../screens/assistant/routes.js';
import { DownloadScreen } from '../screens/auth/DownloadScreen.jsx';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen.jsx';
import { SignInScreen } from '../screens/auth/SignInScreen.jsx';
import { CALENDAR_ROUTES } from '../screens/calendar/routes.js';
import { CELEBRATION_ROUTES } from '../screens/celebration/routes.js';
import { CHECK_IN_ROUTES } from '../screens/checkIn/routes.js';
import { HISTORY_ROUTES } from '../screens/history/routes.js';
import { ENERGY_ROUTES } from '../screens/energy/routes.js';
import { IMPORT_ROUTES } from '../screens/import/routes.js';
import { NUTRITION_ROUTES } from '../screens/nutrition/routes.js';
import { PLAN_ROUTES } from '../screens/plan/routes.js';
import { PROFILE_ROUTES } from '../screens/profile/routes.js';
import { PROGRESS_ROUTES } from '../screens/progress/routes.js';
import { RACE_ROUTES } from '../screens/race/routes.js';
import { REMINDER_ROUTES } from '../screens/reminders/routes.js';
import { ROUTINE_ROUTES } from '../screens/routines/routes.js';
import { RUN_ROUTES } from '../screens/run/routes.js';
import { STREAK_ROUTES } from '../screens/streak/routes.js';
import { SUBSCRIPTION_ROUTES } from '../screens/subscription/routes.js';
import { SupportScreen } from '../screens/support/SupportScreen.jsx';
import { UpdateScreen } from '../screens/update/UpdateScreen.jsx';
import { YOUR_DATA_ROUTES } from '../screens/yourData/routes.js';
import { MainTabs } from './MainTabs.jsx';

// A route is the props of a Stack.Screen: `{ name, component, options }`.
const COMMON_ROUTES = [
  { name: 'Support', component: SupportScreen },
  { name: 'Update', component: UpdateScreen },
];

export const ROUTES_BY_PHASE = {
  signedOut: [
    { name: 'SignIn', component: SignInScreen },
    { name: 'SignInCode', component: SignInCodeScreen },
    ...COMMON_ROUTES,
  ],
  downloading: [{ name: 'Download', component: DownloadScreen }, ...COMMON_ROUTES],
  ready: [
    { name: 'Tabs', component: MainTabs },
    ...ASSISTANT_ROUTES,
    ...CALENDAR_ROUTES,
    ...CELEBRATION_ROUTES,
    ...CHECK_IN_ROUTES,
    ...HISTORY_ROUTES,
    ...ENERGY_ROUTES,
    ...IMPORT_ROUTES,
    ...NUTRITION_ROUTES,
    ...PLAN_ROUTES,
    ...PROFILE_ROUTES,
    ...PROGRESS_ROUTES,
    ...RACE_ROUTES,
    ...REMINDER_ROUTES,
    ...ROUTINE_ROUTES,
    ...RUN_ROUTES,
    ...STREAK_ROUTES,
    ...SUBSCRIPTION_ROUTES,
    ...YOUR_DATA_ROUTES,
    ...COMMON_ROUTES,
  ],
};
