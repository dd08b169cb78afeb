import { Button, Card, EmptyState } from '../../../components/index.js';
import { useAllowedActions } from '../../calendar/useAllowedActions.js';
import { useScheduleActions } from '../../calendar/useScheduleActions.js';

export function SkippedWorkout({ session }) {
  const { unskipSession } = useScheduleActions();
  const canUnskip = useAllowedActions(session).includes('unskip');
  const message = canUnskip
    ? 'Changed your mind? Put it back, and start whenever you’re ready.'
    : 'Its week has closed, and your plan has moved on.';

  return (
    <Card>
      <EmptyState illustration="rest" title="You skipped this one" message={message}>
        {canUnskip && (
          <Button
            label="Put back in my week"
            icon="arrow-undo"
            onPress={() => unskipSession(session)}
          />
        )}
      </EmptyState>
    </Card>
  );
}
