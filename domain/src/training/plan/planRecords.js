import isDeepEqual from 'fast-deep-equal';
import { sortBy } from '../../collections/collections.js';
import { DAYS_PER_WEEK, addDays } from '../../dates/dates.js';
import { PROFILE_ID } from '../../profile/profileOptions.js';
import {
  createDeletion,
  createKey,
  createUpsert,
  findEffectiveRecord,
  mergeChanges,
  readChanges,
} from '../../records/records.js';
import { repeatWeek } from './nextWeek.js';
import { applyOverride } from './overrides.js';
import { createPlanInputs } from './planInputs.js';
import { adoptPlanInputs, adoptThresholdPace } from './replanning.js';
import { planWeekSessions } from './weekSessions.js';

// These functions take a record set with the profile, the current run zones, the exercise
// preferences, the recent weeks and sessions and the open weeks' set logs, and return a new one.

const PLAN_RECORD_TYPES = ['week', 'checkIn', 'session', 'runZones'];

export function listWeeks(records) {
  return sortBy(Object.values(records.week), (week) => week.startDate);
}

export function readPlanContext(records, today) {
  // The latest zones, also when a flight west has put their date after `today`.
  const runZones = findEffectiveRecord(Object.values(records.runZones), addDays(today, 1));
  return {
    profile: records.profile[PROFILE_ID],
    sessions: Object.values(records.session),
    setLogs: Object.values(records.setLog),
    exercisePreferences: Object.values(records.exercisePreference),
    thresholdPaceSecPerKm: runZones.thresholdPaceSecPerKm,
    calculatorDate: runZones.source === 'calculator' ? runZones.effectiveDate : null,
    today,
  };
}

/** Returns `week` under the current profile and zones, or the same object if nothing differs. */
export function adoptCurrentSettings(records, week, today) {
  const { profile, exercisePreferences, sessions, thresholdPaceSecPerKm } = readPlanContext(
    records,
    today,
  );
  const planInputs = createPlanInputs(profile, exercisePreferences);
  return adoptPlanInputs(adoptThresholdPace(week, thresholdPaceSecPerKm), {
    planInputs,
    sessions,
    today,
  });
}

/** Stores `changedWeek` and plans its sessions from `today` on. */
export function saveWeek(records, changedWeek, today) {
  const existingSessions = Object.values(records.session);
  const { week, sessions } = planWeekSessions(changedWeek, {
    storedWeek: records.week[changedWeek.id],
    sessions: existingSessions,
    today,
  });
  return mergeChanges(records, [
    createUpsert('week', week),
    ...existingSessions
      .filter(({ weekId }) => weekId === week.id)
      .map(({ id }) => createDeletion('session', id)),
    ...sessions.map((session) => createUpsert('session', session)),
  ]);
}

/** Stores a newly derived week in place of its draft, keeping what the athlete set on that draft. */
export function replaceDraft(records, derivedWeek, today) {
  const { state, nextSessionIndex, override } = records.week[derivedWeek.id] ?? derivedWeek;
  const week = adoptCurrentSettings(records, { ...derivedWeek, state, nextSessionIndex }, today);
  return saveWeek(records, applyOverride(week, override), today);
}

/** Creates or renews the unchanged draft that follows the week `weekId`. */
export function saveFollowingDraft(records, weekId, today) {
  const startDate = addDays(weekId, DAYS_PER_WEEK);
  return replaceDraft(
    records,
    repeatWeek({ ...readPlanContext(records, today), week: records.week[weekId], startDate }),
    today,
  );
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
