import { RaceGoalForm } from './components/RaceGoalForm.jsx';

export function EditRaceGoalScreen({ navigation }) {
  return <RaceGoalForm onSaved={() => navigation.goBack()} />;
}
