import { formatShortDate, getDateInTimeZone, summarizeImportCounts } from '@kilomile/domain';
import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { useAuthStore, useClockStore } from '../../../stores/AppContext.js';
import { getImportSource } from '../importSources.js';
import {
  Button,
  ConfirmSheet,
  ListCard,
  ListRow,
  SectionLabel,
  showToast,
} from '../../../components/index.js';

// Lets a long file name wrap between its words.
const ZERO_WIDTH_SPACE = '\u200b';

export function ImportList({ imports, onUndone }) {
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const timeZone = useClockStore((state) => state.timeZone);
  const [selectedImport, setSelectedImport] = useState(null);
  const shownImport = useRetainedValue(selectedImport);

  const [undoImport, isUndoing] = useAsyncAction(async ({ id }) => {
    await sendSyncedRequest({ method: 'DELETE', url: `/import/${id}` });
    await onUndone();
    setSelectedImport(null);
    showToast('Import undone');
  });

  function renderImport(importRecord) {
    const { id, source, fileName, counts, importedAt } = importRecord;
    const { icon, color } = getImportSource(source);
    const date = formatShortDate(getDateInTimeZone(new Date(importedAt), timeZone));
    return (
      <ListRow
        key={id}
        icon={icon}
        color={color}
        title={fileName.replaceAll('_', `_${ZERO_WIDTH_SPACE}`)}
        subtitle={`${summarizeImportCounts(counts)}\nImported ${date}`}
        trailing={
          <Button
            label="Undo"
            aria-label={`Undo ${fileName}`}
            variant="secondary"
            isCompact
            onPress={() => setSelectedImport(importRecord)}
          />
        }
      />
    );
  }

  return (
    <>
      {imports.length > 0 && <SectionLabel>Your imports</SectionLabel>}
      {imports.length > 0 && <ListCard>{imports.map(renderImport)}</ListCard>}
      <ConfirmSheet
        isOpen={selectedImport !== null}
        icon="arrow-undo"
        color="danger"
        title="Undo this import?"
        subtitle={shownImport && summarizeImportCounts(shownImport.counts)}
        message="This removes everything that the file added, with any changes you made to it. Your other logs stay."
        confirmLabel="Undo import"
        cancelLabel="Keep it"
        isLoading={isUndoing}
        onConfirm={() => undoImport(shownImport)}
        onClose={() => setSelectedImport(null)}
      />
    </>
  );
}
