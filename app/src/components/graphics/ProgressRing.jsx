import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';
import { useAnimatedProgress } from './useAnimatedProgress.js';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `children` are centred inside the ring. */
export function ProgressRing({
  progress,
  color = 'successFill',
  size = 104,
  strokeWidth = 9,
  children,
}) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.input} />
          {progress > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
