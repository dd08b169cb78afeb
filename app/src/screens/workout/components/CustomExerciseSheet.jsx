import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { CustomExerciseForm } from './CustomExerciseForm.jsx';

/** Edits `values`, a custom exercise or the draft of one. It is closed while they are null. */
export function CustomExerciseSheet({ values, onSaved, onClose }) {
  const shownValues = useRetainedValue(values);
  if (!shownValues) return null;

  return (
    <CustomExerciseForm
      isOpen={values !== null}
      values={shownValues}
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
