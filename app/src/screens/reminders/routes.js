import { RemindersScreen } from './RemindersScreen.jsx';

export const REMINDER_ROUTES = [{ name: 'Reminders', component: RemindersScreen }];
