import isDeepEqual from 'fast-deep-equal';
import { canOverrideWeek } from '../../calendar/weekOverride.js';
import { isExerciseAllowed } from '../../lifting/exerciseSelection.js';
import { saveActivityLog } from '../../operations/runOperations.js';
import * as scheduleOperations from '../../operations/scheduleOperations.js';
import { PROFILE_ID } from '../../profile/profileOptions.js';
import { createDeletion, createUpsert } from '../../records/records.js';
import { getExercise } from '../../sessions/exercises.js';
import { isSessionOpen } from '../../sessions/sessions.js';
import { listActions } from '../coach/sessionLookup.js';
import { applySwaps } from '../coach/swapProposal.js';
import { readWeekState } from '../coach/weekChanges.js';
import { getSlotProgress, getWorkoutLimits } from '../coach/workoutLookup.js';

// A replan can give a session's id to another kind of session.
const SESSION_FIELDS = ['date', 'state', 'focus', 'name'];
const PRESCRIPTION_FIELDS = ['exerciseSlots', 'runTarget'];
const ACTIVITY_FIELDS = ['date', 'type', 'durationMin', 'effort'];

function hasEqualFields(record, expectedRecord, fields) {
  return fields.every((field) => isDeepEqual(record?.[field], expectedRecord?.[field]));
}

/**
 * An entry is `{ sessionId, date, focus, name, before, after }` with exercise slots. With a
 * `loggedSetCount`, those sets stay in `before` and `after` is a new slot, which has no Undo.
 */
export const swapExercises = {
  isCurrent({ sessionId, before, after }, records) {
    const session = records.session[sessionId];
    if (!session || !isSessionOpen(session)) return false;
    const slots = session.exerciseSlots.filter(({ id }) => id === before.id || id === after.id);
    return isDeepEqual(slots, [before]);
  },
  isAllowed({ sessionId, before, after, loggedSetCount = 0 }, { records }) {
    const session = records.session[sessionId];
    const limits = getWorkoutLimits({ records, profile: records.profile[PROFILE_ID] }, session);
    return (
      getSlotProgress(records, session, before).loggedCount === loggedSetCount &&
      isExerciseAllowed(getExercise(after.exerciseId, records.customExercise), limits)
    );
  },
  listChanges: (swap, records) => [
    createUpsert('session', applySwaps(records.session[swap.sessionId], [swap])),
  ],
};

// An entry of the next three kinds is `{ sessionId, before, after }` with whole sessions.

function isSessionUnchanged({ sessionId, before }, records) {
  return hasEqualFields(records.session[sessionId], before, SESSION_FIELDS);
}

export const moveSessions = {
  affectsPlan: true,
  isCurrent: isSessionUnchanged,
  isAllowed: ({ before, after }, context) =>
    listActions(context, before).includes('move') && after.date >= context.today,
  listChanges: ({ sessionId, after: { date } }, records) =>
    scheduleOperations.moveSessions.calculateChanges({ moves: [{ sessionId, date }] }, records),
};

export const skipSessions = {
  affectsPlan: true,
  isCurrent: isSessionUnchanged,
  isAllowed: ({ before }, context) => listActions(context, before).length > 0,
  listChanges({ sessionId, after }, records) {
    const { skipSession, unskipSession } = scheduleOperations;
    const operation = after.state === 'skipped' ? skipSession : unskipSession;
    return operation.calculateChanges({ sessionId }, records);
  },
};

export const adjustSessions = {
  affectsPlan: true,
  isCurrent: ({ sessionId, before }, records) =>
    hasEqualFields(records.session[sessionId], before, [...SESSION_FIELDS, ...PRESCRIPTION_FIELDS]),
  isAllowed: ({ before }, context) => listActions(context, before).includes('adjust'),
  listChanges({ sessionId, after }, records) {
    const payload = { sessionId, adjustment: after.edits.adjustment };
    return scheduleOperations.adjustSession.calculateChanges(payload, records);
  },
};

/** An entry is `{ activityLogId, before, after }`, with null and a `saveActivityLog` payload. */
export const logActivities = {
  affectsPlan: true,
  isCurrent: ({ activityLogId, before }, records) =>
    hasEqualFields(records.activityLog[activityLogId], before, ACTIVITY_FIELDS),
  listChanges: ({ activityLogId, after }, records) =>
    after
      ? saveActivityLog.calculateChanges(after, records)
      : [createDeletion('activityLog', activityLogId)],
};

/**
 * An entry is `{ weekId, firstDate, summary, preview, before, after }`, with results of
 * `readWeekState`. It has no `listChanges`, because only the server plans: see `decideWeekProposal`.
 */
export const overrideWeeks = {
  isCurrent: ({ weekId, before }, records) =>
    weekId in records.week && isDeepEqual(readWeekState(records, weekId), before),
  isAllowed: ({ weekId, firstDate }, { records, today }) =>
    today <= firstDate && canOverrideWeek(records.week[weekId], today),
};
