import { memo } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';
import { LineDrawing } from './LineDrawing.jsx';
import { ILLUSTRATIONS } from './illustrations.js';

export const Illustration = memo(function Illustration({ name, width = 150 }) {
  const { colors } = useTheme();
  const drawing = ILLUSTRATIONS[name];
  const fill = colors[drawing.color];

  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="0 0 120 96">
      <Circle cx={60} cy={48} r={46} fill={fill} fillOpacity={0.09} />
      <Circle cx={108} cy={16} r={4} fill={fill} fillOpacity={0.25} />
      <Circle cx={12} cy={80} r={3} fill={fill} fillOpacity={0.25} />
      <LineDrawing drawing={drawing} />
    </Svg>
  );
});
