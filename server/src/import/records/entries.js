import { addDays, createUpserts, isCalendarDate } from '@kilomile/domain';
import { createRowError } from '../importErrors.js';

/**
 * An entry is one training event of a file with the records that store it. The changes are text,
 * because copying 100,000 objects out of the worker would block the main thread.
 */
export function createEntry(event, valuesByType, setCountsByKey = {}) {
  return { event, changesJson: JSON.stringify(createUpserts(valuesByType)), setCountsByKey };
}

/** Allows a day's margin at both ends, where a local date and its UTC time can differ. */
export function requireLoggableDate(date, today) {
  if (!isCalendarDate(date) || date === '2000-01-01' || date > addDays(today, 1))
    throw createRowError(`The date ${date} is ${date > today ? 'in the future' : 'too long ago'}.`);
}
