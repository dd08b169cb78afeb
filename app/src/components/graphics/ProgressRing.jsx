import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';
import { useAnimatedProgress } from './useAnimatedProgress.js';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const SIZE = 104;
const STROKE_WIDTH = 9;

/** `children` are centred inside the ring. */
export function ProgressRing({ progress, color = 'successFill', children }) {
  const { colors } = useTheme();
  const radius = (SIZE - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };

  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View style={[styles.ring, { width: SIZE, height: SIZE }]}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} stroke={colors.track} />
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
