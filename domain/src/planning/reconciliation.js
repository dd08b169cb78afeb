import { addDays } from '../dates/dates.js';
import { createDeletion, createUpserts, mergeChanges } from '../records/records.js';
import { UNSTARTED_RESULT } from '../sessions/sessions.js';
import { findStandIns } from '../sessions/standIns.js';
import { getWeekState, listWeeks } from './weekLifecycle.js';

// An operation sees only the records that it names. These rules need a whole week.

// A tap on Start with no set after it must not shield a workout from a replan for ever.
function listAbandonedStarts(sessions, today) {
  return sessions
    .filter(
      ({ state, logState, startedAt }) =>
        state === 'inProgress' && logState === 'none' && startedAt < addDays(today, -1),
    )
    .map((session) => ({ ...session, ...UNSTARTED_RESULT }));
}

// A skipped session that was made up and also marked done would count twice.
function listDoubleCountedSessions(records) {
  const sessions = Object.values(records.session);
  const runLogs = Object.values(records.runLog);
  const realSetLogs = Object.values(records.setLog).filter((setLog) => !setLog.isAssumed);
  const isMissing = ({ id, edits, logState }) =>
    edits.isSkipped &&
    logState !== 'recorded' &&
    !realSetLogs.some(({ sessionId }) => sessionId === id);

  return sessions
    .filter(
      (session) => session.logState === 'assumed' && session.weekId !== null && isMissing(session),
    )
    .filter(({ id, weekId }) => findStandIns({ weekId, sessions, runLogs, isMissing }).has(id))
    .map((session) => ({ ...session, ...UNSTARTED_RESULT, state: 'skipped' }));
}

function listReplacedLogDeletions(records) {
  const isReplaced = ({ isAssumed, sessionId }) =>
    isAssumed && sessionId in records.session && records.session[sessionId].logState !== 'assumed';
  return ['setLog', 'runLog'].flatMap((type) =>
    Object.values(records[type])
      .filter(isReplaced)
      .map(({ id }) => createDeletion(type, id)),
  );
}

/** Brings week states, session results and assumed logs up to `today`. It generates nothing. */
export function reconcilePlan(records, today) {
  const nextRecords = mergeChanges(
    records,
    createUpserts({
      week: listWeeks(records).map((week) => ({ ...week, state: getWeekState(week, today) })),
      session: [
        ...listAbandonedStarts(Object.values(records.session), today),
        ...listDoubleCountedSessions(records),
      ],
    }),
  );
  return mergeChanges(nextRecords, listReplacedLogDeletions(nextRecords));
}
