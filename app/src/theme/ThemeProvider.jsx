import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from './themes.js';
import { ThemeContext } from './useTheme.js';

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
