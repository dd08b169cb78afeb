import { formatNumber, groupBy, listAxisTicks } from '@kilomile/domain';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/index.js';
import { GridLine } from './GridLine.jsx';

const VERTICAL_PADDING = 9;
const BAR_FILL_RATIO = 0.66;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = 4;

/** Returns the SVG path of a rounded rectangle. */
function drawBar({ left, top, width, height }) {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 2, height / 2);
  const drawCorner = (xSign, ySign) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `M${left + radius} ${top}`,
    `H${left + width - radius}${drawCorner(1, 1)}`,
    `V${top + height - radius}${drawCorner(-1, 1)}`,
    `H${left + radius}${drawCorner(-1, -1)}`,
    `V${top + radius}${drawCorner(1, -1)}`,
  ].join('');
}

/** Draws each point's `field` as a bar. The scale reaches `maxValue`, or else the tallest bar. */
export function BarPlot({ points, selectedPoint, field, color, maxValue, top, width, height }) {
  const { colors } = useTheme();
  const axisMax = maxValue ?? listAxisTicks([0, ...points.map((point) => point[field])]).at(-1);
  const topY = top + VERTICAL_PADDING;
  const bottomY = top + height - VERTICAL_PADDING;
  const barWidth = Math.min(MAX_BAR_WIDTH, (width / points.length) * BAR_FILL_RATIO);

  // One path for many bars is one native view.
  function drawBars(barPoints) {
    return barPoints
      .map((point) => {
        const barHeight = Math.max(MIN_BAR_HEIGHT, (point[field] / axisMax) * (bottomY - topY));
        return drawBar({
          left: point.position * width - barWidth / 2,
          top: bottomY - barHeight,
          width: barWidth,
          height: barHeight,
        });
      })
      .join('');
  }

  const getFill = (point) => (point[field] === 0 ? colors.muted : colors[color]);

  return (
    <>
      <GridLine y={topY} plotWidth={width} label={formatNumber(axisMax)} />
      <GridLine y={bottomY} plotWidth={width} label="0" />
      {[...groupBy(points, getFill)].map(([fill, barPoints]) => (
        <Path
          key={fill}
          d={drawBars(barPoints)}
          fill={fill}
          fillOpacity={selectedPoint ? 0.3 : 1}
        />
      ))}
      {selectedPoint && <Path d={drawBars([selectedPoint])} fill={getFill(selectedPoint)} />}
    </>
  );
}
