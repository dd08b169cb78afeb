import { Screen, ScreenHeader } from '../../components/index.js';

export function SupportScreen() {
  return <Screen header={<ScreenHeader title="Support" />} />;
}
