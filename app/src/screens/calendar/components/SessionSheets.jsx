import { formatLongDate, isRide } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DividedList, Sheet, getSessionAppearance } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useSessionTitle } from '../../../hooks/useSessionTitle.js';
import { useAllowedActions } from '../useAllowedActions.js';
import { useScheduleActions } from '../useScheduleActions.js';
import { AdjustSheet } from './AdjustSheet.jsx';
import { DeleteLogSheet } from './DeleteLogSheet.jsx';
import { MoveSheet } from './MoveSheet.jsx';
import { SessionActionRow } from './SessionActionRow.jsx';

/** The options of `session`, and the sheets that they lead to. */
export function SessionSheets({ isOpen, session, onClose }) {
  const navigation = useNavigation();
  const title = useSessionTitle(session);
  const allowedActions = useAllowedActions(session);
  const openSession = useOpenSession();
  const { skipSession, unskipSession, removeSession } = useScheduleActions();
  const [sheetName, setSheetName] = useState('options');

  function editLog() {
    if (session.kind === 'lift' || isRide(session)) openSession(session);
    else navigation.navigate('RunLog', { sessionId: session.id });
  }

  function closeAndRun(runAction) {
    onClose();
    runAction(session);
  }

  const handlersByAction = {
    open: () => closeAndRun(openSession),
    move: () => setSheetName('move'),
    adjust: () => setSheetName('adjust'),
    skip: () => closeAndRun(skipSession),
    unskip: () => closeAndRun(unskipSession),
    editLog: () => closeAndRun(editLog),
    remove: () => closeAndRun(removeSession),
    deleteLog: () => setSheetName('deleteLog'),
  };

  return (
    <>
      <Sheet
        isOpen={isOpen && sheetName === 'options'}
        {...getSessionAppearance(session)}
        title={title}
        subtitle={formatLongDate(session.date)}
        onClose={onClose}
      >
        <DividedList>
          {['open', ...allowedActions].map((action) => (
            <SessionActionRow key={action} action={action} onPress={handlersByAction[action]} />
          ))}
        </DividedList>
      </Sheet>
      {sheetName === 'move' && <MoveSheet isOpen={isOpen} session={session} onClose={onClose} />}
      {sheetName === 'adjust' && (
        <AdjustSheet isOpen={isOpen} session={session} onClose={onClose} />
      )}
      {sheetName === 'deleteLog' && (
        <DeleteLogSheet isOpen={isOpen} session={session} onClose={onClose} />
      )}
    </>
  );
}
