import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/index.js';
import { CornerGlows } from '../graphics/CornerGlows.jsx';

/** The background and top inset of every screen. Use it directly around a virtualised list. */
export function ScreenFrame({ backdrop = <CornerGlows />, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {backdrop}
      </View>
      <View style={[styles.frame, { marginTop: insets.top }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
