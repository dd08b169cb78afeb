import { findRaceAhead } from '@kilomile/domain';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

export function useRaceAhead() {
  return findRaceAhead(useProfile(), useToday());
}
