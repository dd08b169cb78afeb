import { formatNumber, listAxisTicks } from '@kilomile/domain';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/index.js';
import { GridLine } from './GridLine.jsx';

const VERTICAL_PADDING = 9;
const BAR_FILL_RATIO = 0.66;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = 4;

/** Draws each point's `field` as a bar. The scale reaches `maxValue`, or else the tallest bar. */
export function BarPlot({ points, selectedPoint, field, color, maxValue, top, width, height }) {
  const { colors } = useTheme();
  const axisMax = maxValue ?? listAxisTicks([0, ...points.map((point) => point[field])]).at(-1);
  const topY = top + VERTICAL_PADDING;
  const bottomY = top + height - VERTICAL_PADDING;
  const barWidth = Math.min(MAX_BAR_WIDTH, (width / points.length) * BAR_FILL_RATIO);

  return (
    <>
      <GridLine y={topY} plotWidth={width} label={formatNumber(axisMax)} />
      <GridLine y={bottomY} plotWidth={width} label="0" />
      {points.map((point) => {
        const barHeight = Math.max(MIN_BAR_HEIGHT, (point[field] / axisMax) * (bottomY - topY));
        return (
          <Rect
            key={point.date}
            x={point.position * width - barWidth / 2}
            y={bottomY - barHeight}
            width={barWidth}
            height={barHeight}
            rx={Math.min(MAX_CORNER_RADIUS, barWidth / 2, barHeight / 2)}
            fill={point[field] === 0 ? colors.muted : colors[color]}
            fillOpacity={selectedPoint && point !== selectedPoint ? 0.3 : 1}
          />
        );
      })}
    </>
  );
}
