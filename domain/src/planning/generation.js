import { addDays, getWeekEnd } from '../dates/dates.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { createRecordSet, createUpserts, mergeChanges } from '../records/records.js';
import { createRunLog, createSetLog, findSetTarget } from '../sessions/logs.js';
import { isSessionCompleted } from '../sessions/sessions.js';
import { listCheckInChanges } from './checkIn.js';
import { createFirstWeek } from './planCommands.js';
import { createPlanInputs, updatePlanInputs } from './planInputs.js';
import { openWeek, planWeek } from './planWeek.js';
import { createWeek } from './weekLifecycle.js';

// The pipeline for single weeks, without stored records.

function planNewWeek(records, { storedWeek, previousWeek }) {
  const { planInputs, firstDate } = storedWeek;
  const opening = openWeek(records, { storedWeek, previousWeek, planInputs });
  const { week, sessions } = planWeek(records, {
    ...opening,
    storedWeek,
    previousWeek,
    today: firstDate,
    shouldReschedule: true,
  });
  return { week, sessions };
}

function createProfileRecords(profile, valuesByType) {
  return createRecordSet(
    createUpserts({ profile: [{ ...profile, id: PROFILE_ID }], ...valuesByType }),
  );
}

/** Returns a plan's first `{ week, sessions }`. A midweek `startDate` schedules only the days left. */
export function generateWeek({ profile, startDate, exercisePreferences, routines, activityPlans }) {
  const planInputs = createPlanInputs(profile, { exercisePreferences, routines, activityPlans });
  return planNewWeek(createProfileRecords(profile), {
    storedWeek: createFirstWeek({ planInputs, firstDate: startDate }),
  });
}

/**
 * Returns the `{ week, sessions }` that follow `week` and its `sessions` after `checkIn`. A completed
 * session without any of `setLogs` or `runLogs` counts as done as prescribed.
 */
export function generateNextWeek({
  profile,
  week,
  sessions,
  checkIn,
  setLogs = [],
  runLogs = [],
  customExercises = [],
}) {
  const date = getWeekEnd(week.startDate);
  const loggedIds = [...setLogs, ...runLogs].map((log) => log.sessionId);
  const completedSessionIds = [
    ...checkIn.completedSessionIds,
    ...sessions.filter(isSessionCompleted).map(({ id }) => id),
  ];
  const openSessions = sessions.map((session) => ({
    ...session,
    state: 'planned',
    logState: loggedIds.includes(session.id) ? 'recorded' : 'none',
  }));
  const findTarget = (setLog) =>
    findSetTarget(
      sessions.find(({ id }) => id === setLog.sessionId),
      setLog,
    );
  const records = mergeChanges(
    createProfileRecords(profile, {
      setLog: setLogs.map((setLog) => createSetLog({ target: findTarget(setLog), ...setLog })),
      runLog: runLogs.map(createRunLog),
      customExercise: customExercises,
    }),
    listCheckInChanges(
      { ...checkIn, completedSessionIds },
      { weekId: week.id, sessions: openSessions, date, submittedAt: null },
    ),
  );

  const { replacementIds, routines, activityPlans, statedZones } = week.planInputs;
  const currentInputs = {
    ...createPlanInputs(profile, { routines, activityPlans, statedZones }),
    replacementIds,
  };
  const storedWeek = createWeek({
    firstDate: addDays(date, 1),
    index: week.index + 1,
    state: 'draft',
    planInputs: updatePlanInputs(week.planInputs, currentInputs),
  });
  return planNewWeek(records, { storedWeek, previousWeek: { ...week, state: 'closed' } });
}
