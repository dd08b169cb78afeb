import { DAYS_PER_WEEK, countDaysBetween, getWeekStart } from '../dates/dates.js';

// Counted back from race week. Every earlier week is base.
const PHASE_WEEK_COUNTS = {
  fiveK: { taper: 1, peak: 2, build: 4 },
  tenK: { taper: 1, peak: 2, build: 5 },
  halfMarathon: { taper: 1, peak: 3, build: 6 },
  marathon: { taper: 2, peak: 4, build: 8 },
};

export const PHASE_LABELS = {
  base: 'Base',
  build: 'Build',
  peak: 'Peak',
  taper: 'Taper',
  race: 'Race',
  recovery: 'Recovery',
};

/** Returns 0 in race week and −1 in the week after it. */
export function countWeeksToRace(raceGoal, date) {
  return countDaysBetween(getWeekStart(date), getWeekStart(raceGoal.date)) / DAYS_PER_WEEK;
}

/** Returns the phase of `date`'s week, or null without a `raceGoal` or once it is over. */
export function getRacePhase(raceGoal, date) {
  if (!raceGoal) return null;
  const weekCount = countWeeksToRace(raceGoal, date);
  const { taper, peak, build } = PHASE_WEEK_COUNTS[raceGoal.distance];

  if (weekCount < -1) return null;
  if (weekCount === -1) return 'recovery';
  if (weekCount === 0) return 'race';
  if (weekCount <= taper) return 'taper';
  if (weekCount <= taper + peak) return 'peak';
  return weekCount <= taper + peak + build ? 'build' : 'base';
}

/** Returns `settings` (a profile or plan inputs) without a `raceGoal` that is over on `date`. */
export function omitPastRace(settings, date) {
  return getRacePhase(settings.raceGoal, date) ? settings : { ...settings, raceGoal: null };
}

export function isTapering(phase) {
  return phase === 'taper' || phase === 'race';
}

export const PHASE_DESCRIPTIONS = {
  base: 'Easy distance and steady tempo runs',
  build: 'Longer runs, with tempo and intervals in turn',
  peak: 'Your biggest runs, while leg work eases off',
  taper: 'About half the distance, at the same paces',
  race: 'Short, fresh sessions and no heavy legs',
  recovery: 'Easy running and light lifting only',
};
