import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { LineDrawing } from '../../../components/index.js';
import { RADIUS, createTint, useTheme } from '../../../theme/index.js';

export const DrawingTile = memo(function DrawingTile({ drawing, size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: createTint(colors[drawing.color]) }]}>
      <Svg width={size} height={size} viewBox="-5 -5 58 58">
        <LineDrawing drawing={drawing} strokeWidth={2.2} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.button },
});
