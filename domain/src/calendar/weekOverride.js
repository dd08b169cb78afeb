import { getWeekProfile } from '../planning/overrides.js';
import { getWeekState, isWeekEditable } from '../planning/weekLifecycle.js';
import { summarizeEquipment, summarizeSchedule } from '../profile/answerText.js';
import { pickAnswers, pickChangedAnswers } from '../profile/answers.js';

const OVERRIDE_SCHEDULE_FIELDS = ['availableDays', 'minutesPerDay', 'minutesByDay'];
export const OVERRIDE_FIELDS = [...OVERRIDE_SCHEDULE_FIELDS, 'equipment'];

export function canOverrideWeek(week, today) {
  return isWeekEditable({ state: getWeekState(week, today) });
}

/** Returns how `answers` differ from the usual inputs of `week`, or null if they do not. */
export function createWeekOverride(week, { answers, isIll }) {
  if (isIll) return { isIll };
  const changes = pickChangedAnswers(week.planInputs, pickAnswers(answers, OVERRIDE_FIELDS));
  if (Object.keys(changes).length === 0) return null;
  // On its own, an overridden `minutesPerDay` would clear the minutes of single days.
  return changes.minutesPerDay ? { ...changes, minutesByDay: answers.minutesByDay } : changes;
}

/** Names the days, minutes and equipment that the override of `week` sets. */
export function describeWeekOverride(week) {
  const { override } = week;
  const hasOwnSchedule = OVERRIDE_SCHEDULE_FIELDS.some((field) => field in override);
  return [
    hasOwnSchedule && summarizeSchedule(getWeekProfile(week)),
    override.equipment && summarizeEquipment(override.equipment),
  ]
    .filter(Boolean)
    .join(' · ');
}
