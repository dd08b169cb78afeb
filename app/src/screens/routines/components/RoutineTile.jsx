import { ExerciseTile } from '../../../components/index.js';
import { useExercise } from '../../../hooks/useExercise.js';

export function RoutineTile({ routine }) {
  return <ExerciseTile exercise={useExercise(routine.exerciseSlots[0]?.exerciseId)} />;
}
