import {
  formatDate,
  formatLongDate,
  getActivityTitle,
  getSessionStatus,
  getSessionTitle,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressableScale, getSessionAppearance } from '../../../components/index.js';
import { RADIUS, useTheme } from '../../../theme/index.js';
import { getActivityAppearance } from '../../activities/activityAppearance.js';
import { STATUS_APPEARANCES } from '../../calendar/statusAppearances.js';

const MAX_MARK_COUNT = 2;
const MAX_TEXT_SCALE = 1.4;
const REST_MARK = { icon: 'moon', color: 'textSecondary', label: 'rest day' };
const EMPTY_MARK = { icon: 'remove', color: 'muted', label: null };

function createSessionMark(session, statusContext) {
  const { icon, color } = getSessionAppearance(session);
  const status = getSessionStatus(session, statusContext);
  const label = `${getSessionTitle(session)}, ${STATUS_APPEARANCES[status].label}`;
  if (status === 'missed') return { icon: `${icon}-outline`, color: 'textSecondary', label };
  return { icon: STATUS_APPEARANCES[status].icon ?? icon, color, label };
}

function createActivityMark(activity) {
  return { ...getActivityAppearance(activity), label: getActivityTitle(activity) };
}

export function WeekStripDay({ day, activities, today, weekSessions, onPress }) {
  const { colors } = useTheme();
  const trainingMarks = [
    ...day.sessions.map((session) => createSessionMark(session, { today, sessions: weekSessions })),
    ...activities.map(createActivityMark),
  ];
  const defaultMark = day.isRestDay ? REST_MARK : EMPTY_MARK;
  const marks = trainingMarks.length > 0 ? trainingMarks : [defaultMark];
  const labels = [formatLongDate(day.date), ...marks.map(({ label }) => label)];
  const surface =
    day.date === today
      ? { backgroundColor: colors.card, borderColor: colors.lift }
      : { borderColor: colors.transparent };

  return (
    <PressableScale
      aria-label={labels.filter(Boolean).join(', ')}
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
        {marks.slice(0, MAX_MARK_COUNT).map(({ icon, color }, index) => (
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
