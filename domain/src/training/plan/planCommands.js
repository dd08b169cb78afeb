import { DAYS_PER_WEEK, addDays, getWeekStart } from '../../dates/dates.js';
import { createUpsert, mergeChanges } from '../../records/records.js';
import { createRunZonesRecord } from '../../running/zones.js';
import { AppError } from '../../validation/AppError.js';
import { filterWeekSessions } from '../sessions.js';
import { applyCompletion, settleOpenWorkouts } from './checkIn.js';
import { generateWeek } from './firstWeek.js';
import { applyLighterRestart } from './lighterRestart.js';
import { progressWeek } from './nextWeek.js';
import { applyOverride } from './overrides.js';
import {
  listWeeks,
  readPlanContext,
  replaceDraft,
  saveFollowingDraft,
  saveWeek,
} from './planRecords.js';
import { isWeekEditable } from './weekLifecycle.js';

// Each command takes the record set of `planRecords.js`, advanced to `today`, and returns a new one.

/** Creates the first week and its draft. It changes nothing if a plan exists. */
export function startPlan(records, { today }) {
  if (listWeeks(records).length > 0) return records;

  const context = readPlanContext(records, today);
  const thisWeek = generateWeek({ ...context, startDate: today });
  const nextMonday = addDays(getWeekStart(today), DAYS_PER_WEEK);
  const { week, sessions } =
    thisWeek.sessions.length > 0 ? thisWeek : generateWeek({ ...context, startDate: nextMonday });
  const changes = [
    createUpsert('week', week),
    ...sessions.map((session) => createUpsert('session', session)),
  ];
  return saveFollowingDraft(mergeChanges(records, changes), week.id, today);
}

function requireWeek(records, weekId, isAllowed) {
  const week = records.week[weekId];
  if (week && isAllowed(week)) return week;
  if (week?.state === 'draft')
    throw new AppError('week_not_started', 'That week hasn’t started yet.');
  throw new AppError('week_closed', 'That week is no longer open.');
}

// Zones that the athlete set after the week was planned win over what its runs imply.
function listZonesChanges({ week, nextWeek, thresholdPaceSecPerKm, today }) {
  const isCalibrated =
    thresholdPaceSecPerKm === week.thresholdPaceSecPerKm &&
    thresholdPaceSecPerKm !== nextWeek.thresholdPaceSecPerKm;
  if (!isCalibrated) return [];
  return [
    createUpsert(
      'runZones',
      createRunZonesRecord({
        thresholdPaceSecPerKm: nextWeek.thresholdPaceSecPerKm,
        source: 'checkin',
        effectiveDate: today,
      }),
    ),
  ];
}

/** Closes the week of `checkIn` and generates the next. */
export function closeWeek(records, { checkIn, today, now }) {
  const week = requireWeek(
    records,
    checkIn.weekId,
    ({ state }) => state === 'active' || state === 'awaitingCheckin',
  );

  const { sessions, setLogs } = readPlanContext(records, today);
  const weekSessions = applyCompletion(
    settleOpenWorkouts(filterWeekSessions(sessions, week.id), setLogs),
    checkIn,
  );
  const closingWeeks = listWeeks(records).filter(({ startDate }) => startDate <= week.startDate);
  const closedRecords = mergeChanges(records, [
    ...closingWeeks.map((closingWeek) => createUpsert('week', { ...closingWeek, state: 'closed' })),
    ...weekSessions.map((session) => createUpsert('session', session)),
    createUpsert('checkIn', {
      id: week.id,
      date: today,
      effort: checkIn.effort,
      jointPain: checkIn.jointPain,
      painArea: checkIn.painArea ?? null,
      completedSessionIds: weekSessions.filter(({ state }) => state === 'done').map(({ id }) => id),
      submittedAt: now.toISOString(),
    }),
  ]);

  const context = readPlanContext(closedRecords, today);
  const nextWeek = progressWeek({ ...context, week, checkIn });
  const calibratedRecords = mergeChanges(
    closedRecords,
    listZonesChanges({ ...context, week, nextWeek }),
  );
  const nextRecords = replaceDraft(calibratedRecords, nextWeek, today);
  return nextRecords.week[nextWeek.id].state === 'draft'
    ? nextRecords
    : saveFollowingDraft(nextRecords, nextWeek.id, today);
}

/** Changes days, minutes or equipment for one week only, or marks it as ill. */
export function overrideWeek(records, { weekId, override, today }) {
  const week = requireWeek(records, weekId, isWeekEditable);
  const nextRecords = saveWeek(records, applyOverride(week, override), today);
  return week.state === 'draft' ? nextRecords : saveFollowingDraft(nextRecords, weekId, today);
}

/** Accepts the lighter restart that is offered after an absence or illness, once. */
export function restartLighter(records, { today }) {
  const week = listWeeks(records).find(
    ({ state, canRestartLighter }) => state === 'active' && canRestartLighter,
  );
  if (!week) return records;
  return saveFollowingDraft(saveWeek(records, applyLighterRestart(week), today), week.id, today);
}
