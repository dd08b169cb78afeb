import { MAX_IMPORT_MB, sortBy } from '@kilomile/domain';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { IMPORT_SOURCES } from '../importSources.js';
import { useFilePreview } from '../useFilePreview.js';
import { ImportList } from './ImportList.jsx';
import { UnitsSheet } from './UnitsSheet.jsx';
import {
  AppText,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Note,
  Screen,
  ScreenHeader,
  SectionLabel,
  Sheet,
} from '../../../components/index.js';

export function FileChoice({ onPreview, onUndone }) {
  const { chooseFile, previewFile, isReading, refusal, clearRefusal } = useFilePreview(onPreview);
  const imports = sortBy(useRecordList('import'), ({ importedAt }) => importedAt).reverse();
  const shownRefusal = useRetainedValue(refusal);
  const needsUnits = refusal?.code === 'weight_unit_required';

  return (
    <Screen
      header={<ScreenHeader title="Import history" hasBackButton />}
      footer={
        <Button
          icon="folder-open"
          label={isReading ? 'Reading your file' : 'Choose a file'}
          isLoading={isReading}
          onPress={chooseFile}
        />
      }
    >
      {imports.length === 0 && (
        <EmptyState
          illustration="history"
          title="Bring your history"
          message="Your records, charts and next loads pick up where your last app left off."
        />
      )}
      <ImportList imports={imports} onUndone={onUndone} />

      <SectionLabel>Where to find your export</SectionLabel>
      <ListCard>
        {IMPORT_SOURCES.map(({ directions, ...appearance }) => (
          <ListRow key={appearance.title} subtitle={directions} {...appearance} />
        ))}
      </ListCard>
      <Note>{`You see what’s in a file before anything is saved. It can be up to ${MAX_IMPORT_MB} MB, and .gz files work too.`}</Note>

      <UnitsSheet
        isOpen={needsUnits}
        message={shownRefusal?.message}
        onChoose={(units) => previewFile(shownRefusal.file, units)}
        onClose={clearRefusal}
      />
      <Sheet
        isOpen={refusal !== null && !needsUnits}
        icon="document-text"
        color="danger"
        title="That file can’t be imported"
        subtitle="Nothing was saved"
        footer={<Button label="OK" variant="secondary" onPress={clearRefusal} />}
        onClose={clearRefusal}
      >
        <AppText color="textSecondary">{shownRefusal?.message}</AppText>
      </Sheet>
    </Screen>
  );
}
