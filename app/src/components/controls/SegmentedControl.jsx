import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { PressableScale } from './PressableScale.jsx';

const TRACK_INSET = 3;

/** `options` is a list of `{ value, label }`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors, isLargeText } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.input }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.input },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    padding: TRACK_INSET,
  },
  equalWidth: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input - TRACK_INSET,
  },
});
