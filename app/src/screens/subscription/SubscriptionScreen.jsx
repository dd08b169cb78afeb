import { Button, Note, Screen, ScreenHeader, SectionLabel } from '../../components/index.js';
import { useOpenPaywall, usePremiumState } from '../../hooks/usePremium.js';
import { useSubscriptionManagement } from '../../hooks/useSubscriptionManagement.js';
import { FeatureList } from './components/FeatureList.jsx';
import { FooterLinks } from './components/FooterLinks.jsx';
import { OutcomeBanner } from './components/OutcomeBanner.jsx';
import { StatusCard } from './components/StatusCard.jsx';
import { usePurchaseActions } from './usePurchaseActions.js';

export function SubscriptionScreen() {
  const premiumState = usePremiumState();
  const isPremium = premiumState === 'premium';
  const openPaywall = useOpenPaywall();
  const { storeLabel, manageSubscription } = useSubscriptionManagement();
  const { outcome, restorePurchase, isRestoring } = usePurchaseActions();

  const footer = (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      {isPremium ? (
        <Button
          label="Manage subscription"
          icon="open-outline"
          variant="secondary"
          onPress={manageSubscription}
        />
      ) : (
        <Button
          label={premiumState === 'lapsed' ? 'Renew Premium' : 'See Premium'}
          onPress={openPaywall}
        />
      )}
      <FooterLinks isRestoring={isRestoring} onRestore={restorePurchase} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Subscription" hasBackButton />}
      footer={footer}
      isRefreshable
    >
      <StatusCard />
      <SectionLabel>{isPremium ? 'Included' : 'Premium adds'}</SectionLabel>
      <FeatureList isLocked={!isPremium} />
      {isPremium && (
        <Note>{`You pay and cancel in ${storeLabel}. A change there can take a day to show here.`}</Note>
      )}
      {premiumState === 'lapsed' && (
        <Button
          label={`Check your payment in ${storeLabel}`}
          variant="text"
          isCompact
          onPress={manageSubscription}
        />
      )}
    </Screen>
  );
}
