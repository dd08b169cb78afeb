import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { RADIUS, useTheme } from '../../../theme/index.js';

const AVAILABLE_COLORS = { fill: 'onPrimary', color: 'deepPrimary' };
const REST_COLORS = { fill: 'onPrimaryOverlay', color: 'onPrimary' };

export function TrainingDayTile({ dayName, isAvailable, minutes }) {
  const { colors } = useTheme();
  const { fill, color } = isAvailable ? AVAILABLE_COLORS : REST_COLORS;

  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <AppText variant="micro" color={color} maxFontSizeMultiplier={1.3}>
        {dayName.slice(0, 3)}
      </AppText>
      <AppText variant="figureSmall" color={color} maxFontSizeMultiplier={1.15}>
        {isAvailable ? minutes : '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.input },
});
