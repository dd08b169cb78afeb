import { formatNumber, listAxisTicks } from '@kilomile/domain';
import { useId } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/index.js';
import { GridLine } from './GridLine.jsx';

const MARKER_RADIUS = 9;
const DOT_SIZE = 5.2;

/** Draws a dot for each point's `value`. The line follows its `trend`, or its `value` without one. */
export function LinePlot({
  points,
  selectedPoint,
  markedPoint,
  width,
  height,
  color,
  isInverted = false,
  isStepped = false,
  formatTick = formatNumber,
}) {
  const { colors } = useTheme();
  const gradientId = useId();
  const getLineValue = (point) => point.trend ?? point.value;
  const ticks = listAxisTicks(points.flatMap((point) => [point.value, getLineValue(point)]));

  const getX = (point) => MARKER_RADIUS + point.position * (width - 2 * MARKER_RADIUS);
  function getY(value) {
    const fraction = (value - ticks[0]) / (ticks.at(-1) - ticks[0]);
    return MARKER_RADIUS + (isInverted ? fraction : 1 - fraction) * (height - 2 * MARKER_RADIUS);
  }

  const bottomY = height - MARKER_RADIUS;
  const [start, ...vertices] = points.map((point) => ({
    x: getX(point),
    y: getY(getLineValue(point)),
  }));
  const segments = vertices.map(({ x, y }) => (isStepped ? `H${x}V${y}` : `L${x} ${y}`));
  const linePath = `M${start.x} ${start.y}${segments.join('')}`;
  // Round caps make each short stroke a dot, so that all dots are one native view.
  const dotPath = points.map((point) => `M${getX(point)} ${getY(point.value)}h0.01`).join('');
  const marker = { cx: getX(markedPoint), cy: getY(markedPoint.value) };

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {ticks.map((tick) => (
        <GridLine key={tick} y={getY(tick)} plotWidth={width} label={formatTick(tick)} />
      ))}
      <Path d={`${linePath}V${bottomY}H${start.x}Z`} fill={`url(#${gradientId})`} />
      {selectedPoint && (
        <Line
          x1={marker.cx}
          x2={marker.cx}
          y1={MARKER_RADIUS}
          y2={bottomY}
          stroke={colors.textSecondary}
          strokeDasharray={[3, 4]}
        />
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={dotPath}
        stroke={colors[color]}
        strokeOpacity={0.7}
        strokeWidth={DOT_SIZE}
        strokeLinecap="round"
      />
      <G fill={colors[color]}>
        <Circle {...marker} r={MARKER_RADIUS} fillOpacity={0.22} />
        <Circle {...marker} r={5} stroke={colors.card} strokeWidth={2} />
      </G>
    </>
  );
}
