import { findDerivedTargets } from '@kilomile/domain';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';
import { useToday } from './useToday.js';

/** Returns the stored targets of an average day, as of today. */
export function useTargets() {
  const today = useToday();
  const records = useRecords(({ profile, targets }) => ({ profile, targets }));
  return useMemo(() => findDerivedTargets(records, today), [records, today]);
}
