import {
  formatNumber,
  getMealName,
  isBoughtInOtherForm,
  splitRecipeItems,
  sumNutrients,
} from '@kilomile/domain';
import { Note, SectionLabel, Sheet, StatRow, SwitchRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';
import { ItemList } from '../components/ItemList.jsx';
import { useMealBatch } from '../hooks/useMealBatch.js';
import { BatchPanel } from './BatchPanel.jsx';
import { BatchShares } from './BatchShares.jsx';
import { formatCookingWeights, formatStorageAdvice } from './cookingText.js';
import { FavoriteButton } from './FavoriteButton.jsx';
import { PortionTable } from './PortionTable.jsx';
import { RecipeHeader } from './RecipeHeader.jsx';
import { RecipeMethod } from './RecipeMethod.jsx';

export function RecipeSheet({ isOpen, meal, recipe, onClose }) {
  const { pinnedBreakfastId } = useProfile();
  const updateProfile = useUpdateProfile();
  const batch = useMealBatch(meal);
  const { ingredients, sides, substitutions, omittedFoods } = splitRecipeItems(recipe, meal.items);
  const cookedItems = batch?.items ?? ingredients;
  const convertedItems = [...cookedItems, ...sides].filter(isBoughtInOtherForm);
  const nutrients = sumNutrients(meal.items);

  return (
    <Sheet
      isOpen={isOpen}
      title={getMealName(meal)}
      subtitle={`${recipe.cuisine} · portioned for you`}
      onClose={onClose}
    >
      <RecipeHeader meal={meal} ingredients={ingredients}>
        <FavoriteButton recipe={recipe} />
      </RecipeHeader>
      <StatRow
        stats={[
          { value: recipe.minutes, label: 'minutes' },
          { value: formatNumber(nutrients.kcal), label: 'kcal' },
          { value: `${formatNumber(nutrients.proteinG)} g`, label: 'protein' },
        ]}
      />
      {batch?.isLeftover && <BatchPanel meal={meal} batch={batch} />}
      {recipe.course === 'breakfast' && (
        <SwitchRow
          icon="pin-outline"
          color="success"
          title="Pin this breakfast"
          subtitle="Have it every morning, sized for the day"
          value={pinnedBreakfastId === recipe.id}
          onChange={(isPinned) => updateProfile({ pinnedBreakfastId: isPinned ? recipe.id : null })}
        />
      )}
      <SectionLabel>
        {batch ? `Ingredients for ${batch.portions.length} portions` : 'Ingredients'}
      </SectionLabel>
      <ItemList items={cookedItems} />
      {omittedFoods.length > 0 && (
        <Note>{`Your meal leaves out: ${omittedFoods.map((food) => food.name).join('; ')}.`}</Note>
      )}
      {convertedItems.length > 0 && (
        <Note icon="scale-outline">{`Start with ${formatCookingWeights(convertedItems)}.`}</Note>
      )}
      {sides.length > 0 && <SectionLabel>{batch ? 'With this portion' : 'With it'}</SectionLabel>}
      {sides.length > 0 && <ItemList items={sides} />}
      <RecipeMethod
        recipe={recipe}
        items={[...cookedItems, ...sides]}
        substitutions={substitutions}
      />
      {batch && (
        <>
          <SectionLabel>Divide it</SectionLabel>
          <BatchShares portions={batch.portions} />
          <PortionTable batch={batch} />
          <Note icon="snow-outline">{formatStorageAdvice(batch)}</Note>
        </>
      )}
    </Sheet>
  );
}
