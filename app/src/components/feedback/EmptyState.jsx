import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Illustration } from '../graphics/Illustration.jsx';

/** `children` are the buttons that say what to do next. */
export function EmptyState({ illustration, title, message, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.illustration}>
        <Illustration name={illustration} />
      </View>
      <AppText role="heading" variant="subtitle" align="center" maxFontSizeMultiplier={1.6}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  illustration: { alignSelf: 'center' },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
