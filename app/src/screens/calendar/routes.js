import { WeekOverrideScreen } from './WeekOverrideScreen.jsx';

export const CALENDAR_ROUTES = [{ name: 'WeekOverride', component: WeekOverrideScreen }];
