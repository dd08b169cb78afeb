import { setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { speech } from './speech.js';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

/** Returns the list that receives each audio mode and spoken text. */
function mockAudio() {
  const events = [];
  jest.useFakeTimers();
  setAudioModeAsync.mockImplementation(({ interruptionMode }) => events.push(interruptionMode));
  speak.mockImplementation((text, { onDone }) => {
    events.push(text);
    onDone();
  });
  return events;
}

test('lowers music only while it speaks', async () => {
  const events = mockAudio();

  await speech.speakText('Warm up.');

  expect(events).toEqual(['duckOthers', 'Warm up.', 'mixWithOthers']);
});

test('skips a cue during a phone call, and speaks the next', async () => {
  const events = mockAudio();
  setAudioModeAsync.mockRejectedValueOnce(new Error('audio session unavailable'));
  await speech.speakText('Warm up.');

  await speech.speakText('Cool down.');

  expect(events).toEqual(['mixWithOthers', 'duckOthers', 'Cool down.', 'mixWithOthers']);
});
