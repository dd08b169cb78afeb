import { getWeekEnd } from '../dates/dates.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { generateNextWeek } from './generation.js';
import { startPlan } from './planCommands.js';
import { readWeekPlan } from './planRecords.js';
import { isWeekEditable, listWeeks } from './weekLifecycle.js';

const PROJECTED_CHECK_IN = { effort: 6, jointPain: 0 };

/**
 * Returns the latest planned week of `records` (without a plan, the first week that starts `today`),
 * and each later `{ week, sessions }` up to the week of `lastDate`, if every week goes well.
 */
export function projectPlan(records, { today, lastDate }) {
  const plannedRecords = startPlan(records, { today });
  const profile = records.profile[PROFILE_ID];
  const customExercises = Object.values(records.customExercise);
  const plans = [readWeekPlan(plannedRecords, listWeeks(plannedRecords).find(isWeekEditable).id)];

  while (getWeekEnd(plans.at(-1).week.startDate) < lastDate) {
    const { week, sessions } = plans.at(-1);
    const checkIn = { ...PROJECTED_CHECK_IN, completedSessionIds: sessions.map(({ id }) => id) };
    plans.push(generateNextWeek({ profile, week, sessions, checkIn, customExercises }));
  }
  return plans;
}
