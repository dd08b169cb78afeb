import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZES, SPACING, createTint, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { PressableScale } from './PressableScale.jsx';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary', hasGlow: true },
  run: { fill: 'runFill', content: 'onRunFill', hasGlow: true },
  secondary: { fill: 'input', content: 'text' },
  danger: { fill: 'dangerFill', content: 'onPrimary' },
  onPrimary: { fill: 'onPrimary', content: 'deepPrimary' },
  onRun: { fill: 'onRunFill', content: 'onPrimary' },
  onRunSecondary: { fill: 'onRunOverlay', content: 'onRunFill' },
  text: { fill: 'transparent', content: 'lift' },
  dangerText: { fill: 'transparent', content: 'danger' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { fill, content, hasGlow } = VARIANTS[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        hasGlow && { boxShadow: `0 6px 16px ${createTint(colors[fill], 0.26)}` },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={content}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1.4 : 1.6}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: SIZES.touchTarget },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
