export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

export function roundToStep(value, step) {
  return roundToDecimals(Math.round(value / step) * step, 6);
}
