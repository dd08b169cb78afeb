import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useRecord } from '../../../hooks/useRecords.js';

const CONSENT_NOTICE_ID = 'model-consent';

/** One consent covers both assistants, voice and photos, on every phone of the account. */
export function useModelConsent() {
  const dispatchOperation = useDispatchOperation();
  return {
    hasConsented: useRecord('notice', CONSENT_NOTICE_ID) !== undefined,
    giveConsent: () => dispatchOperation('dismissNotice', { noticeId: CONSENT_NOTICE_ID }),
  };
}
