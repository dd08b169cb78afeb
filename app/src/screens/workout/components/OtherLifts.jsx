import { formatRelativeWeek, getWeekEnd, getWeekStart } from '@kilomile/domain';
import { useSessions } from '../../../hooks/usePlan.js';
import { useToday } from '../../../hooks/useToday.js';
import { SessionList } from '../../calendar/components/SessionList.jsx';

/** The lifts in the week of `date`, apart from `shownSessionId`. */
export function OtherLifts({ date, shownSessionId }) {
  const today = useToday();
  const startDate = getWeekStart(date);
  const lifts = useSessions(startDate, getWeekEnd(date)).filter(
    ({ id, kind }) => kind === 'lift' && id !== shownSessionId,
  );

  return <SessionList title={formatRelativeWeek(startDate, today)} sessions={lifts} />;
}
