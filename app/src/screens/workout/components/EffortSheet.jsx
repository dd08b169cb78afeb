import { Sheet } from '../../../components/index.js';
import { EffortForm } from './EffortForm.jsx';

export function EffortSheet({ isOpen, session, onSave, onClose }) {
  function saveResult(result) {
    onClose();
    return onSave(result);
  }

  return (
    <Sheet
      isOpen={isOpen}
      icon="speedometer"
      title="How hard was it?"
      subtitle="The whole workout, from 1 to 10"
      onClose={onClose}
    >
      <EffortForm session={session} isDisabled={!isOpen} onSave={saveResult} />
    </Sheet>
  );
}
