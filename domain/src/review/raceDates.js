import { mixed } from 'yup';
import { addDays, addMonths } from '../dates/dates.js';
import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { profileSchema } from '../profile/profileSchema.js';
import { calculateFiveKSeconds } from '../running/raceResult.js';
import { SEC_PER_MIN, formatDuration } from '../units/durations.js';
import { dateSchema, isAbsent } from '../validation/fieldSchemas.js';

const MAX_MONTHS_TO_RACE = 18;
const FASTEST_FIVE_K_SEC = 12 * SEC_PER_MIN;
const SLOWEST_PACE_SEC_PER_KM = 15 * SEC_PER_MIN;

const raceGoalSchema = profileSchema.fields.raceGoal;

export function getRaceDateRange(today) {
  return { minDate: addDays(today, 1), maxDate: addMonths(today, MAX_MONTHS_TO_RACE) };
}

function findGoalTimeProblem({ distance, goalTimeSec }) {
  if (isAbsent(goalTimeSec)) return null;
  if (!Number.isInteger(goalTimeSec)) return 'Enter your goal time in numbers.';

  const { distanceKm } = RACE_DISTANCES[distance];
  const time = formatDuration(goalTimeSec);
  if (calculateFiveKSeconds({ distanceKm, durationSec: goalTimeSec }) < FASTEST_FIVE_K_SEC)
    return `${time} would beat the world record for this distance. Check the hours and minutes.`;
  if (goalTimeSec / distanceKm > SLOWEST_PACE_SEC_PER_KM)
    return `${time} is slower than walking this distance. Check the hours and minutes.`;
  return raceGoalSchema.fields.goalTimeSec.isValidSync(goalTimeSec)
    ? null
    : 'A goal time can be up to 9 hours.';
}

const goalTimeSchema = mixed()
  .notRequired()
  .test('plausible', (_, { parent, createError }) => {
    const message = findGoalTimeProblem(parent);
    return message === null || createError({ message });
  });

/** The profile's `raceGoal`, with a date that can be chosen on `today` and a plausible goal time. */
export function createRaceGoalSchema(today) {
  const { minDate, maxDate } = getRaceDateRange(today);
  return raceGoalSchema.shape({
    goalTimeSec: goalTimeSchema,
    date: dateSchema
      .required('Choose your race day.')
      .test(
        'past',
        'That day has passed. Choose a later one.',
        (date) => isAbsent(date) || date >= today,
      )
      .test(
        'range',
        `Choose a day from tomorrow to ${MAX_MONTHS_TO_RACE} months ahead.`,
        (date) => isAbsent(date) || (date >= minDate && date <= maxDate),
      ),
  });
}
