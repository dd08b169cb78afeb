import { REP_UNIT_SUFFIXES } from '../catalog/exercises/index.js';
import { formatCount } from '../numbers/numberText.js';
import { formatLoad } from '../sessions/loadText.js';
import { formatDuration } from '../units/durations.js';

// A wider range is the catalog's limit for an exercise, and no target.
const MAX_SHOWN_RANGE_WIDTH = 5;

/** Formats as "3 × 6–8" or "3 × 30 s". */
export function formatSlotScheme({ origin, sets, reps, repRange }, exercise) {
  const [minReps, maxReps] = repRange ?? [reps, reps];
  const isTarget = origin === 'routine' || maxReps - minReps <= MAX_SHOWN_RANGE_WIDTH;
  const repsText = isTarget && minReps < maxReps ? `${minReps}–${maxReps}` : reps;
  return `${sets} × ${repsText}${REP_UNIT_SUFFIXES[exercise.repUnit]}`;
}

/** Formats as "3 × 10–12 · 30 lb each". */
export function describeSlotLoad(slot, { exercise, weightUnit }) {
  const scheme = formatSlotScheme(slot, exercise);
  if (!slot.loadKg) return scheme;
  const load = formatLoad(slot.loadKg, { exercise, weightUnit });
  return `${scheme} · ${load}${exercise.implementCount === 2 ? ' each' : ''}`;
}

/** Formats as "3 × 6–8 · leave 2 reps in reserve". */
export function describeSlotEffort(slot, exercise) {
  const scheme = formatSlotScheme(slot, exercise);
  if (!slot.repsInReserve) return scheme;
  return `${scheme} · leave ${formatCount(slot.repsInReserve, 'rep')} in reserve`;
}

export function describeSuperset(group, restSec) {
  // An exercise that was swapped in shares its turn with the one before it.
  const turnCount = group.filter((slot, index) => index === 0 || !slot.earlierSetCount).length;
  const isPair = turnCount <= 2;
  const rest = `rest ${formatDuration(restSec)} after ${isPair ? 'both' : `all ${turnCount}`}`;
  return `${isPair ? 'Superset' : 'Circuit'} · ${rest}`;
}
