// These have one value in both themes. An `on…` colour is for content on the fill that it names.
const SHARED_COLORS = {
  primary: '#2563eb',
  onPrimary: '#ffffff',
  onPrimarySecondary: '#eff6ff',
  onPrimaryOverlay: '#ffffff24',
  deepPrimary: '#1e3a8a',
  deepPrimaryOverlay: '#0f172a47',
  runFill: '#fbbf24',
  onRunFill: '#1c1917',
  onRunOverlay: '#ffffff59',
  assistantFill: '#6d28d9',
  dangerFill: '#b91c1c',
  protein: '#ef4444',
  carbs: '#3b82f6',
  fat: '#f59e0b',
  logoStem: '#3b82f6',
  zone1: '#94a3b8',
  zone2: '#60a5fa',
  zone3: '#34d399',
  zone4: '#fbbf24',
  zone5: '#f87171',
  backdrop: '#020617',
  transparent: 'transparent',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0f172a',
  card: '#192134',
  input: '#232d42',
  track: '#2c3850',
  inputBorder: '#2c3850',
  border: '#ffffff14',
  muted: '#475569',
  text: '#f1f5f9',
  textSecondary: '#94a3b8',
  lift: '#60a5fa',
  run: '#fbbf24',
  runText: '#fbbf24',
  runTint: '#fbbf2421',
  success: '#34d399',
  assistant: '#a78bfa',
  danger: '#f87171',
  freeze: '#67e8f9',
  successFill: '#10b981',
  onSuccessFill: '#052e22',
  figureBody: '#dbe4f3',
  figureFarSide: '#7f8ea8',
  figureMuscle: '#60a5fa',
  figureLoad: '#fbbf24',
  figureFrame: '#4c5b78',
  figureOutline: '#192134',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f5f7fb',
  card: '#ffffff',
  input: '#e8edf5',
  track: '#d3dbe8',
  inputBorder: '#d3dbe8',
  border: '#e5e7eb',
  muted: '#c3ccdb',
  text: '#111827',
  textSecondary: '#566174',
  lift: '#1d4ed8',
  run: '#e08600',
  // An amber with a contrast of 4.5:1 on white is brown, so only icons and shapes are amber.
  runText: '#1c1917',
  runTint: '#fde08a',
  success: '#046c4e',
  assistant: '#6d28d9',
  danger: '#b91c1c',
  freeze: '#0e6a82',
  successFill: '#047857',
  onSuccessFill: '#ffffff',
  figureBody: '#475569',
  figureFarSide: '#8794aa',
  figureMuscle: '#3b82f6',
  figureLoad: '#e98c07',
  figureFrame: '#b0bcd0',
  figureOutline: '#f5f7fb',
};

export const GRADIENTS = {
  hero: ['#2563eb', '#1e3a8a'],
  run: ['#fbbf24', '#f97316'],
  success: ['#34d399', '#059669'],
  assistant: ['#8b5cf6', '#4f46e5'],
  freeze: ['#67e8f9', '#2563eb'],
  muted: ['#94a3b8', '#475569'],
};

const TINT_OPACITY = 0.13;

/** `color` must be a six-digit hex colour. */
export function createTint(color, opacity = TINT_OPACITY) {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return `${color}${alpha}`;
}

/** Returns the background for text in the theme colour `colorName`. */
export function getTextBackground(colors, colorName) {
  return colors[`${colorName}Tint`] ?? createTint(colors[colorName]);
}
