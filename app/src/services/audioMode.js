/** The audio mode between cues and dictations. `setAudioModeAsync` resets whatever it is not given. */
export const BASE_AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers',
};
