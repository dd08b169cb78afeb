import {
  addDays,
  describeStreakGap,
  getStreakGapNoticeId,
  isStreakGapDismissed,
  isWorkoutAbandoned,
} from '@kilomile/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useRecordList, useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import {
  useClockStore,
  useErrorStore,
  useHealthStore,
  useRecordingStore,
  useSheetStore,
  useStores,
  useSyncStore,
} from '../../stores/AppContext.js';
import { useReadFullStreak, useStreak } from '../../stores/useStreak.js';

function useUnseenGapDate() {
  const gap = useStreak()?.gap;
  return useRecords(({ notice }) => (gap && !isStreakGapDismissed(gap, notice) ? gap.date : null));
}

// The screen must not interrupt a workout.
function useIsWorkingOut() {
  const startedSessions = useRecordList('session', (session) => session.state === 'inProgress');
  return useClockStore(({ now }) =>
    startedSessions.some((session) => !isWorkoutAbandoned(session, now)),
  );
}

/** Shows the frozen or the lost screen once after a missed day. */
export function useStreakGapScreen() {
  const navigation = useNavigation();
  const { recordStore } = useStores();
  const syncInBackground = useSyncStore((state) => state.syncInBackground);
  const readHealthChanges = useHealthStore((state) => state.readChanges);
  const runBackgroundTask = useErrorStore((state) => state.runBackgroundTask);
  const dispatchOperation = useDispatchOperation();
  const readFullStreak = useReadFullStreak();
  const today = useToday();
  const unseenGapDate = useUnseenGapDate();
  const isOnTabs = useIsFocused();
  const isWorkingOut = useIsWorkingOut();
  // A run across midnight fills its starting day once it is saved.
  const hasOpenRun = useRecordingStore((state) => state.openRun !== null);
  const hasOpenSheet = useSheetStore((state) => state.sheetIds.length > 0);
  const isIdle = isOnTabs && !isWorkingOut && !hasOpenRun && !hasOpenSheet;

  const showGapOnce = useEffectEvent((streak) => {
    if (isStreakGapDismissed(streak.gap, recordStore.getState().records.notice)) return;
    const noticeId = getStreakGapNoticeId({ date: addDays(today, -1) });
    navigation.navigate('StreakGap', { summary: describeStreakGap(streak, today) });
    dispatchOperation('dismissNotice', { noticeId });
  });

  useEffect(() => {
    if (!unseenGapDate || !isIdle) return undefined;
    let isCancelled = false;

    // The watch may have logged the day, and another phone may have logged it or shown this gap.
    // Offline, this phone's data decides.
    async function confirmGap() {
      await Promise.all([syncInBackground(), readHealthChanges()]);
      if (isCancelled) return;
      const streak = await readFullStreak();
      if (streak.gap && !isCancelled) showGapOnce(streak);
    }
    runBackgroundTask(confirmGap);
    return () => {
      isCancelled = true;
    };
  }, [
    unseenGapDate,
    isIdle,
    syncInBackground,
    readHealthChanges,
    readFullStreak,
    runBackgroundTask,
  ]);
}
