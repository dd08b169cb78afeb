import { formatNumber, listAxisTicks } from '@kilomile/domain';
import { Circle, Line, Path, Text } from 'react-native-svg';
import { TYPOGRAPHY, useTheme } from '../../../theme/index.js';
import { GridLine } from '../../progress/charts/GridLine.jsx';

const INSET = 9;
const LABEL_OFFSETS = { above: -6, below: 14 };

/** Draws the estimate's `trend` inside its margin of error, against the formula's dashed line. */
export function ExpenditurePlot({ points, markedPoint, formulaKcal, width, height }) {
  const { colors } = useTheme();
  const getLowKcal = (point) => point.trend - point.marginKcal;
  const getHighKcal = (point) => point.trend + point.marginKcal;
  const minKcal = Math.min(formulaKcal, ...points.map(getLowKcal));
  const maxKcal = Math.max(formulaKcal, ...points.map(getHighKcal));
  const ticks = listAxisTicks([minKcal, maxKcal]).filter(
    (tick) => tick >= minKcal && tick <= maxKcal,
  );

  const getX = (point) => INSET + point.position * (width - 2 * INSET);
  const getY = (kcal) =>
    2 * INSET + ((maxKcal - kcal) / (maxKcal - minKcal)) * (height - 4 * INSET);
  const listVertices = (getKcal) => points.map((point) => `${getX(point)} ${getY(getKcal(point))}`);
  const marginVertices = [...listVertices(getHighKcal), ...listVertices(getLowKcal).reverse()];
  const formulaY = getY(formulaKcal);
  const labelSide = points.at(-1).trend >= formulaKcal ? 'below' : 'above';

  return (
    <>
      {ticks.map((tick) => (
        <GridLine
          key={tick}
          y={getY(tick)}
          plotWidth={width - INSET / 2}
          label={formatNumber(tick)}
        />
      ))}
      <Path d={`M${marginVertices.join('L')}Z`} fill={colors.success} fillOpacity={0.14} />
      <Line
        x1={INSET}
        x2={width - INSET}
        y1={formulaY}
        y2={formulaY}
        stroke={colors.textSecondary}
        strokeDasharray={[3, 4]}
      />
      <Text
        x={width - INSET}
        y={formulaY + LABEL_OFFSETS[labelSide]}
        textAnchor="end"
        fill={colors.textSecondary}
        fontFamily={TYPOGRAPHY.micro.fontFamily}
        fontSize={TYPOGRAPHY.micro.fontSize}
      >
        Formula
      </Text>
      <Path
        d={`M${listVertices((point) => point.trend).join('L')}`}
        fill="none"
        stroke={colors.success}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={getX(markedPoint)} cy={getY(markedPoint.trend)} r={5} fill={colors.text} />
    </>
  );
}
