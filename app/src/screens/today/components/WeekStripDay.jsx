import { formatDate, formatLongDate, getSessionStatus, getSessionTitle } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressableScale, getSessionAppearance } from '../../../components/index.js';
import { RADIUS, useTheme } from '../../../theme/index.js';
import { STATUS_APPEARANCES } from '../../calendar/statusAppearances.js';

const MAX_MARK_COUNT = 2;
const MAX_TEXT_SCALE = 1.4;
const REST_MARK = { icon: 'moon', color: 'textSecondary' };
const EMPTY_MARK = { icon: 'remove', color: 'muted' };

function getSessionMark(session, statusContext) {
  const { icon, color } = getSessionAppearance(session);
  const status = getSessionStatus(session, statusContext);
  if (status === 'missed') return { icon: `${icon}-outline`, color: 'textSecondary' };
  return { icon: STATUS_APPEARANCES[status].icon ?? icon, color };
}

function listMarks({ sessions, isRestDay }, statusContext) {
  if (sessions.length === 0) return [isRestDay ? REST_MARK : EMPTY_MARK];
  return sessions.slice(0, MAX_MARK_COUNT).map((session) => getSessionMark(session, statusContext));
}

function describeDay({ date, sessions, isRestDay }, statusContext) {
  const sessionLabels = sessions.map((session) => {
    const { label } = STATUS_APPEARANCES[getSessionStatus(session, statusContext)];
    return `${getSessionTitle(session)}, ${label}`;
  });
  return [formatLongDate(date), ...(isRestDay ? ['rest day'] : sessionLabels)].join(', ');
}

export function WeekStripDay({ day, today, weekSessions, onPress }) {
  const { colors } = useTheme();
  const statusContext = { today, sessions: weekSessions };
  const surface =
    day.date === today
      ? { backgroundColor: colors.card, borderColor: colors.lift }
      : { borderColor: colors.transparent };

  return (
    <PressableScale
      aria-label={describeDay(day, statusContext)}
      onPress={onPress}
      style={[styles.day, surface]}
    >
      <AppText variant="micro" color="textSecondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {formatDate(day.date, 'dd')[0]}
      </AppText>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {formatDate(day.date, 'D')}
      </AppText>
      <View style={styles.marks}>
        {listMarks(day, statusContext).map(({ icon, color }, index) => (
          <Icon key={index} name={icon} color={color} size={16} />
        ))}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  marks: { flexDirection: 'row', gap: 2 },
});
