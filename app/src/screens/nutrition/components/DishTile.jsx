import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { LineDrawing } from '../../../components/index.js';
import { RADIUS, createTint, useTheme } from '../../../theme/index.js';
import { DISH_DRAWINGS } from './dishDrawings.js';

export function DishTile({ dishType = 'plate', size = 44 }) {
  const { colors } = useTheme();
  const drawing = DISH_DRAWINGS[dishType];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: createTint(colors[drawing.color]) }]}>
      <Svg width={size} height={size} viewBox="-5 -5 58 58">
        <LineDrawing drawing={drawing} strokeWidth={2.2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.button },
});
