import { Screen, ScreenHeader } from '../../components/index.js';

export function WorkoutScreen() {
  return <Screen header={<ScreenHeader title="Workout" />} />;
}
