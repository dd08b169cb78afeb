import { HistoryErrorState, Skeleton } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useTrainingProgress, useWeightProgress } from '../../../stores/useProgress.js';
import { BodyWeightCard } from './BodyWeightCard.jsx';
import { CompletionCard } from './CompletionCard.jsx';
import { FirstSessionCard } from './FirstSessionCard.jsx';
import { RecordsCard } from './RecordsCard.jsx';
import { StrengthCard } from './StrengthCard.jsx';
import { ThresholdPaceCard } from './ThresholdPaceCard.jsx';
import { VolumeCard } from './VolumeCard.jsx';

export function ProgressCards({ periodId }) {
  const { weightUnit, distanceUnit } = useProfile();
  const training = useTrainingProgress({ weightUnit, distanceUnit });
  const weight = useWeightProgress({ weightUnit });

  function retryQueries() {
    training.retryQuery();
    weight.retryQuery();
  }

  const error = training.error ?? weight.error;
  if (error) return <HistoryErrorState error={error} onRetry={retryQueries} />;
  if (!training.result || !weight.result) {
    return (
      <>
        <Skeleton hasChart />
        <Skeleton hasChart />
      </>
    );
  }

  const { lifts, weeksByPeriod, paceByPeriod, longestRun, fastestRun } = training.result;
  const weeks = weeksByPeriod[periodId];
  const hasRecords = lifts.length > 0 || longestRun !== null;

  return (
    <>
      {weeksByPeriod.all.hasVolume ? (
        <>
          <StrengthCard lifts={lifts} periodId={periodId} weightUnit={weightUnit} />
          <VolumeCard weeks={weeks} distanceUnit={distanceUnit} />
        </>
      ) : (
        <FirstSessionCard />
      )}
      <ThresholdPaceCard series={paceByPeriod[periodId]} distanceUnit={distanceUnit} />
      <BodyWeightCard series={weight.result[periodId]} weightUnit={weightUnit} />
      {weeks.overall.dueCount > 0 && <CompletionCard weeks={weeks} />}
      {hasRecords && <RecordsCard lifts={lifts} longestRun={longestRun} fastestRun={fastestRun} />}
    </>
  );
}
