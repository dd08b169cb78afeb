import { boolean } from 'yup';
import { profileSchema } from '../../profile/profileSchema.js';
import { createObjectSchema, dateSchema } from '../../validation/fieldSchemas.js';
import { addReplanAdjustments } from './replanning.js';

/** A null `override` returns the week to normal. */
export const weekOverrideRequestSchema = createObjectSchema({
  weekId: dateSchema,
  override: profileSchema
    .pick(['availableDays', 'minutesPerDay', 'minutesByDay', 'equipment'])
    .partial()
    .shape({ isIll: boolean() })
    .nullable(),
});

/** Replaces the week's own days, minutes, equipment or illness. */
export function applyOverride(week, override) {
  const usualWeek = {
    ...week,
    override: null,
    adjustments: week.adjustments.filter(({ reason }) => reason !== 'override'),
  };
  return override
    ? addReplanAdjustments(usualWeek, { ...usualWeek, override }, 'override')
    : usualWeek;
}
