import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Pill, PressableScale } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';

/** A card with a tinted header and a `status` pill. With `onToggle` the header expands it. */
export function QuestionCard({
  icon,
  color,
  title,
  status,
  isExpanded = true,
  onToggle,
  onLayout,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const Header = onToggle ? PressableScale : View;
  const toggleProps = onToggle && { 'aria-expanded': isExpanded, onPress: onToggle };

  return (
    <Card isFlush onLayout={onLayout}>
      <Header
        style={[styles.header, { backgroundColor: createTint(colors[color]) }]}
        {...toggleProps}
      >
        <Icon name={icon} color={color} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {status && <Pill label={status} color={color} style={{ backgroundColor: colors.card }} />}
        {onToggle && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        )}
      </Header>
      {isExpanded && <View style={[styles.content, contentStyle]}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
