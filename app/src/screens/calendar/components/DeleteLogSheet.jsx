import { formatLongDate, getRestoredDate, getSessionTitle } from '@kilomile/domain';
import { ConfirmSheet, showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useRecordList } from '../../../hooks/useRecords.js';

export function DeleteLogSheet({ isOpen, session, onClose }) {
  const dispatchOperation = useDispatchOperation();
  const setLogs = useRecordList('setLog', ({ sessionId }) => sessionId === session.id);
  const outcome = session.weekId
    ? `stays in your plan for ${formatLongDate(getRestoredDate(session))}, as not done`
    : 'leaves your calendar';

  const [deleteLog] = useAsyncAction(async () => {
    onClose();
    const payload = { sessionId: session.id, setLogIds: setLogs.map(({ id }) => id) };
    if (await dispatchOperation('deleteSessionLog', payload)) showToast('Log deleted');
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      icon="trash"
      color="danger"
      title="Delete this log?"
      message={`${getSessionTitle(session)} ${outcome}. This can’t be undone.`}
      confirmLabel="Delete log"
      onConfirm={deleteLog}
      onClose={onClose}
    />
  );
}
