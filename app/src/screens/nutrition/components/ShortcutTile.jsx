import { StyleSheet } from 'react-native';
import { AppText, Card, IconTile, PressableScale } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

export function ShortcutTile({ icon, color, label, onPress }) {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <IconTile icon={icon} color={color} size={36} />
        <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
