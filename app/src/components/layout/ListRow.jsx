import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { IconTile } from '../base/IconTile.jsx';
import { PressableScale } from '../controls/PressableScale.jsx';

/** With `onPress` the row is a button, and ends in a chevron unless `trailing` is given. */
export function ListRow({
  icon,
  color,
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  onPress,
  style,
  ...viewProps
}) {
  const { isLargeText } = useTheme();
  const Container = onPress ? PressableScale : View;
  const hasChevron = onPress && trailing === undefined;

  return (
    <Container
      style={[styles.row, isLargeText && styles.wrappingRow, style]}
      onPress={onPress}
      {...viewProps}
    >
      {icon && !isLargeText && <IconTile icon={icon} color={color} />}
      {leading}
      <View style={isLargeText ? styles.wideText : styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  // With large text, a wide `trailing` moves to its own line instead of narrowing the words.
  wrappingRow: { flexWrap: 'wrap', rowGap: SPACING.xs },
  wideText: { flexGrow: 1, flexBasis: '58%' },
});
