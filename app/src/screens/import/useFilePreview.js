import { MAX_IMPORT_BYTES, createImportSizeError } from '@kilomile/domain';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import {
  useAuthStore,
  useClockStore,
  useServices,
  useSheetStore,
} from '../../stores/AppContext.js';

// A retry of the same file cannot change these, so they bypass the Error sheet.
const REFUSAL_CODES = ['unreadable_file', 'too_large', 'weight_unit_required'];

/**
 * Picks a file and calls `onPreview({ bytes, params, preview })`. `refusal` is `{ code, message,
 * file }` for a file that cannot be read, or not without `previewFile(file, units)`.
 */
export function useFilePreview(onPreview) {
  const { device, filePicker } = useServices();
  const holdSheets = useSheetStore((state) => state.holdSheets);
  const sendRequestAfterQueue = useAuthStore((state) => state.sendRequestAfterQueue);
  const timeZone = useClockStore((state) => state.timeZone);
  const [refusal, setRefusal] = useState(null);

  const refuseFile = ({ code, message }, file) => setRefusal({ code, message, file });

  const [previewFile, isReading] = useAsyncAction(async (file, units) => {
    setRefusal(null);
    const { name, bytes } = file;
    const params = { id: device.createId(), fileName: name, timeZone, ...units };
    try {
      const preview = await sendRequestAfterQueue({
        url: '/import/preview',
        params,
        upload: { bytes },
      });
      onPreview({ bytes, params, preview });
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) throw error;
      refuseFile(error, file);
    }
  });

  const [chooseFile] = useAsyncAction(async () => {
    const file = await holdSheets(() => filePicker.pickFile({ maxBytes: MAX_IMPORT_BYTES }));
    if (file.status === 'tooLarge') refuseFile(createImportSizeError(), file);
    if (file.status === 'picked') await previewFile(file);
  });

  return { chooseFile, previewFile, isReading, refusal, clearRefusal: () => setRefusal(null) };
}
