import { getFocusLabel } from '@kilomile/domain';
import { useState } from 'react';
import { Button, DividedList, ListRow, Sheet } from '../../../components/index.js';
import { useStartNewWorkout } from '../useStartWorkout.js';

const FOCUS_OPTIONS = [
  { focus: 'full', icon: 'body', subtitle: 'Legs, pushing and pulling' },
  { focus: 'upper', icon: 'barbell', subtitle: 'Leaves your legs fresh for running' },
  { focus: 'lower', icon: 'walk', subtitle: 'Squats, hinges and lunges' },
];

export function EmptyWorkoutButton(buttonProps) {
  const { startEmptyWorkout } = useStartNewWorkout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectFocus(focus) {
    setIsSheetOpen(false);
    startEmptyWorkout(focus);
  }

  return (
    <>
      <Button
        label="Start an empty workout"
        icon="add"
        variant="secondary"
        {...buttonProps}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="What are you training?"
        onClose={() => setIsSheetOpen(false)}
      >
        <DividedList>
          {FOCUS_OPTIONS.map(({ focus, icon, subtitle }) => (
            <ListRow
              key={focus}
              aria-label={getFocusLabel(focus)}
              icon={icon}
              title={getFocusLabel(focus)}
              subtitle={subtitle}
              onPress={() => selectFocus(focus)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
