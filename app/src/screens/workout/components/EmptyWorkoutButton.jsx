import { useState } from 'react';
import { Button } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useStartNewWorkout } from '../useStartWorkout.js';
import { ExercisePicker } from './ExercisePicker.jsx';

/** The workout starts once its first exercises are chosen, so closing the picker leaves nothing behind. */
export function EmptyWorkoutButton(buttonProps) {
  const today = useToday();
  const { startExercises } = useStartNewWorkout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectExercises(exercises) {
    setIsPickerOpen(false);
    startExercises(exercises);
  }

  return (
    <>
      <Button
        label="Start an empty workout"
        icon="add"
        variant="secondary"
        {...buttonProps}
        onPress={() => setIsPickerOpen(true)}
      />
      <ExercisePicker
        isOpen={isPickerOpen}
        title="What’s first?"
        subtitle="You can add more as you go"
        isMultiple
        slots={[]}
        date={today}
        onSelect={selectExercises}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
