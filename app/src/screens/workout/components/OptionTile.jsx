import { StyleSheet } from 'react-native';
import { AppText, Icon, PressableScale } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

/** One cell of a wrapping row of actions. `title` is the short form of `label`. */
export function OptionTile({ icon, color = 'lift', title, label, onPress }) {
  const { colors, isLargeText } = useTheme();
  const surface = { backgroundColor: colors.input, flexBasis: isLargeText ? '45%' : '22%' };

  return (
    <PressableScale aria-label={label} onPress={onPress} style={[styles.tile, surface]}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="captionStrong" align="center">
        {title}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
