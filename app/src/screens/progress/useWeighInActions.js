import { PROFILE_ID, findTargets, formatNumber } from '@kilomile/domain';
import { showToast } from '../../components/index.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useToday } from '../../hooks/useToday.js';
import { useStores } from '../../stores/AppContext.js';

/** Each action confirms itself in a toast, and resolves to whether it was saved. */
export function useWeighInActions() {
  const { recordStore } = useStores();
  const dispatchOperation = useDispatchOperation();
  const today = useToday();

  const getCurrentWeightKg = () => recordStore.getState().records.profile[PROFILE_ID].weightKg;

  function describeTarget() {
    const { kcal } = findTargets(recordStore.getState().records, today);
    return `Your target is ${formatNumber(kcal)} kcal on average`;
  }

  async function saveWeighIn(weighIn) {
    const previousWeightKg = getCurrentWeightKg();
    const isSaved = await dispatchOperation('saveWeighIn', { ...weighIn, today });
    const isWeightChanged = getCurrentWeightKg() !== previousWeightKg;
    if (isSaved) showToast(isWeightChanged ? `Saved. ${describeTarget()}` : 'Weigh-in saved');
    return isSaved;
  }

  async function deleteWeighIn({ date, weightKg }) {
    const isSaved = await dispatchOperation('deleteWeighIn', { date, today });
    const action = { label: 'Undo', onPress: () => saveWeighIn({ date, weightKg }) };
    if (isSaved) showToast('Weigh-in deleted', { action });
    return isSaved;
  }

  return { saveWeighIn, deleteWeighIn };
}
