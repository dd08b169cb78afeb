import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY } from '../../../theme/index.js';
import { useCelebrateMealDay } from '../../celebration/useCelebrateMealDay.js';

export function useToggleMealCheck() {
  const dispatchOperation = useDispatchOperation();
  const { clock, haptics } = useServices();
  const celebrateMealDay = useCelebrateMealDay();

  return async function toggleMealCheck(meal) {
    const checkedAt = meal.checked ? null : clock.getNow().toISOString();
    const isSaved = await dispatchOperation('checkMeal', { meal, checkedAt });
    if (!isSaved || meal.checked) return;
    haptics.playPulse(PULSE_INTENSITY.confirmation);
    await celebrateMealDay(meal.date);
  };
}
