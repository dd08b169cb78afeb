import { StyleSheet } from 'react-native';
import { RADIUS, createTint, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { PressableScale } from './PressableScale.jsx';

const TINT_OPACITY = 0.18;

export function ScaleOption({
  label,
  value,
  level: { word, description, color },
  isSelected,
  onPress,
}) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors[color] : createTint(colors[color], TINT_OPACITY);
  const textColor = isSelected ? 'onRunFill' : 'text';
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { backgroundColor }]}
    >
      <AppText variant="button" color={textColor}>
        {value}
      </AppText>
      <AppText variant="micro" color={textColor} maxFontSizeMultiplier={1.3}>
        {word}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2,
    borderRadius: RADIUS.input,
  },
});
