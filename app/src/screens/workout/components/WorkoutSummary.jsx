import { getExercise, listSlotLogs } from '@kilomile/domain';
import { useState } from 'react';
import { ListCard, Note, SectionLabel } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { useWorkoutValue } from '../WorkoutContext.js';
import { selectAchievement } from '../useFinishWorkout.js';
import { ExerciseResult } from './ExerciseResult.jsx';
import { SummaryHero } from './SummaryHero.jsx';
import { TechniqueSheet } from './TechniqueSheet.jsx';

export function WorkoutSummary({ histories, onEditSets }) {
  const customExercises = useCustomExercises();
  const { session, setLogs } = useWorkoutValue((workout) => workout);
  const achievement = useWorkoutValue((workout, records) =>
    selectAchievement(workout, records, histories),
  );
  const [openExerciseId, setOpenExerciseId] = useState(null);
  const shownExerciseId = useRetainedValue(openExerciseId);

  const hasLogs = (slot) => listSlotLogs(slot, setLogs).length > 0;
  const omittedNames = session.exerciseSlots
    .filter((slot) => !hasLogs(slot))
    .map((slot) => getExercise(slot.exerciseId, customExercises).name);

  const renderResult = (slot) => (
    <ExerciseResult
      key={slot.id}
      slot={slot}
      slotLogs={listSlotLogs(slot, setLogs)}
      history={histories[slot.exerciseId]}
      onPress={() => setOpenExerciseId(slot.exerciseId)}
    />
  );

  return (
    <>
      <SummaryHero achievement={achievement} onEditSets={onEditSets} />
      {setLogs.length > 0 && (
        <>
          <SectionLabel>Top sets</SectionLabel>
          <ListCard>{session.exerciseSlots.filter(hasLogs).map(renderResult)}</ListCard>
        </>
      )}
      {omittedNames.length > 0 && (
        <Note icon="remove-circle-outline">{`Not done: ${omittedNames.join(', ')}`}</Note>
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
