import { clock } from '@kilomile/app/src/services/clock.js';
import { getDateInTimeZone } from '@kilomile/domain';
import { useDevStore } from '../devStore.js';

/** The real clock, moved by the offset that the dev server also uses. */
export function createFakeClock() {
  const getNow = () => new Date(Date.now() + useDevStore.getState().clockOffsetMs);

  return {
    getNow,
    getTimeZone: clock.getTimeZone,
    getToday: () => getDateInTimeZone(getNow(), clock.getTimeZone()),
    subscribeToTicks(listener) {
      const unsubscribeFromClock = clock.subscribeToTicks(listener);
      const unsubscribeFromOffset = useDevStore.subscribe((state, previousState) => {
        if (state.clockOffsetMs !== previousState.clockOffsetMs) listener();
      });
      return () => {
        unsubscribeFromClock();
        unsubscribeFromOffset();
      };
    },
  };
}
