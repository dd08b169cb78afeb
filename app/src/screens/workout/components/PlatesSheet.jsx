import { Sheet } from '../../../components/index.js';
import { PlatesForm } from './PlatesForm.jsx';

export function PlatesSheet({ isOpen, onClose }) {
  return (
    <Sheet
      isOpen={isOpen}
      icon="disc"
      title="Bar and plates"
      subtitle="New barbell loads will fit these"
      onClose={onClose}
    >
      <PlatesForm onSaved={onClose} />
    </Sheet>
  );
}
