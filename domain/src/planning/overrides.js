import { boolean } from 'yup';
import { countDaysBetween } from '../dates/dates.js';
import { getAvailableMinutes } from '../profile/profileOptions.js';
import { profileSchema } from '../profile/profileSchema.js';
import { createObjectSchema, dateSchema } from '../validation/fieldSchemas.js';

// `week.override` applies from `week.overrideDate`. `week.wasIll` outlasts an illness within its week.

/** A null `override` returns the week to normal. */
export const weekOverrideRequestSchema = createObjectSchema({
  weekId: dateSchema,
  override: profileSchema
    .pick(['availableDays', 'minutesPerDay', 'minutesByDay', 'equipment'])
    .partial()
    .shape({ isIll: boolean() })
    .nullable(),
});

/** Replaces the week's own days, minutes, equipment or illness from `today` on. */
export function applyOverride(week, { override, today }) {
  const hasIllDay = Boolean(week.override?.isIll) && today > week.overrideDate;
  const overrideDate = today > week.firstDate ? today : week.firstDate;
  return {
    ...week,
    override,
    overrideDate: override && overrideDate,
    wasIll: week.wasIll || hasIllDay,
  };
}

export function isIllWeek(week) {
  return week.wasIll || Boolean(week.override?.isIll);
}

/** Returns the plan inputs with the week's own days, minutes and equipment in their place. */
export function getWeekProfile(week) {
  const minutesByDay = week.override?.minutesPerDay ? {} : week.planInputs.minutesByDay;
  return { ...week.planInputs, minutesByDay, ...week.override };
}

/** Like `getWeekProfile`, but days before the override began are still the usual ones. */
export function getWholeWeekProfile(week) {
  const profile = getWeekProfile(week);
  if (!week.override) return profile;

  const firstDay = countDaysBetween(week.startDate, week.overrideDate);
  const earlierDays = week.planInputs.availableDays.filter((day) => day < firstDay);
  const earlierMinutes = earlierDays.map((day) => [day, getAvailableMinutes(week.planInputs, day)]);
  return {
    ...profile,
    availableDays: [...earlierDays, ...profile.availableDays.filter((day) => day >= firstDay)],
    minutesByDay: { ...profile.minutesByDay, ...Object.fromEntries(earlierMinutes) },
  };
}
