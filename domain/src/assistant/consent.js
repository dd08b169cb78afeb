// The consent of release 1.0.0 has another id, because its text did not name Health data.
export const MODEL_CONSENT_NOTICE_ID = 'model-consent:2';

export function hasModelConsent(records) {
  return MODEL_CONSENT_NOTICE_ID in records.notice;
}
