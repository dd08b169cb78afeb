import { ListCard, ListRow } from '../../../components/index.js';
/** `records` are from `listRunRecords`. */
export function RunRecords({ records }) {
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
