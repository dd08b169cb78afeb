import { ChartFrame } from './ChartFrame.jsx';
import { LinePlot } from './LinePlot.jsx';

const HEIGHT = 150;

/** `isInverted` puts lower values higher, as for a pace. See ChartFrame for the other props. */
export function LineChart({ color, isInverted, formatTick, ...frameProps }) {
  const renderPlot = (width) => (
    <LinePlot
      points={frameProps.points}
      selectedPoint={frameProps.selectedPoint}
      width={width}
      height={HEIGHT}
      color={color}
      isInverted={isInverted}
      formatTick={formatTick}
    />
  );

  return <ChartFrame height={HEIGHT} renderPlot={renderPlot} {...frameProps} />;
}
