import { Screen, ScreenHeader } from '../../components/index.js';

export function NutritionScreen() {
  return <Screen header={<ScreenHeader title="Nutrition" />} />;
}
