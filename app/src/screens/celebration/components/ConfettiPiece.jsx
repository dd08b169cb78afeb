import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../../theme/index.js';

export function ConfettiPiece({ spread, x, y, rotationDeg, length, color }) {
  const { colors } = useTheme();
  const motionStyle = useAnimatedStyle(() => ({
    opacity: spread.get(),
    transform: [
      { translateX: x * spread.get() },
      { translateY: y * spread.get() },
      { rotate: `${rotationDeg * spread.get()}deg` },
    ],
  }));

  return (
    <Animated.View
      style={[styles.piece, { width: length, backgroundColor: colors[color] }, motionStyle]}
    />
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', height: 6, borderRadius: 2 },
});
