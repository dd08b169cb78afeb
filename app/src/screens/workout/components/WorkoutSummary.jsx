import {
  createWorkoutAchievement,
  findExercise,
  formatSetList,
  formatSetWithUnit,
  listRepeatedSlots,
  listSlotLogs,
  summarizeSlot,
} from '@kilomile/domain';
import { Button, ListCard, ListRow, Pill, SectionLabel } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useStartNewWorkout } from '../useStartWorkout.js';
import { SummaryHero } from './SummaryHero.jsx';

export function WorkoutSummary({ session, setLogs, records, onEditSets }) {
  const { weightUnit } = useProfile();
  const startNewWorkout = useStartNewWorkout();
  const hasExercises = session.exerciseSlots.length > 0;

  function repeatWorkout() {
    startNewWorkout({ focus: session.focus, exerciseSlots: listRepeatedSlots(session, setLogs) });
  }

  function renderSlot(slot) {
    const exercise = findExercise(slot.exerciseId);
    const slotLogs = listSlotLogs(slot, setLogs);
    const isSkipped = slotLogs.length === 0 && setLogs.length > 0;
    const result =
      slotLogs.length > 0
        ? formatSetList(slotLogs, { exercise, weightUnit })
        : `As planned: ${summarizeSlot(slot, { weightUnit })}`;
    return (
      <ListRow
        key={slot.id}
        icon={isSkipped ? 'remove' : 'checkmark'}
        color={isSkipped ? 'textSecondary' : 'success'}
        title={exercise.name}
        subtitle={isSkipped ? 'Not done' : result}
      />
    );
  }

  return (
    <>
      <SummaryHero
        achievement={createWorkoutAchievement({ session, setLogs, records, weightUnit })}
      />
      {records.length > 0 && (
        <>
          <SectionLabel>New records</SectionLabel>
          <ListCard>
            {records.map(({ exercise, set }) => (
              <ListRow
                key={exercise.id}
                icon="trophy"
                color="run"
                title={exercise.name}
                trailing={
                  <Pill label={formatSetWithUnit(set, { exercise, weightUnit })} color="run" />
                }
              />
            ))}
          </ListCard>
        </>
      )}
      {hasExercises && (
        <>
          <SectionLabel>Exercises</SectionLabel>
          <ListCard>{session.exerciseSlots.map(renderSlot)}</ListCard>
        </>
      )}
      <Button
        label={hasExercises ? 'Edit sets' : 'Add what you lifted'}
        icon="create-outline"
        variant="secondary"
        onPress={onEditSets}
      />
      {hasExercises && session.weekId === null && (
        <Button label="Repeat workout" icon="repeat" variant="secondary" onPress={repeatWorkout} />
      )}
    </>
  );
}
