import { formatNumber } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Note } from '../../../components/index.js';
import { ChangePill } from './ChangePill.jsx';
import { ChartCard } from './ChartCard.jsx';
import { SeriesReadout } from './SeriesReadout.jsx';

export function BodyWeightCard({ series, weightUnit }) {
  const navigation = useNavigation();
  const formatValue = (weight) => `${formatNumber(weight, 1)} ${weightUnit}`;

  const listButton = (
    <Button
      label="Edit"
      aria-label="Edit weigh-ins"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('WeighIns')}
    />
  );

  return (
    <ChartCard icon="scale" color="success" title="Body weight" action={listButton}>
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
          singlePointHint="Weigh in on another day to see it move."
        />
      ) : (
        <Note>No weigh-ins in this period. Once a week is enough to see a trend.</Note>
      )}
    </ChartCard>
  );
}
