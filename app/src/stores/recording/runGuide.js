import { advanceCues, createCueState } from '@kilomile/domain';

/** Speaks and vibrates the cues of a run. Muting leaves the vibration on. */
export function createRunGuide({ services: { haptics, speech }, recordStore }) {
  let cueState = null;

  function playCue(text) {
    haptics.playVibration();
    if (!recordStore.getState().localValues.isRunVoiceMuted) speech.speakText(text);
  }

  return {
    /** The next `playCues` announces the current step. `onTick` is called also on a locked phone. */
    startGuiding(status, onTick) {
      cueState = createCueState(status);
      speech.startSession(onTick);
    },

    /** `lastText` tells the athlete of a pause that a pocket may have caused. */
    stopGuiding(lastText) {
      speech.stopSpeaking();
      if (cueState && lastText) playCue(lastText);
      cueState = null;
      speech.stopSession();
    },

    playCues(openRun, status) {
      if (!cueState) return;
      const cues = advanceCues(cueState, { openRun, status });
      cueState = cues.cueState;
      if (cues.texts.length > 0) playCue(cues.texts.join(' '));
    },
  };
}
