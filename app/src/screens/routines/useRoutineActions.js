import { duplicateRoutine, moveRoutine } from '@kilomile/domain';
import { showToast } from '../../components/index.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { usePremiumGate } from '../../hooks/usePremium.js';
import { useServices } from '../../stores/AppContext.js';

/** Returns the changes to one of the sorted `routines`. All of them work offline. */
export function useRoutineActions(routines) {
  const { device } = useServices();
  const dispatchOperation = useDispatchOperation();
  const runWithPremium = usePremiumGate();
  const saveRoutine = (routine) => dispatchOperation('saveRoutine', routine);
  const updateRoutine = (routineId, changes) =>
    dispatchOperation('updateRoutine', { routineId, changes });

  return {
    async copyRoutine(routine) {
      const copy = duplicateRoutine(routine, { id: device.createId(), routines });
      if (await saveRoutine(copy)) showToast(`${copy.name} added`);
    },

    async reorderRoutine(routine, offset) {
      for (const { id, position } of moveRoutine(routines, routines.indexOf(routine), offset))
        if (!(await updateRoutine(id, { position }))) return;
    },

    async deleteRoutine(routine) {
      const action = { label: 'Undo', onPress: () => saveRoutine(routine) };
      if (await dispatchOperation('deleteRoutine', { id: routine.id }))
        showToast(`${routine.name} deleted`, { action });
    },

    setIsInPlan(routine, isInPlan) {
      const saveChoice = () => updateRoutine(routine.id, { isInPlan });
      return isInPlan ? runWithPremium(saveChoice) : saveChoice();
    },
  };
}
