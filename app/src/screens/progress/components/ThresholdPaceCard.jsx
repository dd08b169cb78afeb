import { formatDuration } from '@kilomile/domain';
import { ChartCard } from './ChartCard.jsx';
import { SeriesReadout } from './SeriesReadout.jsx';

export function ThresholdPaceCard({ series, distanceUnit }) {
  return (
    <ChartCard icon="speedometer" color="run" title="Threshold pace">
      <SeriesReadout
        label="Threshold pace chart"
        series={series}
        color="run"
        isInverted
        formatValue={(paceSec) => `${formatDuration(paceSec)} /${distanceUnit}`}
        formatChange={(paceSec) => `${paceSec} s /${distanceUnit}`}
        formatTick={formatDuration}
        describePoint={() => 'Higher is faster'}
      />
    </ChartCard>
  );
}
