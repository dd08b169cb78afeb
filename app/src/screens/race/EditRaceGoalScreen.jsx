import { RaceGoalForm } from './components/RaceGoalForm.jsx';

export function EditRaceGoalScreen() {
  return <RaceGoalForm closesOnSave />;
}
