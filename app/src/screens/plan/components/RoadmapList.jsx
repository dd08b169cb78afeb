import { ListCard, SectionLabel } from '../../../components/index.js';
import { RoadmapRow } from './RoadmapRow.jsx';

export function RoadmapList({ title, weeks }) {
  if (weeks.length === 0) return null;

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {weeks.map((week) => (
          <RoadmapRow key={week.startDate} week={week} />
        ))}
      </ListCard>
    </>
  );
}
