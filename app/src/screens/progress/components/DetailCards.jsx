import { memo } from 'react';
import { ListCard } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { EnergyRow } from '../../energy/components/EnergyRow.jsx';
import { BodyWeightCard } from './BodyWeightCard.jsx';
import { CompletionCard } from './CompletionCard.jsx';
import { LiftRecordsCard } from './LiftRecordsCard.jsx';
import { MuscleSetsCard } from './MuscleSetsCard.jsx';
import { RunRecordsCard } from './RunRecordsCard.jsx';
import { ThresholdPaceCard } from './ThresholdPaceCard.jsx';

export const DetailCards = memo(function DetailCards({ progress }) {
  const { weightUnit, distanceUnit } = useProfile();
  const { weeks, muscleSets, pace, weight, liftRecords, recordRuns } = progress;

  return (
    <>
      {weeks.average.setCount > 0 && (
        <MuscleSetsCard muscleSets={muscleSets} weekSpan={weeks.average} />
      )}
      <ThresholdPaceCard series={pace} distanceUnit={distanceUnit} />
      <BodyWeightCard series={weight} weightUnit={weightUnit} />
      <ListCard>
        <EnergyRow />
      </ListCard>
      {weeks.planned && <CompletionCard weeks={weeks.planned} />}
      {liftRecords.length > 0 && <LiftRecordsCard liftRecords={liftRecords} />}
      {recordRuns.longest && <RunRecordsCard recordRuns={recordRuns} />}
    </>
  );
});
