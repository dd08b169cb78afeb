import { StyleSheet } from 'react-native';

// Taller than other buttons, because they are pressed while running.
export const controlStyles = StyleSheet.create({
  single: { minHeight: 68 },
  main: { flex: 5, minHeight: 68 },
  side: { flex: 3, minHeight: 68, paddingHorizontal: 8 },
});
