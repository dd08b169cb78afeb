import { useNavigation } from '@react-navigation/native';
import { Button, Sheet } from '../../../components/index.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { ItemForm } from './ItemForm.jsx';

/** Sets the amount of a food to log. Open while there is a `choice`. */
export function ChoiceSheet({ choice, onSave, onClose }) {
  const navigation = useNavigation();
  const shownChoice = useRetainedValue(choice);
  const customFood = useRecord('customFood', shownChoice?.foodId);
  const customRecipe = useRecord('customRecipe', shownChoice?.foodId);
  if (!shownChoice) return null;

  function openEditor(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet isOpen={Boolean(choice)} title={shownChoice.food} onClose={onClose}>
      <ItemForm item={shownChoice} submitLabel="Use this amount" onSubmit={onSave} />
      {customFood && (
        <Button
          label="Edit this food"
          variant="text"
          isCompact
          onPress={() => openEditor('CustomFood', { customFoodId: customFood.id })}
        />
      )}
      {customRecipe && (
        <Button
          label="Edit this recipe"
          variant="text"
          isCompact
          onPress={() => openEditor('CustomRecipe', { customRecipeId: customRecipe.id })}
        />
      )}
    </Sheet>
  );
}
