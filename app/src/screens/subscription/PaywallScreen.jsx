import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Logo, Screen } from '../../components/index.js';
import { useHasPlan } from '../../hooks/usePlan.js';
import { useServices } from '../../stores/AppContext.js';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/index.js';
import { FeatureList } from './components/FeatureList.jsx';
import { FooterLinks } from './components/FooterLinks.jsx';
import { OutcomeBanner } from './components/OutcomeBanner.jsx';
import { PaywallHeading } from './components/PaywallHeading.jsx';
import { PaywallPreview } from './components/PaywallPreview.jsx';
import { PlanCard } from './components/PlanCard.jsx';
import { RenewalTerms } from './components/RenewalTerms.jsx';
import { usePrice } from './usePrice.js';
import { usePurchaseActions } from './usePurchaseActions.js';
import { usePaywallExit } from './usePaywallExit.js';

export function PaywallScreen({ navigation }) {
  const { billing } = useServices();
  const { price, errorCode, reloadPrice } = usePrice();
  const { outcome, purchasePremium, isPurchasing, restorePurchase, isRestoring } =
    usePurchaseActions();
  const isGenerating = usePaywallExit(outcome === 'active');
  const hasPlan = useHasPlan();

  const header = (
    <View style={styles.header}>
      <Logo size={36} />
      <IconButton icon="close" label="Close" onPress={navigation.goBack} style={styles.close} />
    </View>
  );
  // The price stays beside the button, so that a small phone never offers one without the other.
  const footer = (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <PlanCard price={price} errorCode={errorCode} onRetry={reloadPrice} />
      <Button
        label={isGenerating ? 'Building your plan' : 'Subscribe'}
        isLoading={isPurchasing || isGenerating}
        isDisabled={price === null || isRestoring}
        onPress={purchasePremium}
      />
      <FooterLinks isRestoring={isRestoring} onRestore={restorePurchase} />
    </>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <PaywallHeading />
      {hasPlan ? <FeatureList /> : <PaywallPreview />}
      <RenewalTerms store={billing.store} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  content: { justifyContent: 'space-evenly' },
  close: {
    position: 'absolute',
    top: SPACING.md,
    right: SCREEN_MARGIN,
    borderRadius: RADIUS.round,
  },
});
