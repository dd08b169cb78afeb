import { FirstWeekScreen } from './FirstWeekScreen.jsx';
import { PlanScreen } from './PlanScreen.jsx';

export const PLAN_ROUTES = [
  { name: 'FirstWeek', component: FirstWeekScreen },
  { name: 'Plan', component: PlanScreen },
];
