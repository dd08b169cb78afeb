import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useServices } from '../../../stores/AppContext.js';

export function useToggleMealCheck() {
  const dispatchOperation = useDispatchOperation();
  const { clock, haptics } = useServices();

  return async function toggleMealCheck(meal) {
    const checkedAt = meal.checked ? null : clock.getNow().toISOString();
    const isSaved = await dispatchOperation('checkMeal', { meal, checkedAt });
    if (!isSaved || meal.checked) return;
    haptics.playPulse(2);
  };
}
