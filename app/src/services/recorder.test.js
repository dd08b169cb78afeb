import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { recorder } from './recorder.js';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      android: { outputFormat: 'mpeg4' },
      ios: { outputFormat: 'aac ' },
    },
  },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

// eslint-disable-next-line import/namespace -- A native module has no static exports.
const { AudioRecorder } = AudioModule;

function mockMicrophone({ granted = true } = {}) {
  const file = { exists: true, base64: async () => 'm4a data', delete: jest.fn() };
  const audioRecorder = {
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  requestRecordingPermissionsAsync.mockResolvedValue({ granted });
  AudioRecorder.mockImplementation(() => audioRecorder);
  File.mockImplementation(() => file);
  return { file, audioRecorder };
}

afterEach(() => recorder.cancelRecording());

test('records m4a with the platform’s encoder options', async () => {
  mockMicrophone();

  await recorder.startRecording();

  const outputFormat = Platform.select({ ios: 'aac ', android: 'mpeg4' });
  expect(AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ extension: '.m4a', outputFormat }),
  );
});

test('sets the audio mode that iOS needs for recording', async () => {
  mockMicrophone();

  await recorder.startRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: true,
    playsInSilentMode: true,
  });
});

test('reports a denied microphone', async () => {
  mockMicrophone({ granted: false });

  expect(await recorder.startRecording()).toBe(false);
});

test('returns the recorded audio', async () => {
  mockMicrophone();
  await recorder.startRecording();

  expect(await recorder.finishRecording()).toBe('m4a data');
});

test.each(['finishRecording', 'cancelRecording'])('deletes the file in %s', async (methodName) => {
  const { file } = mockMicrophone();
  await recorder.startRecording();

  await recorder[methodName]();

  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('frees the microphone when stopping fails', async () => {
  const { audioRecorder } = mockMicrophone();
  audioRecorder.stop.mockRejectedValue(new Error('stop failed'));
  await recorder.startRecording();

  await expect(recorder.finishRecording()).rejects.toThrow('stop failed');

  expect(audioRecorder.release).toHaveBeenCalledTimes(1);
});

test('leaves the recording audio mode when starting fails', async () => {
  const { audioRecorder } = mockMicrophone();
  audioRecorder.prepareToRecordAsync.mockRejectedValue(new Error('microphone busy'));

  await expect(recorder.startRecording()).rejects.toThrow('The microphone didn’t start');

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

test('lets an open run go on speaking in the background after a dictation', async () => {
  mockMicrophone();
  await recorder.startRecording();

  await recorder.finishRecording();

  expect(setAudioModeAsync.mock.lastCall[0].shouldPlayInBackground).toBe(true);
});
