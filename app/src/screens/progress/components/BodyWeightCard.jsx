import { formatNumber } from '@kilomile/domain';
import { Note } from '../../../components/index.js';
import { ChangePill } from './ChangePill.jsx';
import { ChartCard } from './ChartCard.jsx';
import { SeriesReadout } from './SeriesReadout.jsx';

export function BodyWeightCard({ series, weightUnit }) {
  const formatValue = (weight) => `${formatNumber(weight, 1)} ${weightUnit}`;

  return (
    <ChartCard icon="scale" color="success" title="Body weight">
      {series ? (
        <SeriesReadout
          label="Body weight chart"
          series={series}
          color="success"
          formatValue={formatValue}
          describePoint={(point) => `Trend ${formatValue(point.trend)}`}
          renderChange={(change) => (
            <ChangePill change={change} color="success" formatChange={formatValue} />
          )}
          singlePointHint="Weigh in on another day to see your trend."
        />
      ) : (
        <Note>No weigh-ins in this period. Once a week is enough to see a trend.</Note>
      )}
    </ChartCard>
  );
}
