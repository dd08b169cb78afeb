import { ListCard, ListRow } from '../../../components/index.js';
import { useRunRecords } from '../../../stores/recording/useRunRecords.js';

/** The best efforts of `runLog` that beat earlier runs. */
export function RunRecords({ runLog }) {
  const records = useRunRecords(runLog);
  if (records.length === 0) return null;

  return (
    <ListCard>
      {records.map(({ title, subtitle }) => (
        <ListRow
          key={title}
          accessible
          icon="trophy"
          color="run"
          title={title}
          subtitle={subtitle}
        />
      ))}
    </ListCard>
  );
}
