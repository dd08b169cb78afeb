import { EmptyState } from '../../../components/index.js';

export function NoExerciseHistory() {
  return (
    <EmptyState
      illustration="chart"
      title="No history yet"
      message="Log this exercise, and your sets will be here next time."
    />
  );
}
