import { StyleSheet } from 'react-native';
import { AppText, CheckMark, IconTile, PressableScale, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

export function GridTile({ icon, color, title, isSelected, onPress }) {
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
        <IconTile icon={icon} color={color} />
        <CheckMark isChecked={isSelected} />
      </Row>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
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
