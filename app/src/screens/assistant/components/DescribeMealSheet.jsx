import { Button, Sheet } from '../../../components/index.js';
import { useModelConsent } from '../hooks/useModelConsent.js';
import { ConsentNote } from './ConsentNote.jsx';
import { MealDescriptionForm } from './MealDescriptionForm.jsx';

/** Finds the foods in a typed or spoken description, and hands them to `onFindItems`. */
export function DescribeMealSheet({ isOpen, initialText, onFindItems, onClose }) {
  const { hasConsented, giveConsent } = useModelConsent();

  return (
    <Sheet
      isOpen={isOpen}
      icon="chatbubble-ellipses"
      color="assistant"
      title="In your own words"
      subtitle="You’ll check the amounts next"
      footer={!hasConsented && <Button label="Agree and continue" onPress={giveConsent} />}
      onClose={onClose}
    >
      {hasConsented ? (
        <MealDescriptionForm initialText={initialText} onFindItems={onFindItems} onDone={onClose} />
      ) : (
        <ConsentNote />
      )}
    </Sheet>
  );
}
