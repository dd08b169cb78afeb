import { formatHistoryDate } from '@kilomile/domain';
import { AppText, Note } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { LineChart } from '../charts/LineChart.jsx';
import { usePointSelection } from '../charts/usePointSelection.js';
import { Headline } from './Headline.jsx';

/**
 * A line chart under `renderChange(series.change)` and the value of its touched point, else of
 * `series.headlinePoint`, else of the last. A series of one point shows `singlePointHint` instead.
 */
export function SeriesReadout({
  series,
  formatValue,
  describePoint,
  renderChange,
  singlePointHint,
  ...chartProps
}) {
  const today = useToday();
  const [selectedPoint, selectPoint] = usePointSelection(series.points);
  const hasLine = series.points.length > 1;
  const point = selectedPoint ?? series.headlinePoint ?? series.points.at(-1);
  const value = formatValue(point.value);
  const caption = `${describePoint(point)} · ${formatHistoryDate(point.date, today)}`;

  return (
    <>
      <Headline
        caption={caption}
        trailing={hasLine && !selectedPoint && renderChange(series.change)}
      >
        <AppText variant="figureLarge">{value}</AppText>
      </Headline>
      {hasLine ? (
        <LineChart
          points={series.points}
          selectedPoint={selectedPoint}
          markedPoint={point}
          onSelect={selectPoint}
          valueText={`${value}, ${caption}`}
          {...chartProps}
        />
      ) : (
        <Note icon="trending-up">{singlePointHint}</Note>
      )}
    </>
  );
}
