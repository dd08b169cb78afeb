export const FREEZES_PER_MONTH = 2;

const DAY_MS = 24 * 3_600_000;
const INITIAL_TOTALS = {
  current: 0,
  previous: 0,
  longest: 0,
  lastActiveDate: null,
  month: null,
  freezesUsedThisMonth: 0,
  gap: null,
};

/** Returns the YYYY-MM part of `date`. */
export function getMonth(date) {
  return date.slice(0, 7);
}

// On Hermes, `addDays` (moment) takes about a quarter of a second over five years of days.
function getNextDate(date) {
  return new Date(Date.parse(date) + DAY_MS).toISOString().slice(0, 10);
}

function refillFreezes(totals, date) {
  const month = getMonth(date);
  return month === totals.month ? totals : { ...totals, month, freezesUsedThisMonth: 0 };
}

export function countFreezesLeft({ freezesUsedThisMonth }) {
  return FREEZES_PER_MONTH - freezesUsedThisMonth;
}

function getDayStatus(totals, { isActive, isToday }) {
  if (isActive) return 'active';
  if (isToday || totals.current === 0) return 'inactive';
  return countFreezesLeft(totals) > 0 ? 'frozen' : 'lost';
}

function applyDay(totals, { date, status }) {
  if (status === 'inactive') return totals;
  if (status === 'active') {
    const current = totals.current + 1;
    const longest = Math.max(totals.longest, current);
    return { ...totals, current, longest, lastActiveDate: date, gap: null };
  }

  const nextTotals =
    status === 'frozen'
      ? { ...totals, freezesUsedThisMonth: totals.freezesUsedThisMonth + 1 }
      : { ...totals, current: 0, previous: totals.current };
  return { ...nextTotals, gap: { date, status, freezesUsed: nextTotals.freezesUsedThisMonth } };
}

/**
 * Replays each day up to `today`, from the first of `activeDates` or from a `checkpoint`. Returns
 * the fields of INITIAL_TOTALS and `statusesByDate`. `gap` is the latest day that cost a freeze or
 * the streak, until an active day follows it. Dates after `today` do not count yet.
 */
export function calculateStreak({ activeDates, today, checkpoint }) {
  const activeDateSet = new Set(activeDates);
  const startDate = checkpoint?.date ?? [...activeDateSet, today].sort()[0];
  const statusesByDate = {};
  let totals = checkpoint?.totals ?? INITIAL_TOTALS;

  for (let date = startDate; date <= today; date = getNextDate(date)) {
    totals = refillFreezes(totals, date);
    const status = getDayStatus(totals, {
      isActive: activeDateSet.has(date),
      isToday: date === today,
    });
    totals = applyDay(totals, { date, status });
    statusesByDate[date] = status;
  }
  return { ...totals, statusesByDate };
}

/** Summarises all days before `date`, so that `calculateStreak` can start there. */
export function createStreakCheckpoint({ activeDates, date }) {
  const { statusesByDate, ...totals } = calculateStreak({
    activeDates: activeDates.filter((activeDate) => activeDate < date),
    today: date,
  });
  return { date, totals };
}
