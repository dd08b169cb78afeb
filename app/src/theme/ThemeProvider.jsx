import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from './themes.js';
import { ThemeContext } from './useTheme.js';

const LARGE_FONT_SCALE = 1.5;
const LARGE_ICON_SCALE = 1.35;

/** While `isLargeText` is true, layouts drop decoration to make room for words. */
export function ThemeProvider({ isAlwaysDark = false, children }) {
  const baseTheme = useColorScheme() === 'dark' || isAlwaysDark ? DARK_THEME : LIGHT_THEME;
  const isLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const theme = useMemo(
    () => ({ ...baseTheme, isLargeText, iconScale: isLargeText ? LARGE_ICON_SCALE : 1 }),
    [baseTheme, isLargeText],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
