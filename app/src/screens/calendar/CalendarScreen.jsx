import { Screen, ScreenHeader } from '../../components/index.js';

export function CalendarScreen() {
  return <Screen header={<ScreenHeader title="Calendar" />} />;
}
