import { DARK_COLORS, LIGHT_COLORS } from './colors.js';

export const DARK_THEME = {
  isDark: true,
  colors: DARK_COLORS,
  glowOpacity: 0.3,
  shadows: { card: [], floating: '0 8px 24px #00000059' },
};

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  glowOpacity: 0.14,
  shadows: { card: '0 2px 10px #0f172a0d', floating: '0 8px 24px #0f172a24' },
};
