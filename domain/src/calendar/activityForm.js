import { boolean } from 'yup';
import { addDays, countDaysBetween } from '../dates/dates.js';
import { activityPlanSchema } from '../sessions/sessionSchemas.js';
import { dateSchema } from '../validation/fieldSchemas.js';

// The form's values are `{ type, date, durationMin, effort, isDone, isWeekly }`.

export const activityFormSchema = activityPlanSchema.pick(['type', 'durationMin', 'effort']).shape({
  date: dateSchema,
  isDone: boolean().required(),
  isWeekly: boolean().required(),
});

/** `activity` is an entry of `listActivities`, or a new one with only its `id` and `date`. */
export function getActivityFormValues(activity, today) {
  const { type = null, date, durationMin = null, effort = null, plan } = activity;
  return {
    type,
    date,
    durationMin,
    effort,
    isDone: !plan && date <= today,
    isWeekly: plan?.lastDate === null,
  };
}

/** Returns the `activityPlan` for the form's `values`. A new day for one occurrence moves them all. */
export function createActivityPlan(activity, { type, date, durationMin, effort, isWeekly }) {
  const plan = activity.plan ?? { id: activity.id, firstDate: activity.date, skippedDates: [] };
  const shiftDate = (planDate) => addDays(planDate, countDaysBetween(activity.date, date));
  const dates = isWeekly
    ? {
        firstDate: shiftDate(plan.firstDate),
        lastDate: null,
        skippedDates: plan.skippedDates.map(shiftDate),
      }
    : { firstDate: date, lastDate: date, skippedDates: [] };
  return { id: plan.id, type, durationMin, effort, ...dates };
}
