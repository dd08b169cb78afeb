import { formatDate, formatWeekday, getSessionTitle, isSessionCompleted } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressableScale } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { RADIUS, SIZES, SPACING, useTheme } from '../../../theme/index.js';

function describeStatus({ session, standIn, isDone, today }) {
  if (standIn) return 'Replaced';
  if (isDone) return 'Done';
  return session.state === 'skipped' || session.date < today ? 'Skipped' : 'Not yet';
}

/** A checkbox for a session without a log. A logged or made-up one stays checked. */
export function SessionTile({ session, standIn, isMarked, onToggle }) {
  const { colors, isLargeText } = useTheme();
  const isLogged = standIn !== undefined || isSessionCompleted(session);
  const isDone = isLogged || isMarked;
  const status = describeStatus({ session, standIn, isDone, today: useToday() });
  const surface = isDone
    ? { backgroundColor: colors.deepPrimaryOverlay, borderColor: colors.transparent }
    : { borderColor: colors.onPrimarySecondary, borderStyle: 'dashed' };

  return (
    <PressableScale
      role="checkbox"
      aria-label={`${getSessionTitle(session)} on ${formatWeekday(session.date)}`}
      aria-checked={isDone}
      disabled={isLogged}
      onPress={onToggle}
      style={[styles.tile, isLargeText && styles.fullWidth, surface]}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        color={isDone ? 'zone3' : 'onPrimary'}
      />
      <View style={styles.text}>
        <AppText variant="captionStrong" color="onPrimary">
          {getSessionTitle(session)}
        </AppText>
        <AppText variant="caption" color="onPrimarySecondary">
          {`${formatDate(session.date, 'ddd')} · ${status}`}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1 },
});
