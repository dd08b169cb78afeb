import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RADIUS, createTint, useTheme } from '../../theme/index.js';
import { LineDrawing } from './LineDrawing.jsx';

export const DrawingTile = memo(function DrawingTile({ drawing, size, strokeWidth = 2.2 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: createTint(colors[drawing.color]) }]}>
      <Svg width={size} height={size} viewBox="-5 -5 58 58">
        <LineDrawing drawing={drawing} strokeWidth={strokeWidth} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.button },
});
