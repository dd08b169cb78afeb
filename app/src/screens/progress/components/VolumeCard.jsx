import { describeWeeklyAverage, formatCount, formatNumber } from '@kilomile/domain';
import { AppText, Note, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { BarChart } from '../charts/BarChart.jsx';
import { usePointSelection } from '../charts/usePointSelection.js';
import { ChangePill } from './ChangePill.jsx';
import { ChartCard } from './ChartCard.jsx';
import { Headline } from './Headline.jsx';

const CARD_PROPS = { icon: 'layers', color: 'assistant', title: 'Weekly sets and distance' };
const PLOTS = [
  { field: 'setCount', color: 'primary' },
  { field: 'distance', color: 'runFill' },
];

function formatSets(setCount) {
  return formatCount(Math.round(setCount), 'set');
}

function describeComparison(weekCount) {
  if (weekCount === 1) return 'Last week against the week before';
  return `The last ${weekCount} weeks against the ${weekCount} before`;
}

export function VolumeCard({ weeks: { points, hasVolume, average, change }, distanceUnit }) {
  const today = useToday();
  const [selectedPoint, selectPoint] = usePointSelection(points);

  if (!hasVolume) {
    return (
      <ChartCard {...CARD_PROPS}>
        <Note>Nothing logged in this period. Choose a longer one to see earlier weeks.</Note>
      </ChartCard>
    );
  }

  const formatRunDistance = (distance) => `${formatNumber(distance, 1)} ${distanceUnit}`;
  const totals = selectedPoint ?? average;
  const sets = formatSets(totals.setCount);
  const distance = formatRunDistance(totals.distance);
  const caption = describeWeeklyAverage(totals, today);

  return (
    <ChartCard {...CARD_PROPS}>
      <Headline caption={caption}>
        <AppText variant="figureLarge" color="lift">
          {sets}
        </AppText>
        <AppText variant="figureLarge" color="run">
          {distance}
        </AppText>
      </Headline>
      <BarChart
        label="Weekly sets and distance chart"
        valueText={`${sets}, ${distance}, ${caption}`}
        plots={PLOTS}
        points={points}
        selectedPoint={selectedPoint}
        onSelect={selectPoint}
      />
      {change && (
        <Row isWrapping>
          <ChangePill change={change.setCount} formatChange={formatSets} />
          <ChangePill change={change.distance} color="run" formatChange={formatRunDistance} />
          <AppText variant="caption" color="textSecondary">
            {describeComparison(change.weekCount)}
          </AppText>
        </Row>
      )}
    </ChartCard>
  );
}
