const MS_PER_SEC = 1000;

// Timers hold times, not counters, so they stay right while the app is suspended or closed.

export function calculateElapsedSec(startedAt, now) {
  return Math.max(0, Math.floor((now.getTime() - Date.parse(startedAt)) / MS_PER_SEC));
}

/** Pass an existing timer with another `restSec` to lengthen or shorten it. */
export function createRestTimer({ sessionId, exerciseId, startedAt, restSec }) {
  const endsAt = new Date(Date.parse(startedAt) + restSec * MS_PER_SEC).toISOString();
  return { sessionId, exerciseId, startedAt, restSec, endsAt };
}

export function calculateRemainingRestSec({ startedAt, restSec }, now) {
  return Math.max(0, restSec - calculateElapsedSec(startedAt, now));
}
