import { listNotices } from '@kilomile/domain';
import { useCheckInWeek } from '../../hooks/usePlan.js';
import { useAccount, useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useClockStore, useRecordStore } from '../../stores/AppContext.js';
import { getFirstPreloadedDate } from '../../stores/syncStore.js';

export function useNotices(placement) {
  const today = useToday();
  const now = useClockStore((state) => state.now);
  const timeZone = useClockStore((state) => state.timeZone);
  const account = useAccount();
  const firstDate = getFirstPreloadedDate(today);
  const sessions = useRecordList('session', (session) => session.date >= firstDate);
  const dismissalsById = useRecordStore((state) => state.records.notice);
  const { week, isDue } = useCheckInWeek();
  const dueWeek = isDue ? week : null;

  return listNotices({
    placement,
    dismissalsById,
    account,
    sessions,
    dueWeek,
    now,
    today,
    timeZone,
  });
}
