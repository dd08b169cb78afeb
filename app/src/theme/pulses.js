/** The intensity that `haptics.playPulse` takes for each kind of event. */
export const PULSE_INTENSITY = { selection: 1, confirmation: 2, timer: 4 };
