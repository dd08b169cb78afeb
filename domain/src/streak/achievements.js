import { sumBy } from '../collections/collections.js';
import { addDays } from '../dates/dates.js';
import { formatCount, formatNumber } from '../numbers/numberText.js';
import { sumEatenNutrients } from '../nutrition/meals.js';
import { getSessionTitle } from '../training/sessionText.js';
import { isSessionOpen, sortSessions } from '../training/sessions.js';
import { listStreakMonths } from './streakCalendar.js';

// An achievement is the content of a celebration or a share card:
// `{ kind, title, subtitle, date, stats: [{ value, label }], highlights: [text] }`.

function describeMealDay({ date, today, sessions }) {
  const nextSession = sortSessions(sessions).find(
    (session) => session.date === addDays(today, 1) && isSessionOpen(session),
  );
  if (date !== today || !nextSession) return 'Every meal of the day, checked off.';
  const name = nextSession.kind === 'lift' ? 'workout' : getSessionTitle(nextSession).toLowerCase();
  return `Fuelled for tomorrow’s ${name}.`;
}

/** `meals` are those of `date`. */
export function buildMealsAchievement({ date, today, meals, sessions }) {
  const { kcal, proteinG } = sumEatenNutrients(meals);
  const mealCount = meals.filter((meal) => meal.checked).length;
  return {
    kind: 'meals',
    title: 'Menu complete',
    subtitle: describeMealDay({ date, today, sessions }),
    date,
    stats: [
      { value: formatCount(mealCount, 'meal'), label: 'logged' },
      { value: formatNumber(kcal), label: 'kcal' },
      { value: `${formatNumber(proteinG)} g`, label: 'protein' },
    ],
    highlights: [],
  };
}

/** `streak` must be calculated over all history, without a checkpoint. */
export function buildStreakAchievement(streak, today) {
  const activeDayCount = sumBy(listStreakMonths(streak), (month) => month.activeDayCount);
  return {
    kind: 'streak',
    title: 'On a roll',
    subtitle: 'Showing up, one day at a time.',
    date: today,
    stats: [
      { value: formatNumber(streak.current), label: 'day streak' },
      { value: formatCount(streak.longest, 'day'), label: 'longest streak' },
      { value: formatCount(activeDayCount, 'day'), label: 'active in total' },
    ],
    highlights: streak.current === streak.longest ? ['A personal best'] : [],
  };
}
