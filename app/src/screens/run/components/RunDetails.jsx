import { isRunning, listMatchOptions } from '@kilomile/domain';
import { AppText, ListCard, ListRow } from '../../../components/index.js';
import { useRecordList } from '../../../hooks/useRecords.js';
import { MatchRow } from './MatchRow.jsx';

/** The note and heart rate of `runLog`, and the planned run that it counts as. */
export function RunDetails({ runLog }) {
  const matchOptions = listMatchOptions(runLog, useRecordList('session'));
  const hasMatch = isRunning(runLog) && !runLog.isAssumed && matchOptions.length > 0;
  const heartRateBpm = runLog.recording?.averageHeartRateBpm;
  if (!runLog.note && !heartRateBpm && !hasMatch) return null;

  return (
    <ListCard>
      {Boolean(runLog.note) && (
        <ListRow icon="create" color="run" title="Your note" subtitle={runLog.note} />
      )}
      {Boolean(heartRateBpm) && (
        <ListRow
          icon="heart"
          color="danger"
          title="Average heart rate"
          trailing={<AppText variant="bodyStrong">{`${heartRateBpm} bpm`}</AppText>}
        />
      )}
      {hasMatch && <MatchRow runLog={runLog} icon="swap-horizontal" trailing={undefined} />}
    </ListCard>
  );
}
