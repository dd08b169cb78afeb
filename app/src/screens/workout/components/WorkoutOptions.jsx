import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { ListCard, ListRow } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { DeleteLogSheet } from '../../calendar/components/DeleteLogSheet.jsx';
import { SessionActionRow } from '../../calendar/components/SessionActionRow.jsx';
import { useAllowedActions } from '../../calendar/useAllowedActions.js';
import { useScheduleActions } from '../../calendar/useScheduleActions.js';
import { NoteSheet } from './NoteSheet.jsx';

export const WorkoutOptions = memo(function WorkoutOptions({ session, onEditEffort }) {
  const navigation = useNavigation();
  const dispatchOperation = useDispatchOperation();
  const allowedActions = useAllowedActions(session);
  const { skipSession, removeSession } = useScheduleActions();
  const [sheetName, setSheetName] = useState(null);
  const sessionId = session.id;
  const closeSheet = () => setSheetName(null);

  function skipWorkout() {
    // The parameter keeps the skipped workout on screen, where it can be put back.
    navigation.setParams({ sessionId });
    skipSession(session);
  }

  return (
    <>
      <ListCard>
        {session.state === 'done' && (
          <ListRow
            icon="speedometer"
            title="Effort"
            subtitle={session.effort ? `${session.effort} / 10` : 'Not rated'}
            onPress={onEditEffort}
          />
        )}
        <ListRow
          icon="create"
          title="Workout note"
          subtitle={session.note}
          onPress={() => setSheetName('note')}
        />
        {allowedActions.includes('skip') && (
          <SessionActionRow action="skip" onPress={skipWorkout} />
        )}
        {allowedActions.includes('remove') && (
          <SessionActionRow action="remove" onPress={() => removeSession(session)} />
        )}
        {allowedActions.includes('deleteLog') && (
          <SessionActionRow action="deleteLog" onPress={() => setSheetName('deleteLog')} />
        )}
      </ListCard>
      <NoteSheet
        isOpen={sheetName === 'note'}
        title="Workout note"
        subtitle="Kept with this workout"
        placeholder="How you felt, and anything to remember"
        note={session.note}
        onSave={(note) => dispatchOperation('updateSessionNote', { sessionId, note })}
        onClose={closeSheet}
      />
      <DeleteLogSheet isOpen={sheetName === 'deleteLog'} session={session} onClose={closeSheet} />
    </>
  );
});
