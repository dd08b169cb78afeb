import { describeExerciseEquipment, listCustomExercises } from '@kilomile/domain';
import { useState } from 'react';
import { ExerciseTile, ListCard, ListRow, SectionLabel } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { CustomExerciseSheet } from '../../workout/components/CustomExerciseSheet.jsx';

/** The athlete's own exercises. Each opens its form. */
export function CustomExerciseList() {
  const customExercises = useCustomExercises();
  const [editedId, setEditedId] = useState(null);
  const exercises = listCustomExercises(customExercises);
  const closeSheet = () => setEditedId(null);
  if (exercises.length === 0) return null;

  return (
    <>
      <SectionLabel>Your own exercises</SectionLabel>
      <ListCard>
        {exercises.map((exercise) => (
          <ListRow
            key={exercise.id}
            leading={<ExerciseTile exercise={exercise} />}
            title={exercise.name}
            subtitle={describeExerciseEquipment(exercise)}
            onPress={() => setEditedId(exercise.id)}
          />
        ))}
      </ListCard>
      <CustomExerciseSheet
        values={customExercises[editedId] ?? null}
        onSaved={closeSheet}
        onClose={closeSheet}
      />
    </>
  );
}
