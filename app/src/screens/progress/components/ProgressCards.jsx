import { useDeferredValue } from 'react';
import { HistoryErrorState, Skeleton } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useProgress } from '../../../stores/useProgress.js';
import { AssessmentBanner } from './AssessmentBanner.jsx';
import { DetailCards } from './DetailCards.jsx';
import { FirstSessionCard } from './FirstSessionCard.jsx';
import { StrengthCard } from './StrengthCard.jsx';
import { VolumeCard } from './VolumeCard.jsx';

export function ProgressCards({ periodId }) {
  const { weightUnit, distanceUnit } = useProfile();
  const { result, error, retryQuery } = useProgress(periodId);
  // The first screenful does not wait for the cards below it.
  const deferredResult = useDeferredValue(result);

  if (error) return <HistoryErrorState error={error} onRetry={retryQuery} />;
  if (!result) {
    return (
      <>
        <Skeleton hasChart />
        <Skeleton hasChart />
      </>
    );
  }

  const { assessment, lifts, liftRecords, weeks } = result;

  return (
    <>
      {assessment ? (
        <>
          <AssessmentBanner assessment={assessment} />
          {liftRecords.length > 0 && <StrengthCard lifts={lifts} weightUnit={weightUnit} />}
          <VolumeCard weeks={weeks} distanceUnit={distanceUnit} />
        </>
      ) : (
        <FirstSessionCard />
      )}
      {deferredResult && <DetailCards progress={deferredResult} />}
    </>
  );
}
