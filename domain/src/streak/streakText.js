import { formatDate, formatWeekday } from '../dates/dateFormats.js';
import { DAYS_PER_WEEK, addMonths, countDaysBetween, getFirstOfMonth } from '../dates/dates.js';
import { formatCount, formatNumber } from '../numbers/numberText.js';
import { FREEZES_PER_MONTH, getMonth } from './streak.js';
import { listStreakWeek } from './streakCalendar.js';

export function formatStreakLength(dayCount) {
  return `${formatNumber(dayCount)}-day streak`;
}

export function formatFreezesUsed(freezeCount) {
  return `${freezeCount}/${FREEZES_PER_MONTH}`;
}

export function describeStreakStatus({ current, lastActiveDate }, today) {
  if (lastActiveDate === today) return 'Today counts. See you tomorrow.';
  const purpose = current > 0 ? 'keep your streak' : 'start a streak';
  return `Log a set, a run, another activity or all your meals to ${purpose}.`;
}

function describeFrozenGap({ current, lastActiveDate, gap }) {
  const missedDayCount = countDaysBetween(lastActiveDate, gap.date);
  const cause =
    missedDayCount === 1
      ? `You missed ${formatWeekday(gap.date)}, so a freeze`
      : `You missed ${missedDayCount} days, so freezes`;
  return `${cause} kept your streak of ${formatCount(current, 'day')} alive.`;
}

function describeLostGap({ previous, gap }, today) {
  const isRecent = countDaysBetween(gap.date, today) < DAYS_PER_WEEK;
  const day = isRecent ? formatWeekday(gap.date) : formatDate(gap.date, 'D MMMM');
  return `With no freezes left, your streak of ${formatCount(previous, 'day')} ended on ${day}.`;
}

function describeFreezeRefill({ gap }, today) {
  const refillDay = formatDate(getFirstOfMonth(addMonths(gap.date, 1)), 'D MMMM');
  if (getMonth(gap.date) === getMonth(today)) return `Freezes refill on ${refillDay}.`;
  return `Those were ${formatDate(gap.date, 'MMMM')}’s freezes. They refilled on ${refillDay}.`;
}

function listStreakStats({ current, previous }, freezesUsed) {
  return [
    { value: formatNumber(current), label: 'day streak' },
    { value: formatFreezesUsed(freezesUsed), label: 'freezes used' },
    { value: formatNumber(previous), label: 'previous streak' },
  ];
}

/** Returns the content of the frozen or the lost screen once its missed `date` counts. */
export function describeStreakRepair(streak, date) {
  return {
    status: 'repaired',
    message: `${formatWeekday(date)} is part of your streak again.`,
    days: listStreakWeek(streak, date),
    stats: listStreakStats(streak, streak.freezesUsedThisMonth),
    footnote: 'It doesn’t use a freeze.',
  };
}

/** Returns the content of the frozen or the lost screen, for a `streak` that has a `gap`. */
export function describeStreakGap(streak, today) {
  const { status, date, freezesUsed } = streak.gap;
  return {
    status,
    date,
    message: status === 'frozen' ? describeFrozenGap(streak) : describeLostGap(streak, today),
    days: listStreakWeek(streak, date),
    stats: listStreakStats(streak, freezesUsed),
    footnote: describeFreezeRefill(streak, today),
  };
}
