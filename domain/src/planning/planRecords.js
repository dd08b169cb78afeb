import isDeepEqual from 'fast-deep-equal';
import { addDays, getWeekStart } from '../dates/dates.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import {
  createDeletion,
  createKey,
  createUpserts,
  findEffectiveRecord,
  mergeChanges,
  readChanges,
} from '../records/records.js';
import { isHardActivity } from '../sessions/activities.js';
import { filterWeekSessions, sortSessions } from '../sessions/sessions.js';
import { createPlanInputs } from './planInputs.js';
import { listWeeks } from './weekLifecycle.js';

// The planner works on a record set with the profile, the current zones and targets, the exercise
// preferences, routines, custom exercises and activity plans, and the latest weeks with their
// check-ins, sessions and logs.

const PLAN_RECORD_TYPES = ['week', 'checkIn', 'session', 'setLog', 'runLog', 'runZones', 'targets'];

/** Returns the latest zones, also when a flight west has put their date after `today`. */
export function findLatestZones(records, today) {
  return findEffectiveRecord(Object.values(records.runZones), addDays(today, 1));
}

// The planner's own zones can replace the athlete's record, so the latest week remembers it.
function findStatedZones(records, today) {
  const { source, thresholdPaceSecPerKm, effectiveDate } = findLatestZones(records, today);
  return source === 'checkin'
    ? listWeeks(records).at(-1).planInputs.statedZones
    : { thresholdPaceSecPerKm, effectiveDate };
}

export function readPlanInputs(records, today) {
  const isCurrent = ({ lastDate }) => lastDate === null || lastDate >= getWeekStart(today);
  return createPlanInputs(records.profile[PROFILE_ID], {
    exercisePreferences: Object.values(records.exercisePreference),
    routines: Object.values(records.routine),
    activityPlans: Object.values(records.activityPlan).filter(isHardActivity).filter(isCurrent),
    statedZones: findStatedZones(records, today),
  });
}

export function readWeekPlan(records, weekId) {
  const sessions = sortSessions(filterWeekSessions(Object.values(records.session), weekId));
  return { week: records.week[weekId], sessions };
}

/** Returns `records` with `week`, and with `sessions` in place of the ones that it had. */
export function saveWeekPlan(records, { week, sessions }) {
  return mergeChanges(records, [
    ...readWeekPlan(records, week.id).sessions.map(({ id }) => createDeletion('session', id)),
    ...createUpserts({ week: [week], session: sessions }),
  ]);
}

/** Returns the changes that turn the plan in `records` into the one in `nextRecords`. */
export function listPlanChanges(records, nextRecords) {
  const changedKeys = PLAN_RECORD_TYPES.flatMap((type) =>
    Object.keys({ ...records[type], ...nextRecords[type] })
      .filter((id) => !isDeepEqual(records[type][id], nextRecords[type][id]))
      .map((id) => createKey(type, id)),
  );
  return readChanges(nextRecords, changedKeys);
}
