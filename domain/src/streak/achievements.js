import { formatSeries } from '../assistant/replyText.js';
import { sumBy } from '../collections/collections.js';
import { addDays } from '../dates/dates.js';
import { formatCount, formatNumber } from '../numbers/numberText.js';
import {
  MEAL_SLOTS,
  MEAL_SLOT_LABELS,
  listEatenMeals,
  sumEatenNutrients,
} from '../nutrition/meals.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { isSessionOpen, sortSessions } from '../sessions/sessions.js';
import { listStreakMonths } from './streakCalendar.js';

// An achievement is the content of a celebration or a share card:
// `{ kind, title, subtitle, date, stats: [{ value, label }], highlights: [text] }`.
// An optional `label` replaces that of its kind on the share card.

function describeFullDay({ date, today, sessions }) {
  const nextSession = sortSessions(sessions).find(
    (session) => session.date === addDays(today, 1) && isSessionOpen(session),
  );
  if (date !== today || !nextSession) return 'Every meal of the day, checked off.';
  const name = nextSession.kind === 'lift' ? 'workout' : getSessionTitle(nextSession).toLowerCase();
  return `Fueled for tomorrow’s ${name}.`;
}

function describePartialDay([firstMeal, ...otherMeals]) {
  const names = [MEAL_SLOT_LABELS[firstMeal.slot], ...otherMeals.map((meal) => meal.slot)];
  return `${formatSeries(names)}, logged.`;
}

/** `meals` are those of `date`. Its extras add to the nutrients, but not to the count of meals. */
export function buildMealsAchievement({ date, today, meals, sessions }) {
  const { kcal, proteinG } = sumEatenNutrients(meals);
  const eatenMeals = listEatenMeals(meals);
  const isFullDay = eatenMeals.length === MEAL_SLOTS.length;
  return {
    kind: 'meals',
    title: isFullDay ? 'Menu complete' : 'Day logged',
    subtitle: isFullDay
      ? describeFullDay({ date, today, sessions })
      : describePartialDay(eatenMeals),
    date,
    stats: [
      { value: formatCount(eatenMeals.length, 'meal'), label: 'logged' },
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
