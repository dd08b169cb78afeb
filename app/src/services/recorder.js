import { AppError } from '@kilomile/domain';
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { BASE_AUDIO_MODE } from './audioMode.js';

// LOW_QUALITY would record 3gp on Android, which transcription servers reject.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};

let activeRecorder = null;

async function releaseMicrophone(audioRecorder) {
  audioRecorder.release();
  await setAudioModeAsync({ ...BASE_AUDIO_MODE, allowsRecording: false });
}

/** Frees the microphone, and resolves to the recorded file. */
async function stopActiveRecorder() {
  const audioRecorder = activeRecorder;
  activeRecorder = null;
  try {
    await audioRecorder.stop();
    return new File(audioRecorder.uri);
  } finally {
    await releaseMicrophone(audioRecorder);
  }
}

export const recorder = {
  /** Resolves to false if the microphone permission is denied. */
  async startRecording() {
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) return false;

    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // The constructor, unlike `useAudioRecorder`, expects the platform's options at the top level.
    // eslint-disable-next-line import/namespace -- A native module has no static exports.
    const audioRecorder = new AudioModule.AudioRecorder({
      ...RECORDING_OPTIONS,
      ...RECORDING_OPTIONS[Platform.OS],
    });
    try {
      await audioRecorder.prepareToRecordAsync();
      audioRecorder.record();
    } catch (cause) {
      await releaseMicrophone(audioRecorder);
      throw new AppError(
        'microphone_unavailable',
        'The microphone didn’t start. A call or another app may be using it.',
        { cause },
      );
    }
    activeRecorder = audioRecorder;
    return true;
  },

  /** Resolves to the m4a recording in base64, and deletes its file. */
  async finishRecording() {
    const file = await stopActiveRecorder();
    const audioBase64 = await file.base64();
    file.delete();
    return audioBase64;
  },

  /** Does nothing unless a recording is running. */
  async cancelRecording() {
    if (!activeRecorder) return;
    const file = await stopActiveRecorder();
    if (file.exists) file.delete();
  },
};
