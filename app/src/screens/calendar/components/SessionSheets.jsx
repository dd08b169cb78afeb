import { formatLongDate, getSessionTitle, listSessionActions } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DividedList, ListRow, Sheet, getSessionAppearance } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useScheduleActions } from '../useScheduleActions.js';
import { DeleteLogSheet } from './DeleteLogSheet.jsx';
import { MoveSheet } from './MoveSheet.jsx';

const ROWS_BY_ACTION = {
  open: { icon: 'eye', title: 'Open' },
  move: { icon: 'swap-vertical', title: 'Move to another day' },
  skip: { icon: 'play-skip-forward', title: 'Skip this session' },
  unskip: { icon: 'arrow-undo', title: 'Put back in my week' },
  correct: { icon: 'create', title: 'Correct this log' },
  remove: { icon: 'trash', title: 'Remove', color: 'danger', titleColor: 'danger' },
  deleteLog: { icon: 'trash', title: 'Delete this log', color: 'danger', titleColor: 'danger' },
};

/** The options of `session`, and the sheets that they lead to. */
export function SessionSheets({ isOpen, session, onClose }) {
  const navigation = useNavigation();
  const today = useToday();
  const week = useRecord('week', session.weekId);
  const openSession = useOpenSession();
  const { skipSession, unskipSession, removeSession } = useScheduleActions();
  const [sheetName, setSheetName] = useState('options');

  function correctLog() {
    if (session.kind === 'run') navigation.navigate('RunLog', { sessionId: session.id });
    else openSession(session);
  }

  function closeAndRun(runAction) {
    onClose();
    runAction(session);
  }

  const handlersByAction = {
    open: () => closeAndRun(openSession),
    move: () => setSheetName('move'),
    skip: () => closeAndRun(skipSession),
    unskip: () => closeAndRun(unskipSession),
    correct: () => closeAndRun(correctLog),
    remove: () => closeAndRun(removeSession),
    deleteLog: () => setSheetName('deleteLog'),
  };

  return (
    <>
      <Sheet
        isOpen={isOpen && sheetName === 'options'}
        {...getSessionAppearance(session)}
        title={getSessionTitle(session)}
        subtitle={formatLongDate(session.date)}
        onClose={onClose}
      >
        <DividedList>
          {['open', ...listSessionActions({ session, week, today })].map((action) => (
            <ListRow
              key={action}
              {...ROWS_BY_ACTION[action]}
              trailing={null}
              onPress={handlersByAction[action]}
            />
          ))}
        </DividedList>
      </Sheet>
      {sheetName === 'move' && <MoveSheet isOpen={isOpen} session={session} onClose={onClose} />}
      {sheetName === 'deleteLog' && (
        <DeleteLogSheet isOpen={isOpen} session={session} onClose={onClose} />
      )}
    </>
  );
}
