import { useState } from 'react';
import { Note, SegmentedControl } from '../../../components/index.js';
import { ExercisePicker } from './ExercisePicker.jsx';
import { SwapSuggestions } from './SwapSuggestions.jsx';

const SCOPE_OPTIONS = [
  { value: 'once', label: 'This workout' },
  { value: 'permanent', label: 'From now on' },
];

export function SwapSheet({ isOpen, session, slot, exercise, loggedCount, onSwap, onClose }) {
  const [scope, setScope] = useState('once');
  // A routine's exercises change in the routine, which the planner follows as it stands.
  const isPlanned = session.weekId !== null && ['plan', 'swap'].includes(slot.origin);

  function selectExercise(replacement, shownContext) {
    if (replacement.id === exercise.id) return onClose();
    setScope('once');
    onSwap({
      slot,
      exercise: replacement,
      shownContext,
      isPermanent: isPlanned && scope === 'permanent',
    });
  }

  const settings = (
    <>
      {isPlanned && (
        <SegmentedControl
          label="Swap for"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      {loggedCount > 0 && <Note>Logged sets stay. Only the others are swapped.</Note>}
    </>
  );

  return (
    <ExercisePicker
      isOpen={isOpen}
      icon="swap-horizontal"
      title={`Swap ${exercise.name}`}
      subtitle="Similar moves for your equipment"
      slots={session.exerciseSlots}
      usedLabel="In this workout"
      date={session.date}
      settings={settings}
      suggestions={
        <SwapSuggestions
          session={session}
          slot={{ ...slot, sets: Math.max(1, slot.sets - loggedCount) }}
          isDisabled={!isOpen}
          onSelect={selectExercise}
        />
      }
      onSelect={([replacement]) => selectExercise(replacement)}
      onClose={onClose}
    />
  );
}
