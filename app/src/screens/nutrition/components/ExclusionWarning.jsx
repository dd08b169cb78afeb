import { listItemIngredients } from '@kilomile/domain';
import { Note } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useRecordStore } from '../../../stores/AppContext.js';
import { formatExclusionWarning } from '../mealText.js';

export function ExclusionWarning({ items }) {
  const customRecipesById = useRecordStore((state) => state.records.customRecipe);
  const ingredients = listItemIngredients(items, customRecipesById);
  const warning = formatExclusionWarning(ingredients, useProfile().dietExclusions);
  return (
    warning && (
      <Note icon="warning" color="danger">
        {warning}
      </Note>
    )
  );
}
