import { formatDuration, formatPaceChange } from '@kilomile/domain';
import { Pill } from '../../../components/index.js';
import { ChartCard } from './ChartCard.jsx';
import { SeriesReadout } from './SeriesReadout.jsx';

function describePoint({ isEstimated, fiveKSec }) {
  return isEstimated ? 'Estimated from your level' : `Like a ${formatDuration(fiveKSec)} 5K`;
}

export function ThresholdPaceCard({ series, distanceUnit }) {
  return (
    <ChartCard icon="speedometer" color="run" title="Threshold pace">
      <SeriesReadout
        label="Threshold pace chart"
        series={series}
        color="run"
        isInverted
        isStepped
        formatValue={(paceSec) => `${formatDuration(paceSec)} /${distanceUnit}`}
        formatTick={formatDuration}
        describePoint={describePoint}
        renderChange={(changeSec) => <Pill label={formatPaceChange(changeSec)} color="run" />}
        singlePointHint="Check-ins and race times move this pace."
      />
    </ChartCard>
  );
}
