import {
  STANDARD_RESERVE,
  formatCount,
  formatShortSet,
  isWorkingSet,
  listWarmUpSets,
  needsWarmUp,
} from '@kilomile/domain';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { HintList } from './HintList.jsx';

// The line stays for a light or half-typed load, because removing it would move the focused field.
function describeWarmUp({ slot, exercise, rows, profile }) {
  if (!needsWarmUp(slot, exercise) || rows.some((row) => row.setType === 'warmUp')) return null;
  const workingSet = rows.find((row) => isWorkingSet(row) && !row.error) ?? slot;
  const texts = listWarmUpSets(workingSet, { exercise, profile }).map((set) =>
    formatShortSet(set, { exercise, weightUnit: profile.weightUnit }),
  );
  return `Warm up: ${texts.join(', ') || 'a few easy reps'}`;
}

function describeFirstTime({ repsInReserve }) {
  const reserve = repsInReserve ?? STANDARD_RESERVE;
  return `This load is our first guess. The right one leaves about ${formatCount(reserve, 'more rep')} in you. Rate a set Easy and the rest go up.`;
}

/** The athlete's own note, how to find a first load, and the warm-up for the first working set. */
export function ExerciseHints({ slot, exercise, rows, isFirstTime }) {
  const profile = useProfile();
  const note = useRecord('exercisePreference', exercise.id)?.note;

  return (
    <HintList
      slot={slot}
      note={[slot.note, note].filter(Boolean).join('\n') || null}
      firstTimeText={isFirstTime ? describeFirstTime(slot) : null}
      warmUpText={describeWarmUp({ slot, exercise, rows, profile })}
    />
  );
}
