import { createStore } from 'zustand/vanilla';

export function createClockStore(clock) {
  const readClock = () => ({
    now: clock.getNow(),
    today: clock.getToday(),
    timeZone: clock.getTimeZone(),
  });
  return createStore((set) => ({ ...readClock(), refreshClock: () => set(readClock()) }));
}
