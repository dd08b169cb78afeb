import { estimateLiftMinutes, formatCount } from '@kilomile/domain';

/** Formats as "5 exercises · 52 min". */
export function summarizeRoutine({ exerciseSlots }) {
  return `${formatCount(exerciseSlots.length, 'exercise')} · ${estimateLiftMinutes(exerciseSlots)} min`;
}
