import { formatHistoryDate } from '@kilomile/domain';
import { View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { LineChart } from '../charts/LineChart.jsx';
import { usePointSelection } from '../charts/usePointSelection.js';
import { ChangePill } from './ChangePill.jsx';

/** A line chart under its headline: the latest or touched value, and the period's change. */
export function SeriesReadout({
  series,
  color,
  formatValue,
  formatChange = formatValue,
  describePoint,
  ...chartProps
}) {
  const today = useToday();
  const [selectedPoint, selectPoint] = usePointSelection(series.points);
  const point = selectedPoint ?? series.points.at(-1);
  const value = formatValue(point.value);
  const caption = `${describePoint(point)} · ${formatHistoryDate(point.date, today)}`;

  return (
    <>
      <View>
        <Row isWrapping justify="space-between">
          <AppText variant="figureLarge">{value}</AppText>
          {series.change !== null && !selectedPoint && (
            <ChangePill change={series.change} color={color} formatChange={formatChange} />
          )}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <LineChart
        points={series.points}
        selectedPoint={selectedPoint}
        onSelect={selectPoint}
        color={color}
        valueText={`${value}, ${caption}`}
        {...chartProps}
      />
    </>
  );
}
