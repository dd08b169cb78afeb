import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, getTextBackground, useTheme } from '../../theme/index.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

export const Pill = memo(function Pill({ label, icon, color = 'lift', style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.pill, { backgroundColor: getTextBackground(colors, color) }, style]}>
      {icon && <Icon name={icon} color={color === 'run' ? 'runText' : color} size={14} />}
      <AppText
        variant="captionStrong"
        color={color}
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
