import { Button, Card, EmptyState } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSyncStore } from '../../../stores/AppContext.js';

/** The server makes a premium athlete's missing week on the next sync. `children` are further buttons. */
export function PendingWeekCard({ variant, children }) {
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
          variant={variant}
          isLoading={isDownloading}
          onPress={downloadWeek}
        />
        {children}
      </EmptyState>
    </Card>
  );
}
