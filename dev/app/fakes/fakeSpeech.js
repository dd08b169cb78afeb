import { useDevStore } from '../devStore.js';

/** Shows each cue in the dev panel, and speaks it if the browser has a voice. */
export function createFakeSpeech() {
  return {
    startSession() {},
    stopSession() {},
    stopSpeaking: () => globalThis.speechSynthesis.cancel(),
    speakText(text) {
      useDevStore.setState({ latestCue: text });
      globalThis.speechSynthesis.speak(new globalThis.SpeechSynthesisUtterance(text));
    },
  };
}
