const AUDIO_BASE64 = 'AAAAHGZ0eXBNNEEg';

export function createFakeRecorder() {
  const recorder = {
    isPermitted: true,
    isRecording: false,
    async startRecording() {
      recorder.isRecording = recorder.isPermitted;
      return recorder.isPermitted;
    },
    async finishRecording() {
      recorder.isRecording = false;
      return AUDIO_BASE64;
    },
    async cancelRecording() {
      recorder.isRecording = false;
    },
  };
  return recorder;
}
