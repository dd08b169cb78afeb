import { hasUncheckedAllergens, sumNutrients } from '@kilomile/domain';
import { Card, Note } from '../../../components/index.js';
import { DraftItemList } from '../../nutrition/components/DraftItemList.jsx';
import { NutrientStats } from '../../nutrition/components/NutrientStats.jsx';

function describeAllergenCheck(items) {
  const names = items.filter(hasUncheckedAllergens).map((item) => item.food);
  return names.length > 0
    ? `Not checked for allergens: ${names.join('; ')}, and anything a photo can’t show.`
    : 'Not checked for allergens: anything a photo can’t show.';
}

export function PlateItems({ items, onChange }) {
  return (
    <>
      <Card>
        <NutrientStats nutrients={sumNutrients(items)} />
        <Note icon="sparkles" color="assistant">
          Estimates. Tap a food to correct it.
        </Note>
        <Note>{describeAllergenCheck(items)}</Note>
      </Card>
      <DraftItemList
        value={items}
        addLabel="Add a missed food"
        removeLabel="Remove from the plate"
        onChange={onChange}
      />
    </>
  );
}
