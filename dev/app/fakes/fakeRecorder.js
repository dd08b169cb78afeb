import { useDevStore } from '../devStore.js';

// The header of an m4a file. The stand-in model transcribes any upload.
const AUDIO_BASE64 = 'AAAAHGZ0eXBNNEEg';

export function createFakeRecorder() {
  return {
    startRecording: async () => useDevStore.getState().permissionOutcome === 'granted',
    finishRecording: async () => AUDIO_BASE64,
    cancelRecording: async () => {},
  };
}
