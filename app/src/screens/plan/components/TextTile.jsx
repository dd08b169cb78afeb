import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { RADIUS, SIZES, getTextBackground, useTheme } from '../../../theme/index.js';

/** A week's number or a short weekday, where a row usually has its icon. */
export function TextTile({ color, children }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: getTextBackground(colors, color) }]}>
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
