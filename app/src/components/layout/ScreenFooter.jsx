import { StyleSheet } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING, useTheme } from '../../theme/index.js';

export function ScreenFooter({ onHeightChange, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Above the keyboard the footer covers scrolling content, so it needs its own background.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        { paddingBottom: insets.bottom + SPACING.lg },
        isKeyboardVisible && { backgroundColor: colors.background },
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
});
