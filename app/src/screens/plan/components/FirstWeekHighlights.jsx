import { ExerciseTile, ListCard, ListRow, Skeleton } from '../../../components/index.js';
import { useFirstWeekHighlights } from '../useFirstWeekHighlights.js';
import { DishRow } from './DishRow.jsx';

export function FirstWeekHighlights() {
  const { lift, dish } = useFirstWeekHighlights();
  if (!dish) return <Skeleton rowCount={2} />;

  return (
    <ListCard>
      {lift && (
        <ListRow
          accessible
          leading={<ExerciseTile exercise={lift.exercise} />}
          title={lift.title}
          subtitle={lift.detail}
        />
      )}
      <DishRow dish={dish} />
    </ListCard>
  );
}
