import { Sheet } from '../../../components/index.js';
import { ExerciseSearch } from './ExerciseSearch.jsx';

export function AddExerciseSheet({ isOpen, session, onAdd, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Add an exercise" isTall isScrollable={false} onClose={onClose}>
      <ExerciseSearch session={session} isDisabled={!isOpen} onSelect={onAdd} />
    </Sheet>
  );
}
