import { StyleSheet, View } from 'react-native';
import { DARK_COLORS, RADIUS, SPACING, createTint } from '../../../theme/index.js';

const LAYER_COUNT = 44;
const FIRST_OPACITY = 0.04;
const FIRST_SPREAD = -16;
const OFFSET_Y = 16;

// Android's capture leaves out native shadows, so this one is a stack of translucent views.
const LAYER_STYLES = Array.from({ length: LAYER_COUNT }, (_, index) => {
  const spread = FIRST_SPREAD + index;
  return {
    position: 'absolute',
    top: OFFSET_Y - spread,
    bottom: -OFFSET_Y - spread,
    left: -spread,
    right: -spread,
    borderRadius: RADIUS.sheet + spread,
    backgroundColor: createTint(DARK_COLORS.backdrop, FIRST_OPACITY * (1 - index / LAYER_COUNT)),
  };
});

export function ShadowPanel({ children }) {
  return (
    <View>
      {LAYER_STYLES.map((layerStyle, index) => (
        <View key={index} style={layerStyle} />
      ))}
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.xxl,
    padding: SPACING.xxl,
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK_COLORS.background,
  },
});
