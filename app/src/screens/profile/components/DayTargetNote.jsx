import { formatNumber } from '@kilomile/domain';
import { Note } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useNutritionDays } from '../../nutrition/hooks/useNutritionDays.js';

/** Explains why Today and Nutrition show another target than `averageKcal`, if they do. */
export function DayTargetNote({ averageKcal }) {
  const [{ targets }] = useNutritionDays([useToday()]);
  if (targets.kcal === averageKcal) return null;

  return (
    <Note icon="today-outline">
      {`That’s your average. Carbs follow your training, so today’s target is ${formatNumber(targets.kcal)} kcal.`}
    </Note>
  );
}
