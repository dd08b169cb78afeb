import { useEffect } from 'react';
import {
  Easing,
  interpolate,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../stores/AppContext.js';
import { KEYFRAMES } from './keyframes.js';

const TIMES_MS = KEYFRAMES.map((keyframe) => keyframe.timeMs);
const MEDAL_SCALES = KEYFRAMES.map((keyframe) => keyframe.medalScale);
const CONFETTI_SPREADS = KEYFRAMES.map((keyframe) => keyframe.confettiSpread);
const PULSE_KEYFRAMES = KEYFRAMES.filter((keyframe) => keyframe.pulseIntensity);
const DURATION_MS = TIMES_MS.at(-1);

/**
 * Plays KEYFRAMES once, and returns `medalScale` and `confettiSpread` as shared values. Under Reduce
 * Motion, reanimated jumps to the last keyframe and only the pulses play.
 */
export function useCelebrationTimeline() {
  const { haptics } = useServices();
  const elapsedMs = useSharedValue(0);
  const medalScale = useDerivedValue(() => interpolate(elapsedMs.get(), TIMES_MS, MEDAL_SCALES));
  const confettiSpread = useDerivedValue(() =>
    interpolate(elapsedMs.get(), TIMES_MS, CONFETTI_SPREADS),
  );

  useEffect(() => {
    elapsedMs.set(withTiming(DURATION_MS, { duration: DURATION_MS, easing: Easing.linear }));
    const timeoutIds = PULSE_KEYFRAMES.map(({ timeMs, pulseIntensity }) =>
      setTimeout(() => haptics.playPulse(pulseIntensity), timeMs),
    );
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [elapsedMs, haptics]);

  return { medalScale, confettiSpread };
}
