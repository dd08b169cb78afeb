import { clampNumber } from '@kilomile/domain';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

/** Returns a shared value that eases to `progress`, limited to 0–1. */
export function useAnimatedProgress(progress) {
  const animatedProgress = useSharedValue(0);

  useEffect(() => {
    animatedProgress.set(
      withTiming(clampNumber(progress, 0, 1), { duration: 450, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedProgress, progress]);

  return animatedProgress;
}
