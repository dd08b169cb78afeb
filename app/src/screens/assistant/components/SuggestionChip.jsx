import { StyleSheet, View } from 'react-native';
import { AppText, PressableScale } from '../../../components/index.js';
import { RADIUS, SIZES, SPACING, createTint, useTheme } from '../../../theme/index.js';

/** A follow-up answers the last reply, so it stands out from the common questions below it. */
export function SuggestionChip({ label, isFollowUp = false, isDisabled = false, onPress }) {
  const { colors } = useTheme();
  const surface = isFollowUp
    ? { backgroundColor: createTint(colors.assistant), borderColor: colors.assistant }
    : { borderColor: colors.inputBorder };

  return (
    <PressableScale
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.chip, surface]}>
        <AppText
          variant="captionStrong"
          color={isFollowUp ? 'assistant' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  disabled: { opacity: 0.45 },
});
