import { Sheet } from '../../../components/index.js';
import { EffortForm } from './EffortForm.jsx';

export function EffortSheet({ isOpen, session, completion, onSave, onClose }) {
  function saveEffort(effort) {
    onClose();
    return onSave(effort);
  }

  return (
    <Sheet
      isOpen={isOpen}
      icon="speedometer"
      title="How hard was it?"
      subtitle="The whole workout, from 1 to 10"
      onClose={onClose}
    >
      <EffortForm
        session={session}
        completion={completion}
        isDisabled={!isOpen}
        onSave={saveEffort}
      />
    </Sheet>
  );
}
