import { Banner, Button } from '../../../components/index.js';
import { useIsPremium, useOpenPaywall } from '../../../hooks/usePremium.js';
import { useSyncStore } from '../../../stores/AppContext.js';
import { useModelConsent } from '../hooks/useModelConsent.js';
import { Composer } from './Composer.jsx';
import { OfflineNotice } from './OfflineNotice.jsx';

export function ChatFooter({ outbox, ...composerProps }) {
  const isPremium = useIsPremium();
  const isOnline = useSyncStore((state) => state.isOnline);
  const openPaywall = useOpenPaywall();
  const { hasConsented, giveConsent } = useModelConsent();

  if (!isPremium) {
    return (
      <Banner
        icon="lock-closed"
        color="assistant"
        title="Premium has ended"
        message="Renew it to ask something new."
      >
        <Button label="Renew Premium" isCompact onPress={openPaywall} />
      </Banner>
    );
  }

  // A message that failed offline has its own Retry.
  const hasOfflineMessage = outbox.pendingMessages.some(({ error }) => error?.code === 'offline');
  return (
    <>
      {!isOnline && !hasOfflineMessage && <OfflineNotice />}
      {hasConsented ? (
        <Composer outbox={outbox} {...composerProps} />
      ) : (
        <Button label="Agree and continue" onPress={giveConsent} />
      )}
    </>
  );
}
