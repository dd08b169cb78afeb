import {
  formatRelativeDay,
  formatWeekRange,
  getSessionTitle,
  getWeekEnd,
  getWeekStart,
  summarizeSession,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, Pill, SectionLabel } from '../../../components/index.js';
import { useSessions } from '../../../hooks/usePlan.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

const PILLS_BY_STATE = {
  inProgress: <Pill label="Started" />,
  done: <Pill label="Done" color="success" />,
  skipped: <Pill label="Skipped" color="textSecondary" />,
};

/** The lifts in the week of `date`, apart from `shownSessionId`. */
export function OtherLifts({ date, shownSessionId }) {
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const weekStart = getWeekStart(date);
  const lifts = useSessions(weekStart, getWeekEnd(date)).filter(
    ({ id, kind }) => kind === 'lift' && id !== shownSessionId,
  );
  if (lifts.length === 0) return null;

  return (
    <>
      <SectionLabel>
        {weekStart === getWeekStart(today) ? 'This week' : formatWeekRange(weekStart)}
      </SectionLabel>
      <ListCard>
        {lifts.map((lift) => (
          <ListRow
            key={lift.id}
            icon="calendar-clear"
            title={getSessionTitle(lift)}
            subtitle={`${formatRelativeDay(lift.date, today)} · ${summarizeSession(lift, profile)}`}
            trailing={PILLS_BY_STATE[lift.state]}
            onPress={() => navigation.setParams({ sessionId: lift.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
