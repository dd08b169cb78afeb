import { ChartFrame } from './ChartFrame.jsx';
import { LinePlot } from './LinePlot.jsx';

const HEIGHT = 150;

/**
 * `isInverted` puts lower values higher, as for a pace. `isStepped` holds each value until the
 * next one. See ChartFrame for the other props.
 */
export function LineChart({
  markedPoint,
  color,
  isInverted,
  isStepped,
  formatTick,
  ...frameProps
}) {
  const renderPlot = (width) => (
    <LinePlot
      points={frameProps.points}
      selectedPoint={frameProps.selectedPoint}
      markedPoint={markedPoint}
      width={width}
      height={HEIGHT}
      color={color}
      isInverted={isInverted}
      isStepped={isStepped}
      formatTick={formatTick}
    />
  );

  return <ChartFrame height={HEIGHT} renderPlot={renderPlot} {...frameProps} />;
}
