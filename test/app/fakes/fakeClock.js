import { getDateInTimeZone } from '@kilomile/domain';
import { createListenerSet } from './listenerSet.js';

/** A clock whose time changes only on `setClock({ now, timeZone })`. */
export function createFakeClock(initialState) {
  const state = { timeZone: 'UTC', ...initialState };
  const { addListener, notifyListeners } = createListenerSet();

  return {
    getNow: () => new Date(state.now),
    getTimeZone: () => state.timeZone,
    getToday: () => getDateInTimeZone(new Date(state.now), state.timeZone),
    subscribeToTicks: addListener,
    setClock(changes) {
      Object.assign(state, changes);
      notifyListeners();
    },
  };
}
