import { DAYS_PER_WEEK, addDays, addMonths, getWeekStart, listWeekDates } from '../dates/dates.js';
import { profileSchema } from '../profile/profileSchema.js';
import { dateSchema, isAbsent } from '../validation/fieldSchemas.js';

const MAX_MONTHS_TO_RACE = 18;
const MAX_WEEKS_IN_MONTH = 6;

export function getRaceDateRange(today) {
  return { minDate: addDays(today, 1), maxDate: addMonths(today, MAX_MONTHS_TO_RACE) };
}

/** The profile's `raceGoal`, limited to the dates that can be chosen on `today`. */
export function createRaceGoalSchema(today) {
  const { minDate, maxDate } = getRaceDateRange(today);
  return profileSchema.fields.raceGoal.shape({
    date: dateSchema
      .required('Choose your race day.')
      .test(
        'range',
        `Choose a day from tomorrow to ${MAX_MONTHS_TO_RACE} months ahead.`,
        (date) => isAbsent(date) || (date >= minDate && date <= maxDate),
      ),
  });
}

export function getFirstOfMonth(date) {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the weeks of the month from `firstDate`, with null for each day of another month. */
export function listMonthRows(firstDate) {
  return Array.from({ length: MAX_WEEKS_IN_MONTH }, (_, weekIndex) =>
    listWeekDates(addDays(getWeekStart(firstDate), weekIndex * DAYS_PER_WEEK)).map((date) =>
      getFirstOfMonth(date) === firstDate ? date : null,
    ),
  ).filter((dates) => dates.some(Boolean));
}
