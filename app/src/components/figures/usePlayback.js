import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  cancelAnimation,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { FRAME_MS } from './timeline.js';

/**
 * Returns a shared value that cycles through `frameValues` on the UI thread while `isPlaying`. It
 * ignores Reduce Motion, under which the caller starts paused and the athlete may still press Play.
 */
export function usePlayback(frameValues, isPlaying) {
  const elapsedFrames = useSharedValue(0);
  const frameCount = frameValues.length;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const cycle = withTiming(elapsedFrames.get() + frameCount, {
      duration: frameCount * FRAME_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    elapsedFrames.set(withRepeat(cycle, -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(elapsedFrames);
  }, [elapsedFrames, frameCount, isPlaying]);

  return useDerivedValue(
    () => frameValues[Math.max(0, Math.floor(elapsedFrames.get())) % frameCount],
  );
}
