import { FOCUS_LABELS, createSession } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, DividedList, ListRow, Sheet } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useServices } from '../../../stores/AppContext.js';
import { useStartWorkout } from '../useStartWorkout.js';

const FOCUS_OPTIONS = [
  { focus: 'full', icon: 'body', subtitle: 'Legs, pushing and pulling' },
  { focus: 'upper', icon: 'barbell', subtitle: 'Leaves your legs fresh for running' },
  { focus: 'lower', icon: 'walk', subtitle: 'Squats, hinges and lunges' },
];

export function EmptyWorkoutButton({ variant = 'secondary' }) {
  const navigation = useNavigation();
  const { clock, device } = useServices();
  const dispatchOperation = useDispatchOperation();
  const startWorkout = useStartWorkout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [startEmptyWorkout] = useAsyncAction(async (focus) => {
    setIsSheetOpen(false);
    const session = createSession({ id: device.createId(), date: clock.getToday(), focus });
    if (!(await dispatchOperation('addSession', { session }))) return;
    await startWorkout(session);
    navigation.setParams({ sessionId: session.id });
  });

  return (
    <>
      <Button
        label="Start an empty workout"
        icon="add"
        variant={variant}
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
              aria-label={FOCUS_LABELS[focus]}
              icon={icon}
              title={FOCUS_LABELS[focus]}
              subtitle={subtitle}
              onPress={() => startEmptyWorkout(focus)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
