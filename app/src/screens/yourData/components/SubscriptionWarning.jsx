import { Banner, Button, Note } from '../../../components/index.js';
import { usePremiumState } from '../../../hooks/usePremium.js';
import { useSubscriptionManagement } from '../../../hooks/useSubscriptionManagement.js';

export function SubscriptionWarning() {
  const premiumState = usePremiumState();
  const { storeLabel, manageSubscription } = useSubscriptionManagement();

  // A lapsed account is warned too, because the store may still be retrying its payment.
  if (premiumState === 'free') return <Note>You have no store subscription to cancel.</Note>;

  return (
    <Banner
      icon="card"
      color="run"
      title="Cancel your subscription first"
      message={`Deleting your account doesn’t stop payments. Cancel in ${storeLabel}.`}
    >
      <Button
        label="Manage subscription"
        icon="open-outline"
        variant="secondary"
        isCompact
        onPress={manageSubscription}
      />
    </Banner>
  );
}
