import { Line, Text } from 'react-native-svg';
import { TYPOGRAPHY, useTheme } from '../../../theme/index.js';

const { fontFamily, fontSize } = TYPOGRAPHY.micro;
const LABEL_GAP = 6;

/** A horizontal rule across the plot, with its `label` in the value axis on the right. */
export function GridLine({ y, plotWidth, label }) {
  const { colors } = useTheme();

  return (
    <>
      <Line x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
      <Text
        x={plotWidth + LABEL_GAP}
        y={y + fontSize / 3}
        fontFamily={fontFamily}
        fontSize={fontSize}
        fill={colors.textSecondary}
      >
        {label}
      </Text>
    </>
  );
}
