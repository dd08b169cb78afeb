import { useNavigation } from '@react-navigation/native';
import { DividedList, ListRow, Sheet } from '../../../components/index.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';

/** The options of the one of `routines` with `routineId`. It is closed while that is null. */
export function RoutineSheet({ routines, routineId, actions, onClose }) {
  const navigation = useNavigation();
  const openRoutine = routines.find(({ id }) => id === routineId) ?? null;
  const routine = useRetainedValue(openRoutine);
  if (!routine) return null;

  function renderAction(rowProps, runAction) {
    function handlePress() {
      onClose();
      runAction();
    }
    return <ListRow trailing={null} disabled={!openRoutine} onPress={handlePress} {...rowProps} />;
  }

  return (
    <Sheet isOpen={openRoutine !== null} title={routine.name} onClose={onClose}>
      <DividedList>
        {renderAction({ icon: 'create', title: 'Edit routine' }, () =>
          navigation.navigate('RoutineEditor', { routineId: routine.id }),
        )}
        {renderAction({ icon: 'copy', title: 'Duplicate' }, () => actions.copyRoutine(routine))}
        {routine.id !== routines[0]?.id &&
          renderAction({ icon: 'arrow-up', title: 'Move up' }, () =>
            actions.reorderRoutine(routine, -1),
          )}
        {routine.id !== routines.at(-1)?.id &&
          renderAction({ icon: 'arrow-down', title: 'Move down' }, () =>
            actions.reorderRoutine(routine, 1),
          )}
        {renderAction(
          { icon: 'trash', title: 'Delete routine', color: 'danger', titleColor: 'danger' },
          () => actions.deleteRoutine(routine),
        )}
      </DividedList>
    </Sheet>
  );
}
