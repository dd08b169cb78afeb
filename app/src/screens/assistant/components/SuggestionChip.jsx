import { StyleSheet, View } from 'react-native';
import { AppText, PressableScale } from '../../../components/index.js';
import { RADIUS, SIZES, SPACING, createTint, useTheme } from '../../../theme/index.js';

export function SuggestionChip({ label, isDisabled = false, onPress }) {
  const { colors } = useTheme();

  return (
    <PressableScale
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.chip, { backgroundColor: createTint(colors.assistant) }]}>
        <AppText variant="captionStrong" color="assistant">
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
  disabled: { opacity: 0.45 },
});
