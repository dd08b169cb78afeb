import { StyleSheet, View } from 'react-native';
import { AppText, Screen } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { MedalGlow } from './MedalGlow.jsx';

/** The full-screen layout of a celebration, and of a frozen or lost streak. */
export function MedalLayout({ gradient, medal, title, subtitle, footer, children }) {
  return (
    <Screen
      backdrop={<MedalGlow gradient={gradient} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <View aria-hidden style={styles.medal}>
        {medal}
      </View>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: SPACING.lg },
  medal: { alignItems: 'center', justifyContent: 'center' },
  titles: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
