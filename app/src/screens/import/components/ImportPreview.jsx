import { countImportedRecords, formatCount, formatImportPeriod } from '@kilomile/domain';
import { useState } from 'react';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { getImportSource } from '../importSources.js';
import { useImportSubmission } from '../useImportSubmission.js';
import { ExerciseMatches } from './ExerciseMatches.jsx';
import { ImportHero } from './ImportHero.jsx';
import { ImportProgress } from './ImportProgress.jsx';
import { SkippedRowsSheet } from './SkippedRowsSheet.jsx';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  HERO_TONES,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../../components/index.js';

/** `file` is the `{ bytes, params, preview }` of `useFilePreview`. */
export function ImportPreview({ file, onImported, onCancel }) {
  const { preview, params } = file;
  const { duplicateCount, skippedRowCount } = preview;
  const { submitImport, progress } = useImportSubmission(file, onImported);
  const [chosenMatches, setChosenMatches] = useState({});
  const [isSkippedListOpen, setIsSkippedListOpen] = useState(false);
  const hasUnsentMatches = Object.keys(chosenMatches).length > 0 && progress === null;
  const { discardSheetProps } = useDiscardGuard(hasUnsentMatches);
  if (progress !== null) return <ImportProgress counts={preview} progress={progress} />;

  const hasNewRecords = countImportedRecords(preview) > 0;
  const tone = preview.workoutCount > 0 ? HERO_TONES.lift : HERO_TONES.run;
  const source = getImportSource(preview.source);

  return (
    <Screen
      header={<ScreenHeader title="Check your import" hasBackButton />}
      footer={
        hasNewRecords ? (
          <Button icon="download" label="Import" onPress={() => submitImport(chosenMatches)} />
        ) : (
          <Button label="Import another file" onPress={onCancel} />
        )
      }
    >
      {hasNewRecords ? (
        <ImportHero
          counts={preview}
          tone={tone}
          icon={source.icon}
          overline={`From ${source.title}`}
          title="Ready to import"
          message={formatImportPeriod(preview)}
        />
      ) : (
        <EmptyState
          illustration="history"
          title="Nothing new"
          message="You already have everything in this file."
        />
      )}

      <ListCard>
        <ListRow
          icon="document-text"
          color="lift"
          title={params.fileName}
          subtitle={params.weightUnit && `Read in ${params.weightUnit} and ${params.distanceUnit}`}
          trailing={
            hasNewRecords && (
              <IconButton icon="close" label="Change file" fill="input" onPress={onCancel} />
            )
          }
        />
        {duplicateCount > 0 && (
          <ListRow
            icon="checkmark-done"
            color="success"
            title={`${formatCount(duplicateCount, 'session')} already here`}
            subtitle="Left out, so nothing doubles"
          />
        )}
        {skippedRowCount > 0 && (
          <ListRow
            icon="alert-circle"
            color="run"
            title={`${formatCount(skippedRowCount, 'row')} skipped`}
            subtitle="See which, and why"
            onPress={() => setIsSkippedListOpen(true)}
          />
        )}
      </ListCard>

      <ExerciseMatches
        matches={preview.exerciseMatches}
        chosenMatches={chosenMatches}
        onChange={setChosenMatches}
      />
      <SkippedRowsSheet
        isOpen={isSkippedListOpen}
        preview={preview}
        onClose={() => setIsSkippedListOpen(false)}
      />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
