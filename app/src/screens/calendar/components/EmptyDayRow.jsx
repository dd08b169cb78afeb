import { formatWeekday } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, Icon, PressableScale } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SIZES, SPACING, useTheme } from '../../../theme/index.js';

export function EmptyDayRow({ date, isRestDay, onPress }) {
  const { colors } = useTheme();
  const emptyLabel = date < useToday() ? 'Nothing logged' : 'Nothing planned';
  const label = isRestDay ? 'Rest day' : emptyLabel;

  return (
    <PressableScale
      aria-label={`${label}. Add a session on ${formatWeekday(date)}`}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.muted }]}
    >
      {isRestDay && <Icon name="moon" size={18} color="textSecondary" style={styles.restIcon} />}
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <Icon name="add" color="lift" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    borderRadius: 18,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  restIcon: { width: 40, textAlign: 'center' },
  label: { flex: 1 },
});
