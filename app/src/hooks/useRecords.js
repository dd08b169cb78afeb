import { ACCOUNT_ID, PROFILE_ID, findEffectiveRecord } from '@kilomile/domain';
import { useShallow } from 'zustand/react/shallow';
import { useRecordStore } from '../stores/AppContext.js';

/**
 * Selects from the local record set, and re-renders when the result changes shallowly.
 * `selectRecords` must return records or primitives, alone or in one flat array or object.
 */
export function useRecords(selectRecords) {
  return useRecordStore(useShallow((state) => selectRecords(state.records)));
}

export function useRecord(type, id) {
  return useRecordStore((state) => state.records[type][id]);
}

export function useRecordList(type, isIncluded = () => true) {
  return useRecords((records) => Object.values(records[type]).filter(isIncluded));
}

export function useAccount() {
  return useRecord('account', ACCOUNT_ID);
}

export function useProfile() {
  return useRecord('profile', PROFILE_ID);
}

export function useRunZones(date) {
  return findEffectiveRecord(useRecordList('runZones'), date);
}
