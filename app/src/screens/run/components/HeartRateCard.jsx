import { AppText, ListCard, ListRow } from '../../../components/index.js';

export function HeartRateCard({ runLog }) {
  const heartRateBpm = runLog.recording?.averageHeartRateBpm;
  if (!heartRateBpm) return null;

  return (
    <ListCard>
      <ListRow
        icon="heart"
        color="danger"
        title="Average heart rate"
        trailing={<AppText variant="bodyStrong">{`${heartRateBpm} bpm`}</AppText>}
      />
    </ListCard>
  );
}
