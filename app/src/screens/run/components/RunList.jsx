import { ListCard, SectionLabel } from '../../../components/index.js';
import { RunRow } from './RunRow.jsx';

export function RunList({ title, runs, onSelect }) {
  if (runs.length === 0) return null;

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {runs.map((run) => (
          <RunRow key={run.id} run={run} onPress={() => onSelect(run)} />
        ))}
      </ListCard>
    </>
  );
}
