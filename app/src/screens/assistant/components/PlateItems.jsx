import { sumNutrients } from '@kilomile/domain';
import { useState } from 'react';
import { Card, ListCard, Note } from '../../../components/index.js';
import { EditableItemRow } from '../../nutrition/components/EditableItemRow.jsx';
import { NutrientStats } from '../../nutrition/components/NutrientStats.jsx';
import { PlateItemSheet } from './PlateItemSheet.jsx';

export function PlateItems({ items, onChange }) {
  const [editedItem, setEditedItem] = useState(null);
  const closeSheet = () => setEditedItem(null);

  function replaceItem(newItem) {
    onChange(items.map((item) => (item === editedItem ? newItem : item)));
    closeSheet();
  }

  function removeItem() {
    onChange(items.filter((item) => item !== editedItem));
    closeSheet();
  }

  return (
    <>
      <Card>
        <NutrientStats nutrients={sumNutrients(items)} />
        <Note icon="sparkles" color="assistant">
          Estimates. Tap a food to correct it.
        </Note>
      </Card>
      <ListCard>
        {items.map((item, index) => (
          <EditableItemRow key={index} item={item} onPress={() => setEditedItem(item)} />
        ))}
      </ListCard>
      <PlateItemSheet
        item={editedItem}
        onSave={replaceItem}
        onRemove={removeItem}
        onClose={closeSheet}
      />
    </>
  );
}
