import { Screen, ScreenHeader } from '../../components/index.js';

export function RunScreen() {
  return <Screen header={<ScreenHeader title="Run" />} />;
}
