import { formatDuration, predictRaceSec } from '@kilomile/domain';
import { Card, Note, SectionLabel, StatRow } from '../../../components/index.js';
import { RACE_OPTIONS } from './raceOptions.js';

export function EquivalentTimesCard({ raceResult }) {
  const stats = RACE_OPTIONS.map(({ value: distanceKm, label }) => ({
    label,
    value: formatDuration(predictRaceSec(raceResult, distanceKm)),
  }));

  return (
    <>
      <SectionLabel>Equivalent race times</SectionLabel>
      <Card>
        <StatRow stats={stats} variant="figureSmall" />
      </Card>
      <Note>
        These assume full training for each distance, so your plan may predict a slower time.
      </Note>
    </>
  );
}
