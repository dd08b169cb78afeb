import { Button, showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useServices, useSyncStore } from '../../../stores/AppContext.js';
import { InlineNotice } from './InlineNotice.jsx';

export function OfflineNotice() {
  const { network } = useServices();
  const setIsOnline = useSyncStore((state) => state.setIsOnline);

  const [checkConnection] = useAsyncAction(async () => {
    const isOnline = await network.isOnline();
    setIsOnline(isOnline);
    if (!isOnline) showToast('Still no connection', { icon: 'cloud-offline', color: 'run' });
  });

  return (
    <InlineNotice
      icon="cloud-offline"
      title="You’re offline"
      message="Chat needs a connection. Logging doesn’t."
    >
      <Button label="Retry" variant="secondary" isCompact onPress={checkConnection} />
    </InlineNotice>
  );
}
