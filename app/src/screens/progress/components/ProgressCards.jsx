import { HistoryErrorState, ListCard, Skeleton } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useProgress } from '../../../stores/useProgress.js';
import { AssessmentBanner } from './AssessmentBanner.jsx';
import { EnergyRow } from '../../energy/components/EnergyRow.jsx';
import { BodyWeightCard } from './BodyWeightCard.jsx';
import { CompletionCard } from './CompletionCard.jsx';
import { FirstSessionCard } from './FirstSessionCard.jsx';
import { LiftRecordsCard } from './LiftRecordsCard.jsx';
import { MuscleSetsCard } from './MuscleSetsCard.jsx';
import { RunRecordsCard } from './RunRecordsCard.jsx';
import { StrengthCard } from './StrengthCard.jsx';
import { ThresholdPaceCard } from './ThresholdPaceCard.jsx';
import { VolumeCard } from './VolumeCard.jsx';

export function ProgressCards({ periodId }) {
  const { weightUnit, distanceUnit } = useProfile();
  const { result, error, retryQuery } = useProgress(periodId);

  if (error) return <HistoryErrorState error={error} onRetry={retryQuery} />;
  if (!result) {
    return (
      <>
        <Skeleton hasChart />
        <Skeleton hasChart />
      </>
    );
  }

  const { assessment, lifts, weeks, muscleSets, pace, weight, liftRecords, recordRuns } = result;

  return (
    <>
      {assessment ? (
        <>
          <AssessmentBanner assessment={assessment} />
          <StrengthCard lifts={lifts} weightUnit={weightUnit} />
          <VolumeCard weeks={weeks} distanceUnit={distanceUnit} />
        </>
      ) : (
        <FirstSessionCard />
      )}
      {weeks.average.setCount > 0 && (
        <MuscleSetsCard muscleSets={muscleSets} weekSpan={weeks.average} />
      )}
      <ThresholdPaceCard series={pace} distanceUnit={distanceUnit} />
      <BodyWeightCard series={weight} weightUnit={weightUnit} />
      <ListCard>
        <EnergyRow />
      </ListCard>
      {weeks.overall.dueCount > 0 && <CompletionCard weeks={weeks} />}
      {liftRecords.length > 0 && <LiftRecordsCard liftRecords={liftRecords} />}
      {recordRuns.longest && <RunRecordsCard recordRuns={recordRuns} />}
    </>
  );
}
