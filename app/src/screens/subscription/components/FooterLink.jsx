import { StyleSheet } from 'react-native';
import { AppText, PressableScale } from '../../../components/index.js';
import { SIZES, SPACING } from '../../../theme/index.js';

export function FooterLink({ label, role = 'link', color = 'textSecondary', isDisabled, onPress }) {
  return (
    <PressableScale
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.25}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
