import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { GRADIENTS, RADIUS, SPACING } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';

export const HERO_TONES = {
  lift: {
    gradient: GRADIENTS.hero,
    text: 'onPrimary',
    buttonVariant: 'onPrimary',
    iconOpacity: 0.1,
  },
  run: { gradient: GRADIENTS.run, text: 'onRunFill', buttonVariant: 'onRun', iconOpacity: 0.22 },
  success: {
    gradient: GRADIENTS.success,
    text: 'onRunFill',
    buttonVariant: 'onRun',
    iconOpacity: 0.18,
  },
};

/** A screen's focal card. `tone` is one of HERO_TONES, and `icon` is drawn large behind the text. */
export function HeroCard({ tone, icon, overline, title, message, children }) {
  return (
    <LinearGradient
      colors={tone.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Icon
        name={icon}
        size={136}
        color="onPrimary"
        style={[styles.icon, { opacity: tone.iconOpacity }]}
      />
      <View>
        <AppText variant="overline" color={tone.text}>
          {overline}
        </AppText>
        <AppText role="heading" variant="title" color={tone.text}>
          {title}
        </AppText>
        <AppText variant="caption" color={tone.text}>
          {message}
        </AppText>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
  icon: { position: 'absolute', top: -18, right: -14, transform: [{ rotate: '-24deg' }] },
});
