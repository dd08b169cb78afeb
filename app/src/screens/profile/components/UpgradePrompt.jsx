import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../components/index.js';
import { useOpenPaywall, usePremiumState } from '../../../hooks/usePremium.js';
import { GRADIENTS, RADIUS, SPACING } from '../../../theme/index.js';

const PROMPTS = {
  free: {
    title: 'Get the whole plan',
    message: 'Lifts, runs and daily menus that adapt every week.',
    action: 'Upgrade',
  },
  lapsed: {
    title: 'Premium has ended',
    message: 'Your history is safe. Renew for new weeks and menus.',
    action: 'Renew',
  },
};

/** Renders nothing for an athlete with premium. */
export function UpgradePrompt() {
  const prompt = PROMPTS[usePremiumState()];
  const openPaywall = useOpenPaywall();
  if (!prompt) return null;

  return (
    <LinearGradient colors={GRADIENTS.hero} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="heading" color="onPrimary">
          {prompt.title}
        </AppText>
        <AppText variant="caption" color="onPrimarySecondary">
          {prompt.message}
        </AppText>
      </View>
      <Button label={prompt.action} variant="onPrimary" isCompact onPress={openPaywall} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  // With large text the button is wide, and wraps below.
  text: { flexGrow: 1, flexBasis: '55%', gap: 2 },
});
