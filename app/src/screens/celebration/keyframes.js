/** The medal beats four times, each larger than the last. A peak's `pulseIntensity` is its haptic. */
export const KEYFRAMES = [
  { timeMs: 0, medalScale: 0.3, confettiSpread: 0 },
  { timeMs: 200, medalScale: 0.66, confettiSpread: 0, pulseIntensity: 1 },
  { timeMs: 300, medalScale: 0.58, confettiSpread: 0 },
  { timeMs: 400, medalScale: 0.8, confettiSpread: 0, pulseIntensity: 2 },
  { timeMs: 490, medalScale: 0.7, confettiSpread: 0 },
  { timeMs: 580, medalScale: 0.95, confettiSpread: 0, pulseIntensity: 3 },
  { timeMs: 680, medalScale: 0.8, confettiSpread: 0 },
  { timeMs: 780, medalScale: 1.16, confettiSpread: 0.6, pulseIntensity: 4 },
  { timeMs: 960, medalScale: 0.97, confettiSpread: 0.9 },
  { timeMs: 1200, medalScale: 1, confettiSpread: 1 },
];
