import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, createTint, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

export const Pill = memo(function Pill({ label, icon, color = 'lift', style }) {
  const { colors } = useTheme();

  // No amber has a contrast of 4.5:1 on a light tint, so the light theme has dark text on amber.
  const [backgroundColor, contentColor] =
    color === 'run' ? [colors.runPill, 'onRunPill'] : [createTint(colors[color]), color];
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} color={contentColor} size={14} />}
      <AppText
        variant="captionStrong"
        color={contentColor}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
