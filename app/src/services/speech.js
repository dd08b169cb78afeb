import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import pLimit from 'p-limit';
import { BASE_AUDIO_MODE } from './audioMode.js';

const TICK_INTERVAL_MS = 1000;
// A phone without a speech engine never reports the end of an utterance.
const UTTERANCE_TIMEOUT_MS = 20_000;

// During a session, a player loops silence. It keeps a locked phone from suspending the app between
// cues, its status events tick while Android pauses timers, and it takes the audio focus that lowers
// music, which expo-speech never does on Android.
let player = null;
const enqueueTask = pLimit(1);

// The audio session is unavailable during a phone call. The run goes on without that cue.
function runAudioTask(task) {
  return enqueueTask(task).catch(() => {});
}

// Music returns to its volume only when the session is deactivated.
async function switchAudioMode(interruptionMode) {
  // iOS reports an error if audio was still playing, although it does deactivate the session.
  await Promise.allSettled([setIsAudioActiveAsync(false)]);
  await setAudioModeAsync({
    ...BASE_AUDIO_MODE,
    interruptionMode,
  });
  await setIsAudioActiveAsync(true);
  player?.play();
}

function speakUntilDone(text) {
  return new Promise((resolve) => {
    setTimeout(resolve, UTTERANCE_TIMEOUT_MS);
    speak(text, { language: 'en', onDone: resolve, onStopped: resolve, onError: resolve });
  });
}

export const speech = {
  /** Lets `speakText` work on a locked phone, and calls `onTick` each second, until `stopSession`. */
  startSession: (onTick) =>
    runAudioTask(async () => {
      if (player) return;
      player = createAudioPlayer(require('../../assets/silence.wav'), {
        updateInterval: TICK_INTERVAL_MS,
      });
      player.loop = true;
      player.addListener('playbackStatusUpdate', () => onTick());
      await switchAudioMode('mixWithOthers');
    }),

  stopSession: () =>
    runAudioTask(() => {
      player?.pause();
      player?.release();
      player = null;
    }),

  /** Speaks after any earlier text, over lowered music. */
  speakText: (text) =>
    runAudioTask(async () => {
      try {
        await switchAudioMode('duckOthers');
        await speakUntilDone(text);
      } finally {
        await switchAudioMode('mixWithOthers');
      }
    }),

  stopSpeaking: stop,
};
