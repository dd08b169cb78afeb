import { calculateImportProgress, serializeMatches } from '@kilomile/domain';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAuthStore, useRecordStore } from '../../stores/AppContext.js';

/**
 * Sends the previewed file again to store it, and calls `onImported` with the import record, or
 * with null if nothing was new. `progress` is null unless that is under way.
 */
export function useImportSubmission({ bytes, params, preview }, onImported) {
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const cursor = useRecordStore((state) => state.localValues.cursor);
  const [firstCursor, setFirstCursor] = useState(cursor);
  const [uploadProgress, setUploadProgress] = useState(0);

  const [submitImport, isSubmitting] = useAsyncAction(async (matches) => {
    setFirstCursor(cursor);
    setUploadProgress(0);
    const response = await sendSyncedRequest({
      url: '/import',
      params: { ...params, matches: serializeMatches(matches) },
      upload: { bytes, onProgress: setUploadProgress },
    });
    await onImported(response.import);
  });

  const transfer = { uploadProgress, downloadedCount: cursor - firstCursor };
  return {
    submitImport,
    progress: isSubmitting ? calculateImportProgress(preview, transfer) : null,
  };
}
