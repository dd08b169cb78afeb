import { Screen, ScreenHeader } from '../../components/index.js';

export function IntakeScreen() {
  return <Screen header={<ScreenHeader title="Intake" />} />;
}
