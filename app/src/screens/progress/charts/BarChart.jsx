import { BarPlot } from './BarPlot.jsx';
import { ChartFrame } from './ChartFrame.jsx';

const PLOT_HEIGHT = 88;

/**
 * Stacks one row of bars for each of `plots` (`{ field, color, maxValue }`) over a shared time
 * axis. See ChartFrame for the other props.
 */
export function BarChart({ plots, ...frameProps }) {
  const renderPlot = (width) =>
    plots.map((plot, index) => (
      <BarPlot
        key={plot.field}
        points={frameProps.points}
        selectedPoint={frameProps.selectedPoint}
        top={index * PLOT_HEIGHT}
        width={width}
        height={PLOT_HEIGHT}
        {...plot}
      />
    ));

  return <ChartFrame height={plots.length * PLOT_HEIGHT} renderPlot={renderPlot} {...frameProps} />;
}
