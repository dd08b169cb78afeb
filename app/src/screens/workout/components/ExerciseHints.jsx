import { formatShortSet, isWorkingSet, listWarmUpSets, needsWarmUp } from '@kilomile/domain';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { HintList } from './HintList.jsx';

const FIRST_TIME_TEXT =
  'New lift, so our load is a guess. Type your own, or rate a set Easy to raise it.';

// The line stays for a light or half-typed load, because removing it would move the focused field.
function describeWarmUp({ slot, exercise, rows, profile }) {
  if (!needsWarmUp(slot, exercise) || rows.some((row) => row.setType === 'warmUp')) return null;
  const workingSet = rows.find((row) => isWorkingSet(row) && !row.error) ?? slot;
  const texts = listWarmUpSets(workingSet, { exercise, profile }).map((set) =>
    formatShortSet(set, { exercise, weightUnit: profile.weightUnit }),
  );
  return `Warm up: ${texts.join(', ') || 'a few easy reps'}`;
}

/** The athlete's own note, how to find a first load, and the warm-up for the first working set. */
export function ExerciseHints({ slot, exercise, rows, isFirstTime, isFinished }) {
  const profile = useProfile();
  const note = useRecord('exercisePreference', exercise.id)?.note;

  return (
    <HintList
      slot={slot}
      note={[slot.note, note].filter(Boolean).join('\n') || null}
      firstTimeText={isFirstTime ? FIRST_TIME_TEXT : null}
      warmUpText={isFinished ? null : describeWarmUp({ slot, exercise, rows, profile })}
    />
  );
}
