import { applyRestPreferences } from '@kilomile/domain';
import { useRecordStore } from '../stores/AppContext.js';

/** Returns `session` with the athlete's own rest times, for estimating its minutes. */
export function useSessionWithRest(session) {
  const preferences = useRecordStore((state) => state.records.exercisePreference);
  return applyRestPreferences(session, preferences);
}
