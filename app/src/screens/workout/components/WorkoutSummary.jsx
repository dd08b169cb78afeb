import {
  convertWorkoutToRoutine,
  formatSetList,
  getExercise,
  listSlotLogs,
} from '@kilomile/domain';
import { useState } from 'react';
import {
  Button,
  Card,
  ExerciseTile,
  IconTile,
  ListCard,
  ListRow,
  SectionLabel,
} from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { TopSetRow } from '../../celebration/components/TopSetRow.jsx';
import { useWorkoutValue } from '../WorkoutContext.js';
import { selectAchievement } from '../useFinishWorkout.js';
import { useStartNewWorkout } from '../useStartWorkout.js';
import { MuscleMap } from './MuscleMap.jsx';
import { SummaryHero } from './SummaryHero.jsx';
import { TechniqueSheet } from './TechniqueSheet.jsx';

export function WorkoutSummary({ earlierSets, onEditSets }) {
  const { weightUnit } = useProfile();
  const customExercises = useCustomExercises();
  const { startRoutine } = useStartNewWorkout();
  const workout = useWorkoutValue((value) => value);
  const achievement = useWorkoutValue((value, records) =>
    selectAchievement(value, records, earlierSets),
  );
  const [openExerciseId, setOpenExerciseId] = useState(null);
  const shownExerciseId = useRetainedValue(openExerciseId);
  const { session, setLogs } = workout;
  const { topSets, muscles } = achievement;
  const hasExercises = session.exerciseSlots.length > 0;

  function renderSlot(slot) {
    const exercise = getExercise(slot.exerciseId, customExercises);
    const slotLogs = listSlotLogs(slot, setLogs);
    const isDone = slotLogs.length > 0;
    const prefix = slotLogs.every((setLog) => setLog.isAssumed) ? 'As planned: ' : '';
    const result = isDone ? prefix + formatSetList(slotLogs, { exercise, weightUnit }) : 'Not done';
    return (
      <ListRow
        key={slot.id}
        leading={
          isDone ? (
            <ExerciseTile exercise={exercise} />
          ) : (
            <IconTile icon="remove" color="textSecondary" size={48} />
          )
        }
        title={exercise.name}
        subtitle={slot.note ? `${result}\n${slot.note}` : result}
        onPress={() => setOpenExerciseId(exercise.id)}
      />
    );
  }

  return (
    <>
      <SummaryHero achievement={achievement} />
      {topSets.length > 0 && (
        <>
          <SectionLabel>Top sets</SectionLabel>
          <ListCard>
            {topSets.map((topSet) => (
              <TopSetRow
                key={topSet.exerciseId}
                topSet={topSet}
                onPress={() => setOpenExerciseId(topSet.exerciseId)}
              />
            ))}
          </ListCard>
        </>
      )}
      {muscles.primaryMuscles.length > 0 && (
        <>
          <SectionLabel>Muscles worked</SectionLabel>
          <Card isFlush>
            <MuscleMap muscles={muscles} fill="card" />
          </Card>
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
        <Button
          label="Repeat workout"
          icon="repeat"
          variant="secondary"
          onPress={() => startRoutine(convertWorkoutToRoutine(workout, customExercises))}
        />
      )}
      {shownExerciseId && (
        <TechniqueSheet
          isOpen={openExerciseId !== null}
          session={session}
          exercise={getExercise(shownExerciseId, customExercises)}
          firstSection="history"
          onClose={() => setOpenExerciseId(null)}
        />
      )}
    </>
  );
}
