import { formatDuration, predictRaceSec } from '@kilomile/domain';
import { Card, SectionLabel, StatRow } from '../../../components/index.js';
import { RACE_OPTIONS } from './raceOptions.js';

export function EquivalentTimesCard({ raceResult }) {
  const stats = RACE_OPTIONS.map(({ value: distanceKm, label }) => ({
    label,
    value: formatDuration(predictRaceSec(raceResult, distanceKm)),
  }));

  return (
    <>
      <SectionLabel>Predicted race times</SectionLabel>
      <Card>
        <StatRow stats={stats} variant="figureSmall" />
      </Card>
    </>
  );
}
