import { calculateCalendarTotals } from '../calendar/calendarWeek.js';
import { sumBy } from '../collections/collections.js';
import { formatWeekday } from '../dates/dateFormats.js';
import { listWeekDates } from '../dates/dates.js';
import { formatNumber } from '../numbers/numberText.js';
import { convertFromKm } from '../units/units.js';

function sumDayKm(date, { runs, runLogs, today }) {
  const dayLogs = runLogs.filter((runLog) => runLog.date === date);
  const sessions = runs.filter((run) => run.date === date);
  return {
    date,
    loggedKm: sumBy(dayLogs, (runLog) => runLog.distanceKm),
    totalKm: calculateCalendarTotals({ sessions, setLogs: [], runLogs: dayLogs, today }).runKm,
  };
}

/**
 * Returns `{ value, caption, days }` for the week from `startDate`, or null if it has no distance.
 * As in Calendar, its total is what was logged plus what is still to come. A day's `barShare` is
 * its fraction of the longest day, and `loggedShare` the fraction of it that was logged.
 */
export function summarizeRunWeek(startDate, { distanceUnit, ...training }) {
  const days = listWeekDates(startDate).map((date) => sumDayKm(date, training));
  const maxKm = Math.max(...days.map((day) => day.totalKm));
  if (maxKm === 0) return null;

  const formatKm = (distanceKm) => formatNumber(convertFromKm(distanceKm, distanceUnit), 1);
  const value = formatKm(sumBy(days, (day) => day.loggedKm));
  const total = formatKm(sumBy(days, (day) => day.totalKm));
  return {
    value,
    caption: value === total ? distanceUnit : `of ${total} ${distanceUnit}`,
    days: days.map(({ date, loggedKm, totalKm }) => ({
      date,
      letter: formatWeekday(date)[0],
      barShare: totalKm / maxKm,
      loggedShare: totalKm && loggedKm / totalKm,
    })),
  };
}
