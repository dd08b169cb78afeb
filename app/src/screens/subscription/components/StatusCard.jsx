import { StyleSheet } from 'react-native';
import { AppText, Card, HERO_TONES, HeroCard } from '../../../components/index.js';
import { usePremiumState } from '../../../hooks/usePremium.js';
import { useAccount } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { usePremiumEndDate } from '../usePremiumEndDate.js';

function describeRenewal({ premiumWillRenew, premiumIsInGrace }, endDate) {
  if (!premiumWillRenew)
    return { overline: 'Active', message: `Yours until ${endDate}. It won’t renew.` };
  if (!premiumIsInGrace) return { overline: 'Active', message: `Renews on ${endDate}` };
  return {
    overline: 'Renewal pending',
    message: `The store hasn’t confirmed your payment. You keep Premium until ${endDate} while we wait.`,
  };
}

export function StatusCard() {
  const premiumState = usePremiumState();
  const account = useAccount();
  const endDate = usePremiumEndDate();

  if (premiumState === 'premium') {
    return (
      <HeroCard
        tone={HERO_TONES.lift}
        icon="star"
        title="Kilomile Premium"
        {...describeRenewal(account, endDate)}
      />
    );
  }

  const isLapsed = premiumState === 'lapsed';
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textSecondary">
        {isLapsed ? `Premium ended on ${endDate}` : 'You have'}
      </AppText>
      <AppText variant="title">Kilomile Free</AppText>
      <AppText color="textSecondary">
        {isLapsed
          ? 'Everything you logged is still here, and you can keep logging. New weeks and menus are paused.'
          : 'Your own routines, GPS runs, a food log, targets, pace zones, progress charts and imports.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
