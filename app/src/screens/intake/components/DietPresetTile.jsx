import { StyleSheet } from 'react-native';
import { AppText, CheckMark, IconTile, PressableScale, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

/** A half-width option, so that the presets and the exclusions fit on one screen. */
export function DietPresetTile({ icon, title, isSelected, onPress }) {
  const { colors, shadows } = useTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: isSelected ? colors.primary : colors.border,
    boxShadow: shadows.card,
  };

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, surface]}
    >
      <Row justify="space-between" align="flex-start">
        <IconTile icon={icon} color="success" />
        <CheckMark isChecked={isSelected} />
      </Row>
      <AppText variant="bodyStrong">{title}</AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
});
