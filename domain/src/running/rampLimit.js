import { addDays, getWeekEnd } from '../dates/dates.js';

export const MAX_RAMP_FACTOR = 1.1;
export const MIN_RAMP_LIMIT_KM = { beginner: 3.5, intermediate: 8, advanced: 12 };

const RAMP_WINDOW_DAYS = 30;
// Stands in for the longest run when the intake gives only a weekly distance.
const LONG_RUN_SHARE = 0.4;

/**
 * Returns the longest training run allowed in the week of `date`: 110 % of the longest run in the
 * 30 days up to its Sunday. The intake's answer counts as a run on the week's `intakeDate`.
 */
export function calculateRampLimitKm({ planInputs, intakeDate }, { date, sessions }) {
  const firstDate = addDays(getWeekEnd(date), -RAMP_WINDOW_DAYS);
  const intakeRun = {
    date: intakeDate,
    distanceKm: planInputs.longestRunKm ?? planInputs.weeklyRunKm * LONG_RUN_SHARE,
  };
  const doneRuns = sessions
    .filter((session) => session.kind === 'run' && session.state === 'done')
    .map((session) => ({
      date: session.date,
      distanceKm: session.runTarget.actualKm ?? session.runTarget.distanceKm,
    }));

  const limits = [intakeRun, ...doneRuns]
    .filter((run) => run.date >= firstDate)
    .map((run) => run.distanceKm * MAX_RAMP_FACTOR);
  return Math.max(MIN_RAMP_LIMIT_KM[planInputs.runLevel], ...limits);
}
