import { ListCard, SectionLabel } from '../../../components/index.js';
import { AdjustmentRow } from './AdjustmentRow.jsx';

export function AdjustmentGroup({ group }) {
  return (
    <>
      <SectionLabel>{group.heading}</SectionLabel>
      <ListCard>
        {group.lines.map((line, index) => (
          <AdjustmentRow key={index} line={line} />
        ))}
      </ListCard>
    </>
  );
}
