import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useServices } from '../../../stores/AppContext.js';
import { useModelRequest } from './useModelRequest.js';

const NO_PHOTO = { stage: 'start', imageBase64: null, items: [] };

/** `stage` is 'start', 'cameraDenied', 'libraryDenied', 'analyzing', 'empty' or 'review'. */
export function usePlateAnalysis() {
  const { camera, device } = useServices();
  const sendModelRequest = useModelRequest();
  const [plate, setPlate] = useState(NO_PHOTO);

  function setItems(items) {
    setPlate(({ imageBase64 }) => ({
      stage: items.length > 0 ? 'review' : 'empty',
      imageBase64,
      items,
    }));
  }

  const [analyzePhoto] = useAsyncAction(async (request) => {
    setPlate({ ...NO_PHOTO, stage: 'analyzing', imageBase64: request.imageBase64 });
    try {
      const { items } = await sendModelRequest('/photo/analyze', request);
      setItems(items);
    } catch (error) {
      setPlate(NO_PHOTO);
      throw error;
    }
  });

  const [pickPhoto] = useAsyncAction(async (source) => {
    const { status, imageBase64 } = await camera.pickPhoto(source);
    if (status === 'denied')
      setPlate({ ...NO_PHOTO, stage: source === 'camera' ? 'cameraDenied' : 'libraryDenied' });
    if (status === 'picked') await analyzePhoto({ requestId: device.createId(), imageBase64 });
  });

  return { ...plate, pickPhoto, setItems };
}
