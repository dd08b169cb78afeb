/** The system clock, moved by `offsetMs`. */
export function createFakeClock() {
  const clock = {
    offsetMs: 0,
    getNow: () => new Date(Date.now() + clock.offsetMs),
    setNow(time) {
      clock.offsetMs = new Date(time) - Date.now();
    },
  };
  return clock;
}
