import { Screen, ScreenHeader } from '../../components/index.js';

export function ProfileScreen() {
  return <Screen header={<ScreenHeader title="Profile" />} />;
}
