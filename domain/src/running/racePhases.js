import { DAYS_PER_WEEK, addDays, countDaysBetween, getWeekStart } from '../dates/dates.js';

// Counted back from race week, and for recovery forward from it. Every earlier week is base.
const PHASE_WEEK_COUNTS = {
  fiveK: { taper: 1, peak: 2, build: 4, recovery: 1 },
  tenK: { taper: 1, peak: 2, build: 5, recovery: 1 },
  halfMarathon: { taper: 1, peak: 3, build: 6, recovery: 2 },
  marathon: { taper: 2, peak: 4, build: 8, recovery: 4 },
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
  const { taper, peak, build, recovery } = PHASE_WEEK_COUNTS[raceGoal.distance];
  if (weekCount < -recovery) return null;
  if (weekCount < 0) return 'recovery';
  if (weekCount === 0) return 'race';
  if (weekCount <= taper) return 'taper';
  if (weekCount <= taper + peak) return 'peak';
  return weekCount <= taper + peak + build ? 'build' : 'base';
}

/** Returns `{ startDate, phase }` for each week from `today` to the end of the race's recovery. */
export function listRaceWeeks(raceGoal, today) {
  const weekCount =
    countWeeksToRace(raceGoal, today) + 1 + PHASE_WEEK_COUNTS[raceGoal.distance].recovery;
  return Array.from({ length: Math.max(0, weekCount) }, (_, weekIndex) => {
    const startDate = addDays(getWeekStart(today), weekIndex * DAYS_PER_WEEK);
    return { startDate, phase: getRacePhase(raceGoal, startDate) };
  });
}

export function isTapering(phase) {
  return phase === 'taper' || phase === 'race';
}

export const PHASE_DESCRIPTIONS = {
  base: 'Easy distance, with hills and steady efforts',
  build: 'Longer runs, with tempo, intervals and some race pace',
  peak: 'Your biggest runs, and practice at race pace',
  taper: 'About half the distance, at the same paces',
  race: 'Short, fresh sessions and no heavy legs',
  recovery: 'A gradual return to your usual training',
};
