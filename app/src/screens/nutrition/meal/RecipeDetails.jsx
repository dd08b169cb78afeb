import { formatFoodName, formatSeries, splitRecipeItems } from '@kilomile/domain';
import { Card, ListCard, Note, SectionLabel, SwitchRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';
import { KeepAwake } from '../../workout/components/KeepAwake.jsx';
import { ItemList } from '../components/ItemList.jsx';
import { useMealBatch } from '../hooks/useMealBatch.js';
import { BatchPanel } from '../menus/BatchPanel.jsx';
import { BatchShares } from '../menus/BatchShares.jsx';
import { IngredientList } from './IngredientList.jsx';
import { RecipeMethod } from './RecipeMethod.jsx';

/** How to cook `meal`, or the whole batch that it is a portion of. The display stays on meanwhile. */
export function RecipeDetails({ meal, recipe }) {
  const { pinnedBreakfastId } = useProfile();
  const updateProfile = useUpdateProfile();
  const batch = useMealBatch(meal);
  const { ingredients, sides, substitutions, omittedFoods } = splitRecipeItems(recipe, meal.items);
  const cookedItems = batch?.items ?? ingredients;

  return (
    <>
      <KeepAwake />
      {batch?.isLeftover && <BatchPanel meal={meal} batch={batch} />}
      <SectionLabel>
        {batch ? `Ingredients for ${batch.portions.length} portions` : 'Ingredients'}
      </SectionLabel>
      <IngredientList items={cookedItems} />
      {omittedFoods.length > 0 && (
        <Note>{`Your meal has no ${formatSeries(
          omittedFoods.map(({ name }) => formatFoodName(name)),
          'or',
        )}.`}</Note>
      )}
      <SectionLabel>Method</SectionLabel>
      <RecipeMethod
        recipe={recipe}
        items={[...cookedItems, ...sides]}
        substitutions={substitutions}
      />
      {batch && (
        <>
          <SectionLabel>Divide it</SectionLabel>
          <Card>
            <BatchShares batch={batch} />
          </Card>
        </>
      )}
      {sides.length > 0 && (
        <>
          <SectionLabel>On the side</SectionLabel>
          <Card>
            <ItemList items={sides} />
          </Card>
        </>
      )}
      {recipe.course === 'breakfast' && (
        <ListCard>
          <SwitchRow
            icon="pin-outline"
            color="success"
            title="Pin this breakfast"
            subtitle="Have it every morning, sized for the day"
            value={pinnedBreakfastId === recipe.id}
            onChange={(isPinned) =>
              updateProfile({ pinnedBreakfastId: isPinned ? recipe.id : null })
            }
          />
        </ListCard>
      )}
    </>
  );
}
