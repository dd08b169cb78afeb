import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY } from '../../../theme/index.js';
import { useCelebrateMealDay } from '../../celebration/useCelebrateMealDay.js';

/** Returns `saveCheck(isChecked, onSaved)`. `onSaved` runs before a celebration opens. */
export function useMealCheck(meal) {
  const dispatchOperation = useDispatchOperation();
  const { clock, haptics } = useServices();
  const celebrateMealDay = useCelebrateMealDay();

  return async function saveCheck(isChecked, onSaved) {
    if (isChecked) haptics.playPulse(PULSE_INTENSITY.confirmation);
    const checkedAt = isChecked ? clock.getNow().toISOString() : null;
    if (!(await dispatchOperation('checkMeal', { meal, checkedAt }))) return;

    onSaved?.();
    if (isChecked) await celebrateMealDay(meal.date);
  };
}
