import { MAX_TRAINING_DAY_COUNT } from '@kilomile/domain';
import { ListRow, Stepper } from '../../../components/index.js';

/** While `value` is null, the planner chooses the count, and the stepper starts from `plannedCount`. */
export function SessionCountRow({
  title,

  plannedCount,
  suggestedCount,
  value,
  onChange,
}) {
  const stepper = (
    <Stepper
      label={`${title.toLowerCase()} a week`}
      min={0}
      max={MAX_TRAINING_DAY_COUNT}
      value={value ?? plannedCount}
      onChange={onChange}
    />
  );
  const subtitle = value === null ? 'Suggested' : `We suggest ${suggestedCount}`;
  return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}
