/** Collects `spokenTexts`. A session ticks whenever `clock` is set. */
export function createFakeSpeech(clock) {
  const spokenTexts = [];
  let tickListener = null;
  clock.subscribeToTicks(() => tickListener?.());

  return {
    spokenTexts,
    speakText: (text) => spokenTexts.push(text),
    stopSpeaking() {},
    startSession(onTick) {
      tickListener = onTick;
    },
    stopSession() {
      tickListener = null;
    },
  };
}
