import { advanceCues, createCueState } from '@kilomile/domain';

/** Speaks and vibrates the cues of a run. Muting leaves the vibration on. */
export function createRunGuide({ services: { haptics, speech }, recordStore }) {
  let cueState = null;

  return {
    /** The next `playCues` announces the current step. `onTick` is called also on a locked phone. */
    startGuiding(status, onTick) {
      cueState = createCueState(status);
      speech.startSession(onTick);
    },

    stopGuiding() {
      cueState = null;
      speech.stopSpeaking();
      speech.stopSession();
    },

    playCues(openRun, status) {
      if (!cueState) return;
      const cues = advanceCues(cueState, { openRun, status });
      cueState = cues.cueState;
      if (cues.texts.length === 0) return;

      haptics.playVibration();
      if (!recordStore.getState().localValues.isRunVoiceMuted)
        speech.speakText(cues.texts.join(' '));
    },
  };
}
