import { MAX_RECORDING_SEC } from '@kilomile/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useServices } from '../../../stores/AppContext.js';
import { useModelRequest } from './useModelRequest.js';

const TICK_INTERVAL_MS = 1000;

/** `status` is 'idle', 'denied', 'recording' or 'transcribing'. Unmounting cancels a recording. */
export function useVoiceInput(onTranscript) {
  const { device, recorder } = useServices();
  const sendModelRequest = useModelRequest();
  const [status, setStatus] = useState('idle');
  const [elapsedSec, setElapsedSec] = useState(0);
  const isMountedRef = useRef(false);

  const [startRecording] = useAsyncAction(async () => {
    const isPermitted = await recorder.startRecording();
    // The chat can close while the recorder is still starting.
    if (!isMountedRef.current) await recorder.cancelRecording();
    setElapsedSec(0);
    setStatus(isPermitted ? 'recording' : 'denied');
  });

  const [cancelRecording] = useAsyncAction(async () => {
    setStatus('idle');
    await recorder.cancelRecording();
  });

  const [transcribeAudio, isTranscribing] = useAsyncAction(async (request) => {
    const { text } = await sendModelRequest('/assistant/transcribe', request);
    onTranscript(text);
  });

  const [finishRecording, isFinishing] = useAsyncAction(async () => {
    setStatus('idle');
    const audioBase64 = await recorder.finishRecording();
    await transcribeAudio({ requestId: device.createId(), audioBase64 });
  });

  const handleTick = useEffectEvent((tickCount) => {
    setElapsedSec(tickCount);
    if (tickCount < MAX_RECORDING_SEC) return;
    showToast(`A recording can be up to ${MAX_RECORDING_SEC} seconds`, {
      icon: 'time',
      color: 'run',
    });
    finishRecording();
  });

  useEffect(() => {
    if (status !== 'recording') return undefined;
    // Ticks are counted, not timed, because the recorder also pauses in the background.
    let tickCount = 0;
    const intervalId = setInterval(() => {
      tickCount += 1;
      handleTick(tickCount);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [status]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      recorder.cancelRecording();
    };
  }, [recorder]);

  return {
    status: isFinishing || isTranscribing ? 'transcribing' : status,
    elapsedSec,
    startRecording,
    cancelRecording,
    finishRecording,
  };
}
