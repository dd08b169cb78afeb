import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { useAccount, useProfile } from '../../../hooks/useRecords.js';
import { GRADIENTS, RADIUS, SPACING } from '../../../theme/index.js';
import { Avatar } from './Avatar.jsx';
import { TrainingDaysButton } from './TrainingDaysButton.jsx';

export function AthleteHero() {
  const { email } = useAccount();
  const { displayName } = useProfile();
  const isPremium = useIsPremium();

  return (
    <LinearGradient colors={GRADIENTS.hero} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Row gap="md">
        <View style={styles.names}>
          <AppText variant="overline" color="onPrimarySecondary">
            {isPremium ? 'Premium member' : 'Free account'}
          </AppText>
          <AppText variant="title" color="onPrimary" numberOfLines={2}>
            {displayName || 'Athlete'}
          </AppText>
          <AppText
            variant="caption"
            color="onPrimarySecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.3}
          >
            {email}
          </AppText>
        </View>
        <Avatar name={displayName || email} />
      </Row>
      <TrainingDaysButton />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADIUS.card },
  names: { flex: 1 },
});
