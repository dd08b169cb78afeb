import { Button, Card, EmptyState } from '../../../components/index.js';
import { StartRunButton } from '../../recording/components/StartRunButton.jsx';

export function NoRunCard({ onLogRun }) {
  return (
    <Card>
      <EmptyState
        illustration="run"
        title="Going for a run?"
        message="Record it for your route, pace and splits, or log one you’ve already done."
      >
        <StartRunButton label="Start a run" />
        <Button label="Log a run" variant="secondary" onPress={onLogRun} />
      </EmptyState>
    </Card>
  );
}
