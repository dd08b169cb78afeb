import { useNavigation } from '@react-navigation/native';
import { Button, ListCard, ListRow, SectionLabel } from '../../../components/index.js';
import { useStartNewWorkout } from '../../workout/useStartWorkout.js';
import { useDescribeRoutine, useRoutines } from '../useRoutines.js';
import { RoutineTile } from './RoutineTile.jsx';

const MAX_SHORTCUT_COUNT = 4;

/** Starts one of the first routines from the Workout tab, or leads to all of them. */
export function RoutineShortcuts() {
  const navigation = useNavigation();
  const routines = useRoutines();
  const describeRoutine = useDescribeRoutine();
  const { startRoutine } = useStartNewWorkout();

  return (
    <>
      <SectionLabel>Your routines</SectionLabel>
      <ListCard>
        {routines.slice(0, MAX_SHORTCUT_COUNT).map((routine) => (
          <ListRow
            key={routine.id}
            leading={<RoutineTile routine={routine} />}
            title={routine.name}
            subtitle={describeRoutine(routine)}
            trailing={
              <Button
                label="Start"
                aria-label={`Start ${routine.name}`}
                variant="secondary"
                isCompact
                onPress={() => startRoutine(routine)}
              />
            }
          />
        ))}
        <ListRow
          icon="albums"
          title={routines.length === 0 ? 'Routines' : 'All routines'}
          subtitle={routines.length === 0 ? 'Build your own, or start from a template' : undefined}
          onPress={() => navigation.navigate('Routines')}
        />
      </ListCard>
    </>
  );
}
