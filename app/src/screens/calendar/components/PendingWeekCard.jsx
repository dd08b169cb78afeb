import { Button, Card, EmptyState } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSyncStore } from '../../../stores/AppContext.js';

/** Stands in for a premium athlete's current week, which the server makes on the next sync. */
export function PendingWeekCard() {
  const [downloadWeek, isDownloading] = useAsyncAction(useSyncStore((state) => state.syncNow));

  return (
    <Card>
      <EmptyState
        illustration="cloud"
        title="This week isn’t here yet"
        message="It arrives as soon as your phone is connected."
      >
        <Button
          label="Get this week"
          icon="refresh"
          isLoading={isDownloading}
          onPress={downloadWeek}
        />
      </EmptyState>
    </Card>
  );
}
