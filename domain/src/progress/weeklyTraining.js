import { sumBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';
import { convertFromKm } from '../units/units.js';
import { MAX_POINT_COUNT } from './series.js';

const WEEK_MS = 7 * 24 * 3_600_000;
const EMPTY_TOTALS = { setCount: 0, runKm: 0, dueCount: 0, doneCount: 0 };

// Date arithmetic in milliseconds, because moment is too slow on Hermes for years of weeks.
function listConsecutiveWeeks(weekTotals, { firstWeekStart, currentWeekStart }) {
  const totalsByStartDate = new Map(weekTotals.map((totals) => [totals.startDate, totals]));
  const firstTime = Date.parse(firstWeekStart);
  const weekCount = (Date.parse(currentWeekStart) - firstTime) / WEEK_MS + 1;

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const startDate = new Date(firstTime + weekIndex * WEEK_MS).toISOString().slice(0, 10);
    return totalsByStartDate.get(startDate) ?? { ...EMPTY_TOTALS, startDate };
  });
}

function combineWeeks(weeks, distanceUnit) {
  const dueCount = sumBy(weeks, (week) => week.dueCount);
  const doneCount = sumBy(weeks, (week) => week.doneCount);
  const runKm = sumBy(weeks, (week) => week.runKm);
  return {
    date: weeks[0].startDate,
    weekCount: weeks.length,
    setCount: sumBy(weeks, (week) => week.setCount) / weeks.length,
    distance: convertFromKm(runKm / weeks.length, distanceUnit),
    dueCount,
    doneCount,
    completionPercent: dueCount === 0 ? 0 : Math.round((100 * doneCount) / dueCount),
  };
}

function listBars(weeks, distanceUnit) {
  const weeksPerBar = Math.ceil(weeks.length / MAX_POINT_COUNT);
  const barCount = Math.ceil(weeks.length / weeksPerBar);
  return Array.from({ length: barCount }, (_, index) => ({
    ...combineWeeks(weeks.slice(index * weeksPerBar, (index + 1) * weeksPerBar), distanceUnit),
    position: (index + 0.5) / barCount,
  }));
}

// Halves rather than single weeks, so that one light week does not decide the direction.
function compareHalves(weeks, distanceUnit) {
  const halfCount = Math.floor(weeks.length / 2);
  if (halfCount === 0) return null;
  const earlier = combineWeeks(weeks.slice(-2 * halfCount, -halfCount), distanceUnit);
  const later = combineWeeks(weeks.slice(-halfCount), distanceUnit);
  return {
    weekCount: halfCount,
    setCount: later.setCount - earlier.setCount,
    distance: later.distance - earlier.distance,
  };
}

// An imported history can begin long before the plan.
function summarizePlannedWeeks(weeks, distanceUnit) {
  const firstIndex = weeks.findIndex((week) => week.dueCount > 0);
  if (firstIndex === -1) return null;
  const plannedWeeks = weeks.slice(firstIndex);
  return {
    points: listBars(plannedWeeks, distanceUnit),
    overall: combineWeeks(plannedWeeks, distanceUnit),
  };
}

function hasVolume({ setCount, runKm }) {
  return setCount > 0 || runKm > 0;
}

// The weeks before an athlete began are not weeks without training.
function getFirstWeekStart(weekTotals, { startDate, firstLogDate, today }) {
  if (firstLogDate !== null && firstLogDate < startDate) return startDate;
  return weekTotals[0]?.startDate ?? getWeekStart(today);
}

/**
 * Summarises `weekTotals` (`{ startDate, setCount, runKm, dueCount, doneCount }`, oldest first, from
 * `startDate` to `today`). `firstLogDate` is that of all history, or null. A point averages
 * `weekCount` weeks, and its `distance` is in `distanceUnit`.
 */
export function summarizeWeeklyTraining(weekTotals, { distanceUnit, ...dates }) {
  const weeks = listConsecutiveWeeks(weekTotals, {
    firstWeekStart: getFirstWeekStart(weekTotals, dates),
    currentWeekStart: getWeekStart(dates.today),
  });
  // The current week, and a first one that began after Monday, would pull an average down.
  const wholeWeeks = weeks.slice(0, -1).filter((week) => week.startDate >= dates.firstLogDate);
  const averagedWeeks = wholeWeeks.some(hasVolume)
    ? wholeWeeks
    : [weeks.findLast(hasVolume) ?? weeks.at(-1)];

  return {
    points: listBars(weeks, distanceUnit),
    hasVolume: weeks.some(hasVolume),
    overall: combineWeeks(weeks, distanceUnit),
    planned: summarizePlannedWeeks(weeks, distanceUnit),
    average: combineWeeks(averagedWeeks, distanceUnit),
    change: compareHalves(wholeWeeks, distanceUnit),
  };
}

/** Returns the `{ fromDate, toDate }` of the weeks that a point or an `average` covers. */
export function getAveragedRange({ date, weekCount }) {
  return { fromDate: date, toDate: addDays(date, weekCount * DAYS_PER_WEEK - 1) };
}
