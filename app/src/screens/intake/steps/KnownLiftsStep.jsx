import { listKnownLiftExercises, replaceKnownLift } from '@kilomile/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Note } from '../../../components/index.js';
import { KnownLiftCard } from '../components/KnownLiftCard.jsx';

export function KnownLiftsStep({ form: { control }, answers }) {
  const { field, fieldState } = useController({ control, name: 'knownLifts' });
  // An imported lift keeps its card while it is blank.
  const [exercises] = useState(() => listKnownLiftExercises(answers));

  return (
    <>
      {exercises.map((exercise) => {
        const index = field.value.findIndex(({ exerciseId }) => exerciseId === exercise.id);
        return (
          <KnownLiftCard
            key={exercise.id}
            exercise={exercise}
            lift={field.value[index] ?? { exerciseId: exercise.id, loadKg: null, reps: null }}
            errors={fieldState.error?.[index] ?? {}}
            answers={answers}
            onChange={(lift) => field.onChange(replaceKnownLift(field.value, lift))}
          />
        );
      })}
      <Note>These set your starting loads. After that, the sets you log take over.</Note>
    </>
  );
}
