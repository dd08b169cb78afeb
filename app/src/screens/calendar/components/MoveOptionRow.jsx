import { formatWeekday } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Pill, PressableScale } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { DayLabel } from './DayLabel.jsx';

const APPEARANCES_BY_STATUS = {
  fine: { icon: 'checkmark-circle', color: 'success' },
  exceedsMinutes: { icon: 'time', color: 'run' },
  breaksRule: { icon: 'warning', color: 'danger' },
};

/** `option` is an entry of `listMoveOptions`. */
export function MoveOptionRow({ option: { date, dayText, status, title, message }, onPress }) {
  const today = useToday();

  return (
    <PressableScale
      aria-label={`${formatWeekday(date)}: ${dayText}, ${title}`}
      accessibilityHint={message ?? undefined}
      onPress={onPress}
      style={styles.row}
    >
      <DayLabel date={date} isHighlighted={date === today} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{dayText}</AppText>
        <Pill label={title} {...APPEARANCES_BY_STATUS[status]} />
        {message && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
});
