import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row } from '../../../components/index.js';
import { usePremiumState } from '../../../hooks/usePremium.js';
import { useAccount } from '../../../hooks/useRecords.js';
import { GRADIENTS, RADIUS, SPACING } from '../../../theme/index.js';
import { usePremiumEndDate } from '../usePremiumEndDate.js';

export function StatusCard() {
  const premiumState = usePremiumState();
  const { premiumWillRenew } = useAccount();
  const endDate = usePremiumEndDate();

  if (premiumState === 'premium') {
    return (
      <LinearGradient
        colors={GRADIENTS.hero}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <Row gap="xs">
          <Icon name="checkmark-circle" size={14} color="onPrimarySecondary" />
          <AppText variant="overline" color="onPrimarySecondary">
            Active
          </AppText>
        </Row>
        <AppText variant="title" color="onPrimary">
          Kilomile Premium
        </AppText>
        <AppText color="onPrimarySecondary">
          {premiumWillRenew ? `Renews on ${endDate}` : `Yours until ${endDate}. It won’t renew.`}
        </AppText>
      </LinearGradient>
    );
  }

  const isLapsed = premiumState === 'lapsed';
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color={isLapsed ? 'run' : 'textSecondary'}>
        {isLapsed ? `Premium ended on ${endDate}` : 'Your plan'}
      </AppText>
      <AppText variant="title">Kilomile Free</AppText>
      <AppText color="textSecondary">
        {isLapsed
          ? 'Everything you logged is still here, and you can keep logging. New weeks and menus are paused.'
          : 'Your targets, the pace calculator, and logging meals, workouts and runs by hand.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xl, borderRadius: RADIUS.card },
});
