export * from './ThemeProvider.jsx';
export * from './colors.js';
export * from './layout.js';
export * from './pulses.js';
export * from './typography.js';
export * from './useTheme.js';
