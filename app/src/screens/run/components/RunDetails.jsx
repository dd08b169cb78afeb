import { findRunLink } from '@kilomile/domain';
import { AppText, ListCard, ListRow } from '../../../components/index.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { MatchRow } from '../../health/components/MatchRow.jsx';

/** The note and heart rate of `runLog`, and its match if it came from a watch. */
export function RunDetails({ runLog }) {
  const link = useRecords((records) => findRunLink(records, runLog));
  const heartRateBpm = runLog.recording?.averageHeartRateBpm;
  if (!runLog.note && !heartRateBpm && !link) return null;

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
      {link && <MatchRow runLog={runLog} icon="watch" trailing={undefined} />}
    </ListCard>
  );
}
