import {
  HEALTH_BACKFILL_DAY_COUNT,
  addDays,
  calculateStreak,
  getStreakGapNoticeId,
  listDates,
  listHealthOperations,
  parseHealthChanges,
} from '@kilomile/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { selectActiveDates } from '../sync/activeDateQueries.js';
import { selectHealthContext } from '../sync/healthQueries.js';

/**
 * Reads Apple Health or Health Connect into the open account. The opt-in is the local value
 * `healthConnection`: `{ token, readAt }`, which are null until the first read has been saved.
 * `access` is the last result of the service's `getAccess`.
 */
export function createHealthStore({ services, recordStore, syncStore }) {
  const { clock, health } = services;
  const { dispatchOperation, runQuery, saveLocalValues, syncInBackground } = syncStore.getState();
  const enqueueTask = pLimit(1);

  const getConnection = () => recordStore.getState().localValues.healthConnection;

  async function readOperations({ token, readAt }) {
    const today = clock.getToday();
    const getFirstDate = (date) => addDays(date, -HEALTH_BACKFILL_DAY_COUNT);
    const since = new Date(getFirstDate(readAt?.slice(0, 10) ?? today));
    const result = await health.readChanges({ token, since });

    const changes = parseHealthChanges(result, {
      now: clock.getNow(),
      timeZone: clock.getTimeZone(),
    });
    const recentDates = listDates(getFirstDate(today), HEALTH_BACKFILL_DAY_COUNT + 1);
    const records = await runQuery((database) =>
      selectHealthContext(database, { changes, recentDates }),
    );
    const operations = listHealthOperations(changes, records, { today, isBackfill: !readAt });
    return { operations, token: result.token };
  }

  // A backfilled planned run can start a streak that the days after it have already ended.
  async function dismissStreakGap() {
    const activeDates = await runQuery(selectActiveDates);
    const { gap } = calculateStreak({ activeDates, today: clock.getToday() });
    if (gap) await dispatchOperation('dismissNotice', { noticeId: getStreakGapNoticeId(gap) });
  }

  /** The token is saved last, so an interrupted read is repeated, which doubles nothing. */
  async function saveChanges(connection) {
    // False after the athlete has disconnected, or has signed out.
    const isConnected = () => getConnection() === connection;
    // Another phone may have logged the same run. Offline, this phone's data decides.
    await syncInBackground();
    const { operations, token } = await readOperations(connection);

    for (const { op, payload } of operations) {
      if (!isConnected() || !(await dispatchOperation(op, payload))) return;
    }
    if (isConnected() && !connection.readAt) await dismissStreakGap();
    const readAt = clock.getNow().toISOString();
    if (isConnected()) await saveLocalValues({ healthConnection: { token, readAt } });
  }

  return createStore((set, get) => {
    async function readIfConnected() {
      const connection = getConnection();
      if (!connection) return;

      set({ isReading: true });
      try {
        if ((await get().refreshAccess()) === 'granted') await saveChanges(connection);
        set({ isReading: false, readError: null });
      } catch (readError) {
        set({ isReading: false, readError });
      }
    }

    return {
      access: null,
      isReading: false,
      readError: null,

      async refreshAccess() {
        const access = await health.getAccess();
        set({ access });
        return access;
      },

      /** Never rejects: no tap starts it, so a failure is kept as `readError` until the next read. */
      readChanges: () => enqueueTask(readIfConnected),

      /** Asks for permission, and starts to read if the athlete allows it. */
      async connectSource() {
        await health.requestAccess();
        if ((await get().refreshAccess()) !== 'granted') return;
        // An earlier token may be another phone's, from a restored backup.
        const readAt = getConnection()?.readAt ?? null;
        await saveLocalValues({ healthConnection: { token: null, readAt } });
        get().readChanges();
      },

      disconnectSource: () => saveLocalValues({ healthConnection: null }),
    };
  });
}
