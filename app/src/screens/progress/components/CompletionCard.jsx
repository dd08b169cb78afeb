import { formatCount, formatHistoryDate, formatWeekSpan } from '@kilomile/domain';
import { AppText, Pill } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { BarChart } from '../charts/BarChart.jsx';
import { usePointSelection } from '../charts/usePointSelection.js';
import { ChartCard } from './ChartCard.jsx';
import { Headline } from './Headline.jsx';

const PLOTS = [{ field: 'completionPercent', color: 'successFill', maxValue: 100 }];

export function CompletionCard({ weeks: { points, overall } }) {
  const today = useToday();
  const [selectedPoint, selectPoint] = usePointSelection(points);
  const totals = selectedPoint ?? overall;
  const percent = totals.dueCount === 0 ? 'None due' : `${totals.completionPercent} %`;
  const sessions = `${totals.doneCount} of ${formatCount(totals.dueCount, 'session')}`;
  const weekSpan = selectedPoint
    ? formatWeekSpan(selectedPoint, today)
    : `Since ${formatHistoryDate(overall.date, today)}`;

  return (
    <ChartCard icon="checkmark-done" color="success" title="Plan completion">
      <Headline
        caption={weekSpan}
        trailing={totals.dueCount > 0 && <Pill label={sessions} color="success" />}
      >
        <AppText variant="figureLarge">{percent}</AppText>
      </Headline>
      <BarChart
        label="Plan completion chart"
        valueText={`${sessions}, ${weekSpan}`}
        plots={PLOTS}
        points={points}
        selectedPoint={selectedPoint}
        onSelect={selectPoint}
      />
    </ChartCard>
  );
}
