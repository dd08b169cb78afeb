import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADIUS, SCREEN_MARGIN, SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { IconTile } from '../base/IconTile.jsx';
import { IconButton } from '../controls/IconButton.jsx';
import { Row } from '../layout/Row.jsx';

export function SheetHeader({ title, subtitle, icon, color, onClose }) {
  const { colors, isLargeText } = useTheme();
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false} style={styles.header}>
        <View style={[styles.handle, { backgroundColor: colors.muted }]} />
        <Row gap="md">
          {icon && !isLargeText && <IconTile icon={icon} color={color} />}
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.8}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton
            icon="close"
            label="Close"
            fill="transparent"
            color="textSecondary"
            onPress={onClose}
            style={styles.closeButton}
          />
        </Row>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: RADIUS.round },
  titles: { flex: 1 },
  closeButton: { marginRight: -SPACING.sm },
});
