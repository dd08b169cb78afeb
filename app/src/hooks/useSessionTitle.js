import { getSessionTitle } from '@kilomile/domain';
import { useRecord } from './useRecords.js';

/** A logged run has the title of its log, whose type the athlete may have corrected. */
export function useSessionTitle(session) {
  return getSessionTitle(useRecord('runLog', session.id) ?? session);
}
