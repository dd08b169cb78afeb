import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';

/** Draws an entry in the format of `illustrations.js` inside an Svg. */
export function LineDrawing({ drawing, strokeWidth = 3 }) {
  const { colors } = useTheme();

  return (
    <G strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round" fillOpacity={0.16}>
      {drawing.shapes.map(({ path, color = drawing.color, isFilled }) => (
        <Path key={path} d={path} stroke={colors[color]} fill={isFilled ? colors[color] : 'none'} />
      ))}
    </G>
  );
}
