import { addDays, addMonths } from '../dates/dates.js';
import { profileSchema } from '../profile/profileSchema.js';
import { dateSchema, isAbsent } from '../validation/fieldSchemas.js';

const MAX_MONTHS_TO_RACE = 18;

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
