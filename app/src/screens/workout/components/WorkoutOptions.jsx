import { isSessionStarted } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet, ListCard, ListRow } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { NoteSheet } from './NoteSheet.jsx';

export function WorkoutOptions({ session, setLogs, onEditEffort }) {
  const navigation = useNavigation();
  const dispatchOperation = useDispatchOperation();
  const [sheetName, setSheetName] = useState(null);
  const sessionId = session.id;
  const deletionVerb = session.state === 'done' ? 'Delete' : 'Discard';
  const closeSheet = () => setSheetName(null);

  function skipWorkout() {
    // The parameter keeps the skipped workout on screen, with its Restore button.
    navigation.setParams({ sessionId });
    dispatchOperation('skipSession', { sessionId });
  }

  function deleteWorkout() {
    closeSheet();
    dispatchOperation('deleteSessionLog', { sessionId, setLogIds: setLogs.map(({ id }) => id) });
  }

  return (
    <>
      <ListCard>
        {session.state === 'done' && (
          <ListRow
            icon="speedometer"
            title="Effort"
            subtitle={session.effort ? `${session.effort} of 10` : 'Not rated'}
            onPress={onEditEffort}
          />
        )}
        <ListRow
          icon="create"
          title="Workout note"
          subtitle={session.note}
          onPress={() => setSheetName('note')}
        />
        {session.state === 'planned' && (
          <ListRow
            icon="play-skip-forward"
            title="Skip workout"
            trailing={null}
            onPress={skipWorkout}
          />
        )}
        {(isSessionStarted(session) || session.weekId === null) && (
          <ListRow
            icon="trash"
            color="danger"
            title={`${deletionVerb} workout`}
            titleColor="danger"
            trailing={null}
            onPress={() => setSheetName('delete')}
          />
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
      <ConfirmSheet
        isOpen={sheetName === 'delete'}
        title={`${deletionVerb} this workout?`}
        message={
          session.weekId
            ? 'Its logged sets will be deleted, and it goes back into your plan as not started.'
            : 'The workout and its logged sets will be deleted.'
        }
        confirmLabel={deletionVerb}
        onConfirm={deleteWorkout}
        onClose={closeSheet}
      />
    </>
  );
}
