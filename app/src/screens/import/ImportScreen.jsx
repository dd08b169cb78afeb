import { useState } from 'react';
import { FileChoice } from './components/FileChoice.jsx';
import { ImportPreview } from './components/ImportPreview.jsx';
import { ImportResult } from './components/ImportResult.jsx';
import { useIntakeSuggestions } from './useIntakeSuggestions.js';
import { showToast } from '../../components/index.js';

/** The three stages share one route, because a file's bytes cannot be a route parameter. */
export function ImportScreen() {
  const { suggestions, fillInIntake } = useIntakeSuggestions();
  const [previewedFile, setPreviewedFile] = useState(null);
  const [importRecord, setImportRecord] = useState(null);

  async function showResult(record) {
    await fillInIntake();
    if (!record) showToast('Everything in that file was already here');
    setImportRecord(record);
    setPreviewedFile(null);
  }

  if (importRecord)
    return (
      <ImportResult
        counts={importRecord.counts}
        suggestions={suggestions}
        onImportMore={() => setImportRecord(null)}
      />
    );
  if (previewedFile)
    return (
      <ImportPreview
        file={previewedFile}
        onImported={showResult}
        onCancel={() => setPreviewedFile(null)}
      />
    );
  return <FileChoice onPreview={setPreviewedFile} onUndone={fillInIntake} />;
}
