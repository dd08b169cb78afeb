import {
  MAX_SET_COUNT,
  describePlates,
  formatDuration,
  getRestSec,
  listCountingHints,
} from '@kilomile/domain';
import useLatestCallback from 'use-latest-callback';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { useSetActions } from '../WorkoutContext.js';
import { FooterControls } from './FooterControls.jsx';

/** Shows the rest, and the plates for the load of `row`. */
export function ExerciseCardFooter({
  slot,
  exercise,
  row,
  rowCount,
  hasRest,
  isRaised,
  onShowSheet,
}) {
  const profile = useProfile();
  const restSec = getRestSec(slot, useRecord('exercisePreference', exercise.id));
  const { addSet, toggleAssistance } = useSetActions();
  const isBarbell = exercise.loadType === 'barbell';
  const lines = [
    isRaised && 'That was easy, so the load went up.',
    isBarbell && !row.error && describePlates(row.loadKg, profile),
    ...listCountingHints(exercise),
    hasRest && `Rest ${formatDuration(restSec)}`,
  ];

  const handlers = {
    onPressHint: useLatestCallback(() => onShowSheet(isBarbell ? 'plates' : 'options', slot)),
    onToggleAssistance: useLatestCallback(() => toggleAssistance(slot, row)),
    onAddSet: useLatestCallback(() => addSet(slot)),
  };

  return (
    <FooterControls
      hint={lines.filter(Boolean).join('\n')}
      isAssisted={exercise.bodyWeightFraction ? row.isAssisted : undefined}
      canAddSet={rowCount < MAX_SET_COUNT}
      {...handlers}
    />
  );
}
