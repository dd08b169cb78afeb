import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useServices, useSheetStore } from '../../../stores/AppContext.js';
import { useModelRequest } from './useModelRequest.js';

const NO_PHOTO = { stage: 'start', imageBase64: null };

/**
 * Sends a picked photo to `url`, and its result to `onResult`. `stage` is 'start', 'cameraDenied',
 * 'analyzing' or 'analyzed'.
 */
export function usePhotoAnalysis(url, onResult) {
  const { camera, device } = useServices();
  const holdSheets = useSheetStore((state) => state.holdSheets);
  const sendModelRequest = useModelRequest();
  const [photo, setPhoto] = useState(NO_PHOTO);

  const [analyzePhoto] = useAsyncAction(async (request) => {
    const { imageBase64 } = request;
    setPhoto({ stage: 'analyzing', imageBase64 });
    try {
      onResult(await sendModelRequest(url, request));
      setPhoto({ stage: 'analyzed', imageBase64 });
    } catch (error) {
      setPhoto(NO_PHOTO);
      throw error;
    }
  });

  const [pickPhoto] = useAsyncAction(async (source) => {
    const { status, imageBase64 } = await holdSheets(() => camera.pickPhoto(source));
    if (status === 'denied') setPhoto({ ...NO_PHOTO, stage: 'cameraDenied' });
    if (status === 'picked') await analyzePhoto({ requestId: device.createId(), imageBase64 });
  });

  return { ...photo, pickPhoto };
}
