import {
  convertWorkoutToRoutine,
  findChangedRoutine,
  formatRelativeDay,
  getFocusLabel,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { ListCard, ListRow } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useToday } from '../../../hooks/useToday.js';
import { useStores } from '../../../stores/AppContext.js';
import { DeleteLogSheet } from '../../calendar/components/DeleteLogSheet.jsx';
import { SessionActionRow } from '../../calendar/components/SessionActionRow.jsx';
import { useAllowedActions } from '../../calendar/useAllowedActions.js';
import { useScheduleActions } from '../../calendar/useScheduleActions.js';
import { useRoutines } from '../../routines/useRoutines.js';
import { selectWorkout } from '../selectWorkout.js';
import { useStartNewWorkout } from '../useStartWorkout.js';
import { TextSheet } from './TextSheet.jsx';

export const WorkoutOptions = memo(function WorkoutOptions({ session, onEditResult }) {
  const navigation = useNavigation();
  const today = useToday();
  const { recordStore } = useStores();
  const dispatchOperation = useDispatchOperation();
  const allowedActions = useAllowedActions(session);
  const { skipSession, removeSession } = useScheduleActions();
  const [sheetName, setSheetName] = useState(null);
  const { startRoutine } = useStartNewWorkout();
  const changedRoutine = findChangedRoutine(session, useRoutines());
  const sessionId = session.id;
  const hasExercises = session.exerciseSlots.length > 0;
  const closeSheet = () => setSheetName(null);

  function skipWorkout() {
    // The parameter keeps the skipped workout on screen, where it can be put back.
    navigation.setParams({ sessionId });
    skipSession(session);
  }

  function createTemplate() {
    const { records } = recordStore.getState();
    return convertWorkoutToRoutine(selectWorkout(records, sessionId), records.customExercise);
  }

  // Without the logs, an exercise that was skipped today stays in the routine.
  function updateRoutine() {
    const { customExercise } = recordStore.getState().records;
    const template = convertWorkoutToRoutine({ session, setLogs: [] }, customExercise);
    navigation.navigate('RoutineEditor', { routineId: changedRoutine.id, template });
  }

  return (
    <>
      <ListCard>
        {session.state === 'done' && (
          <ListRow
            icon="speedometer"
            title="Effort and day"
            subtitle={`${session.effort ? `${session.effort} / 10` : 'Not rated'} · ${formatRelativeDay(session.date, today)}`}
            onPress={onEditResult}
          />
        )}
        <ListRow
          icon="create"
          title="Workout note"
          subtitle={session.note}
          onPress={() => setSheetName('note')}
        />
        {session.weekId === null && (
          <ListRow icon="text" title="Rename workout" onPress={() => setSheetName('name')} />
        )}
        {hasExercises && session.state === 'done' && (
          <ListRow
            icon="repeat"
            title="Repeat workout"
            onPress={() => startRoutine(createTemplate())}
          />
        )}
        {hasExercises && session.weekId === null && changedRoutine && (
          <ListRow
            icon="sync"
            title="Update the routine"
            subtitle="Keep this workout’s changes"
            onPress={updateRoutine}
          />
        )}
        {hasExercises && (
          <ListRow
            icon="bookmark"
            title="Save as a routine"
            onPress={() => navigation.navigate('RoutineEditor', { template: createTemplate() })}
          />
        )}
        {allowedActions.includes('skip') && (
          <SessionActionRow action="skip" onPress={skipWorkout} />
        )}
        {allowedActions.includes('remove') && (
          <SessionActionRow action="remove" onPress={() => removeSession(session)} />
        )}
        {allowedActions.includes('deleteLog') && (
          <SessionActionRow
            action={session.state === 'inProgress' ? 'discard' : 'deleteLog'}
            onPress={() => setSheetName('deleteLog')}
          />
        )}
      </ListCard>
      <TextSheet
        isOpen={sheetName === 'note'}
        title="Workout note"
        subtitle="Kept with this workout"
        placeholder="How you felt, and anything to remember"
        kind="note"
        text={session.note}
        onSave={(note) => dispatchOperation('updateSessionNote', { sessionId, note })}
        onClose={closeSheet}
      />
      <TextSheet
        isOpen={sheetName === 'name'}
        title="Rename workout"
        placeholder={getFocusLabel(session.focus)}
        kind="name"
        text={session.name}
        onSave={(name) => dispatchOperation('updateWorkout', { sessionId, changes: { name } })}
        onClose={closeSheet}
      />
      <DeleteLogSheet isOpen={sheetName === 'deleteLog'} session={session} onClose={closeSheet} />
    </>
  );
});
