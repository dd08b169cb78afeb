import {
  getWeekStart,
  getWeekdayIndex,
  hasItems,
  listDayMeals,
  roundToDecimals,
} from '@kilomile/domain';
import { createOperation } from '../apiAthlete.js';
import { getSeededFraction, listSessionOperations } from './trainingHistory.js';

const MONDAY = 0;
const SUNDAY = 6;
// Efforts of 6 and 7 earn an increase and 8 holds, which keeps twelve weeks below every limit.
const WEEKLY_EFFORTS = [6, 8, 7, 8, 7, 8, 6, 8, 8, 7, 8, 6];
const WEEKS_WITH_MISSED_RUN = [4, 9];

function isMissed({ focus }, weekIndex) {
  return focus === 'easy' && WEEKS_WITH_MISSED_RUN.includes(weekIndex);
}

function listWeighInOperations(date, weekIndex) {
  if (getWeekdayIndex(date) !== MONDAY) return [];
  const weightKg = roundToDecimals(
    79.6 + 2 * 0.85 ** weekIndex + getSeededFraction(`weight ${weekIndex}`) * 0.6,
    1,
  );
  return [createOperation('updateProfile', { date, changes: { weightKg } })];
}

function listRecoveryOperations(date, sessions) {
  if (sessions.length > 0) return [];
  return [createOperation('logRecoveryCheck', { date, feeling: 'fresh' })];
}

function listMealOperations(meals, now) {
  return meals
    .filter(hasItems)
    .map((meal) => createOperation('checkMeal', { meal, checkedAt: now.toISOString() }));
}

/** Logs everything that the plan asks of `athlete` on `date`. */
export async function logDay(athlete, { date, now }) {
  const weekIndex = athlete.records.week[getWeekStart(date)]?.index;
  const sessions = Object.values(athlete.records.session).filter(
    (session) => session.date === date,
  );
  await athlete.applyOperations([
    ...listWeighInOperations(date, weekIndex),
    ...sessions
      .filter((session) => !isMissed(session, weekIndex))
      .flatMap((session) => listSessionOperations(session, { now, weekIndex })),
    ...listRecoveryOperations(date, sessions),
    ...listMealOperations(listDayMeals(athlete.records.meal, date), now),
  ]);
}

export async function checkInOnSunday(athlete, date) {
  const week = athlete.records.week[getWeekStart(date)];
  if (!week || getWeekdayIndex(date) !== SUNDAY) return;
  const effort = WEEKLY_EFFORTS[(week.index - 1) % WEEKLY_EFFORTS.length];
  await athlete.callRoute('/checkin', {
    weekId: week.id,
    effort,
    jointPain: 0,
    completedSessionIds: [],
  });
}
