import { formatLongDate, getRestoredDate, getSessionTitle } from '@kilomile/domain';
import { ConfirmSheet, showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useRecordList } from '../../../hooks/useRecords.js';

const DELETE_TEXTS = { title: 'Delete this log?', action: 'Delete log', result: 'Log deleted' };
const DISCARD_TEXTS = {
  title: 'Discard this workout?',
  action: 'Discard',
  result: 'Workout discarded',
};

export function DeleteLogSheet({ isOpen, session, onClose }) {
  const dispatchOperation = useDispatchOperation();
  const setLogs = useRecordList('setLog', ({ sessionId }) => sessionId === session.id);
  const isWorkoutInProgress = session.kind === 'lift' && session.state === 'inProgress';
  const texts = isWorkoutInProgress ? DISCARD_TEXTS : DELETE_TEXTS;
  const outcome = session.weekId
    ? `will stay in your plan for ${formatLongDate(getRestoredDate(session))}, as not done`
    : 'will leave your calendar';

  const [deleteLog] = useAsyncAction(async () => {
    onClose();
    const payload = { sessionId: session.id, setLogIds: setLogs.map(({ id }) => id) };
    if (await dispatchOperation('deleteSessionLog', payload)) showToast(texts.result);
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      icon="trash"
      color="danger"
      title={texts.title}
      message={`${getSessionTitle(session)} ${outcome}. This can’t be undone.`}
      confirmLabel={texts.action}
      onConfirm={deleteLog}
      onClose={onClose}
    />
  );
}
