export const LIFT_FOCUSES = ['lower', 'upper', 'full'];
export const RUN_FOCUSES = ['easy', 'tempo', 'interval', 'long', 'race'];
export const MAX_SLOT_COUNT = 20;
export const MAX_SET_COUNT = 20;

export const FOCUS_LABELS = {
  lower: 'Lower body',
  upper: 'Upper body',
  full: 'Full body',
  easy: 'Easy run',
  tempo: 'Tempo run',
  interval: 'Intervals',
  long: 'Long run',
  race: 'Race day',
};

/** The result fields of a session that has not been started. */
export const UNSTARTED_RESULT = {
  state: 'planned',
  effort: null,
  startedAt: null,
  finishedAt: null,
};

export function isLiftFocus(focus) {
  return LIFT_FOCUSES.includes(focus);
}

export function getFocusKind(focus) {
  return isLiftFocus(focus) ? 'lift' : 'run';
}

/** A session added by hand has no `weekId` and no `plannedDate`. */
export function createSession({
  id,
  weekId = null,
  date,
  focus,
  order = 0,
  exerciseSlots = [],
  runTarget = null,
}) {
  return {
    id,
    weekId,
    date,
    plannedDate: weekId === null ? null : date,
    kind: getFocusKind(focus),
    focus,
    order,
    exerciseSlots,
    runTarget,
    note: null,
    ...UNSTARTED_RESULT,
  };
}

export function isSessionStarted(session) {
  return session.state === 'inProgress' || session.state === 'done';
}

export function isSessionOpen(session) {
  return session.state === 'planned' || session.state === 'inProgress';
}

export function filterWeekSessions(sessions, weekId) {
  return sessions.filter((session) => session.weekId === weekId);
}

export function sortSessions(sessions) {
  return [...sessions].sort((first, second) => {
    if (first.date === second.date) return first.order - second.order;
    return first.date < second.date ? -1 : 1;
  });
}

/** Deterministic, so that logging one set twice, or from two phones, leaves one log. */
export function getSetLogId({ sessionId, slotId, setIndex }) {
  return `${sessionId}:${slotId}:${setIndex}`;
}
