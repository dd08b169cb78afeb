import { removeItems, upsertItem } from '@kilomile/domain';
import { useState } from 'react';
import { FieldError, ListCard, ListRow } from '../../../components/index.js';
import { useServices } from '../../../stores/AppContext.js';
import { DraftItemSheet } from './DraftItemSheet.jsx';
import { EditableItemRow } from './EditableItemRow.jsx';

/** Edits a list of meal items that is not saved yet, such as a plate or a recipe's ingredients. */
export function DraftItemList({ value: items, error, addLabel, removeLabel, onChange }) {
  const { device } = useServices();
  const [draft, setDraft] = useState(null);

  function saveItems(newItems) {
    onChange(newItems);
    setDraft(null);
  }

  return (
    <>
      <ListCard>
        {items.map((item) => (
          <EditableItemRow
            key={item.id}
            item={item}
            onPress={() => setDraft({ id: item.id, item })}
          />
        ))}
        <ListRow
          icon="add"
          color="success"
          title={addLabel}
          onPress={() => setDraft({ id: device.createId(), item: null })}
        />
      </ListCard>
      <FieldError message={error} />
      <DraftItemSheet
        draft={draft}
        items={items}
        removeLabel={removeLabel}
        onChangeDraft={setDraft}
        onSave={(item) => saveItems(upsertItem(items, item))}
        onRemove={(id) => saveItems(removeItems(items, [id]))}
      />
    </>
  );
}
