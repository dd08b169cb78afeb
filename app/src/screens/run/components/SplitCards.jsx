import {
  describeSplits,
  formatDistance,
  hasValidMeasurements,
  listBestEffortStats,
} from '@kilomile/domain';
import { AppText, Card, Note, StatRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { PaceRowsCard } from './PaceRowsCard.jsx';

const STATS_PER_ROW = 3;

/** The splits and best efforts of `runLog`, if it was recorded. */
export function SplitCards({ runLog }) {
  const { distanceUnit } = useProfile();
  const { recording } = runLog;
  if (!recording?.measuredKm) return null;

  // An imported track has best efforts and no splits.
  const splits = recording.splitsSec && describeSplits(recording, distanceUnit);
  const isValid = hasValidMeasurements(runLog);
  const stats = isValid ? listBestEffortStats(runLog) : [];

  return (
    <>
      {splits && (
        <PaceRowsCard {...splits}>
          {!isValid && (
            <Note>{`These paces are from the ${formatDistance(recording.measuredKm, distanceUnit)} that GPS measured, so they set no records.`}</Note>
          )}
        </PaceRowsCard>
      )}
      {stats.length > 0 && (
        <Card>
          <AppText role="heading" variant="bodyStrong">
            Best efforts
          </AppText>
          <StatRow stats={stats.slice(0, STATS_PER_ROW)} align="left" />
          {stats.length > STATS_PER_ROW && (
            <StatRow stats={stats.slice(STATS_PER_ROW)} align="left" />
          )}
        </Card>
      )}
    </>
  );
}
