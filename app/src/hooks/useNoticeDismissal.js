import { useDispatchOperation } from './useDispatchOperation.js';
import { useRecord } from './useRecords.js';

/** Returns `[isDismissed, dismissNotice]`, for every phone. `date` is the day that the notice is about. */
export function useNoticeDismissal(noticeId, date) {
  const dispatchOperation = useDispatchOperation();
  const isDismissed = useRecord('notice', noticeId) !== undefined;
  return [isDismissed, () => dispatchOperation('dismissNotice', { noticeId, date })];
}
