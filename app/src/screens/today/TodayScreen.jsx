import { Screen, ScreenHeader } from '../../components/index.js';

export function TodayScreen() {
  return <Screen header={<ScreenHeader title="Today" />} />;
}
