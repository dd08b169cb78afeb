import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';
import { getLayerPaint } from './layerPaint.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** `pathIndex` is a shared value that selects one of the layer's `paths`. */
export function AnimatedLayer({ layer, pathIndex }) {
  const { colors } = useTheme();
  const { paths } = layer;
  const pathProps = useAnimatedProps(() => ({ d: paths[pathIndex.get()] }));

  return <AnimatedPath animatedProps={pathProps} {...getLayerPaint(layer, colors)} />;
}
