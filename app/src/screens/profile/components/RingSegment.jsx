import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { useAnimatedProgress } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 13;
// Round caps extend each end by half the stroke width.
const GAP_LENGTH = STROKE_WIDTH + 5;

/** An arc that covers `share` of a ring and slides to `startShare`. Both run from 0 to 1. */
export function RingSegment({ size, color, startShare, share }) {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;

  const animatedStart = useAnimatedProgress(startShare);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedStart.get()) - GAP_LENGTH / 2,
  }));
  const arcLength = circumference * share - GAP_LENGTH;

  return (
    <AnimatedCircle
      cx={size / 2}
      cy={size / 2}
      r={radius}
      fill="none"
      stroke={colors[color]}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[arcLength, circumference - arcLength]}
      animatedProps={arcProps}
    />
  );
}
