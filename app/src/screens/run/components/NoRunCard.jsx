import { Button, Card, EmptyState } from '../../../components/index.js';

export function NoRunCard({ onLogRun }) {
  return (
    <Card>
      <EmptyState
        illustration="run"
        title="Been for a run?"
        message="Log its distance and time to see your pace and keep your streak going."
      >
        <Button label="Log a run" variant="run" onPress={onLogRun} />
      </EmptyState>
    </Card>
  );
}
