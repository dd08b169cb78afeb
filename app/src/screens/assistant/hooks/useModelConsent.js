import { MODEL_CONSENT_NOTICE_ID, hasModelConsent } from '@kilomile/domain';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { useRecords } from '../../../hooks/useRecords.js';

/** One consent covers both assistants, voice and photos, on every phone of the account. */
export function useModelConsent() {
  const dispatchOperation = useDispatchOperation();
  const isPremium = useIsPremium();
  const hasConsented = useRecords(hasModelConsent);
  return {
    hasConsented,
    needsConsent: isPremium && !hasConsented,
    giveConsent: () => dispatchOperation('dismissNotice', { noticeId: MODEL_CONSENT_NOTICE_ID }),
  };
}
