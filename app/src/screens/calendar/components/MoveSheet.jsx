import {
  DAYS_PER_WEEK,
  addDays,
  formatWeekday,
  getSessionTitle,
  listMoveOptions,
} from '@kilomile/domain';
import {
  DividedList,
  Icon,
  ListRow,
  Sheet,
  getSessionAppearance,
} from '../../../components/index.js';
import { useWeek } from '../../../hooks/usePlan.js';
import { useProfile, useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useScheduleActions } from '../useScheduleActions.js';
import { DayLabel } from './DayLabel.jsx';

const ICONS_BY_VERDICT = {
  fine: { name: 'checkmark-circle', color: 'success' },
  exceedsMinutes: { name: 'time', color: 'run' },
  breaksRule: { name: 'warning', color: 'danger' },
};

export function MoveSheet({ isOpen, session, onClose }) {
  const today = useToday();
  const profile = useProfile();
  const week = useWeek(session.date);
  const fromDate = addDays(today, -DAYS_PER_WEEK);
  const sessions = useRecordList('session', ({ date }) => date >= fromDate);
  const { moveSession } = useScheduleActions();
  const options = listMoveOptions({ session, sessions, week, profile, today });

  function chooseDate(date) {
    onClose();
    moveSession(session, date);
  }

  return (
    <Sheet
      isOpen={isOpen}
      {...getSessionAppearance(session)}
      title={`Move ${getSessionTitle(session)}`}
      subtitle={`From ${formatWeekday(session.date)} to any of these days`}
      onClose={onClose}
    >
      <DividedList>
        {options.map(({ date, verdict, title, message }) => (
          <ListRow
            key={date}
            aria-label={`${formatWeekday(date)}: ${title}`}
            accessibilityHint={message}
            leading={<DayLabel date={date} isHighlighted={date === today} />}
            title={title}
            titleColor={ICONS_BY_VERDICT[verdict].color}
            subtitle={message}
            trailing={<Icon {...ICONS_BY_VERDICT[verdict]} size={22} />}
            onPress={() => chooseDate(date)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
