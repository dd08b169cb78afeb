import { EditRaceGoalScreen } from './EditRaceGoalScreen.jsx';
import { RaceGoalScreen } from './RaceGoalScreen.jsx';

export const RACE_ROUTES = [
  { name: 'RaceGoal', component: RaceGoalScreen },
  { name: 'EditRaceGoal', component: EditRaceGoalScreen },
];
