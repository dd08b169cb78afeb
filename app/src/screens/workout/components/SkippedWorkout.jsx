import { Button, Card, EmptyState } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';

export function SkippedWorkout({ session }) {
  const dispatchOperation = useDispatchOperation();

  return (
    <Card>
      <EmptyState
        illustration="rest"
        title="You skipped this one"
        message="Changed your mind? Put it back, and start whenever you’re ready."
      >
        <Button
          label="Restore workout"
          icon="arrow-undo"
          onPress={() => dispatchOperation('unskipSession', { sessionId: session.id })}
        />
      </EmptyState>
    </Card>
  );
}
