import { RoutineEditorScreen } from './RoutineEditorScreen.jsx';
import { RoutinesScreen } from './RoutinesScreen.jsx';

export const ROUTINE_ROUTES = [
  { name: 'Routines', component: RoutinesScreen },
  { name: 'RoutineEditor', component: RoutineEditorScreen },
];
