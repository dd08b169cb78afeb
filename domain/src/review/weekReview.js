import { sortBy, sumBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekStart, listWeekDates } from '../dates/dates.js';
import { calculatePlannedChangeKg } from '../energy/weightGoal.js';
import { listLoggedDays, summarizeNutritionDay } from '../nutrition/daySummary.js';
import { readDayTargetInputs } from '../nutrition/dayTargets.js';
import { listMealsAndExtras } from '../nutrition/meals.js';
import { findDerivedTargets } from '../nutrition/targets.js';
import { scoreWeek } from '../planning/weekScore.js';
import { isWorkingSet } from '../sessions/logs.js';
import { listSessions } from '../sessions/sessionList.js';
import { countSets } from '../sessions/sessions.js';

// A plan's session belongs to its own week, also when it was done early or late.
function listReviewedSessions(records, startDate) {
  return listSessions(records).filter(
    ({ weekId, date }) => (weekId ?? getWeekStart(date)) === startDate,
  );
}

export function measureTraining(records, startDate) {
  const sessions = listReviewedSessions(records, startDate);
  const planSessions = sessions.filter(({ weekId }) => weekId !== null);
  const sessionIds = sessions.map(({ id }) => id);
  const score = scoreWeek({
    week: records.week[startDate] ?? { id: startDate },
    sessions: Object.values(records.session),
    runLogs: Object.values(records.runLog),
  });
  return {
    hasSessions: sessions.length > 0,
    sessions: {
      actual: score.all.doneCount,
      planned: score.all.dueCount,
    },
    sets: {
      actual: Object.values(records.setLog).filter(
        (setLog) => sessionIds.includes(setLog.sessionId) && isWorkingSet(setLog),
      ).length,
      planned: sumBy(planSessions, ({ exerciseSlots }) => countSets(exerciseSlots)),
    },
    distanceKm: {
      actual: sumBy(sessionIds, (id) => records.runLog[id]?.distanceKm ?? 0),
      planned: sumBy(planSessions, ({ runTarget }) => runTarget?.distanceKm ?? 0),
    },
  };
}

function measureIntake(records, { startDate, today }) {
  const targetInputs = readDayTargetInputs(records);
  const weekDays = listWeekDates(startDate).map((date) => ({
    date,
    meals: listMealsAndExtras(records.meal, date),
  }));
  const days = listLoggedDays(weekDays, today).map((day) =>
    summarizeNutritionDay({ ...day, today, ...targetInputs }),
  );
  if (days.length === 0) return { actual: null, planned: null, dayCount: 0 };

  return {
    actual: sumBy(days, ({ eaten }) => eaten.kcal) / days.length,
    planned: sumBy(days, ({ targets }) => targets.kcal) / days.length,
    dayCount: days.length,
  };
}

function measureWeight(records, startDate) {
  // A check-in after a week's end moves its weigh-in into that week, and out of the next.
  const checkInDate = records.checkIn[startDate]?.date;
  const previousCheckInDate = records.checkIn[addDays(startDate, -DAYS_PER_WEEK)]?.date;
  const weighIn = sortBy(Object.values(records.weighIn), ({ date }) => date).findLast(
    ({ date }) =>
      date === checkInDate || (getWeekStart(date) === startDate && date !== previousCheckInDate),
  );
  if (!weighIn) return { actual: null, plannedChange: null };
  const plannedChange = calculatePlannedChangeKg(findDerivedTargets(records, weighIn.date));
  return { actual: weighIn.weightKg, plannedChange };
}

/**
 * Measures the week from `startDate`. Each measure has its `actual` value, its plan, and the
 * `previous` week's value; null stands for nothing logged. `records` must hold both weeks.
 */
export function calculateWeekReview(records, { startDate, today }) {
  const previousStartDate = addDays(startDate, -DAYS_PER_WEEK);
  const training = measureTraining(records, startDate);
  const previousTraining = measureTraining(records, previousStartDate);
  const compareTraining = (field) => ({
    ...training[field],
    previous: previousTraining.hasSessions ? previousTraining[field].actual : null,
  });

  return {
    sessions: training.sessions,
    sets: compareTraining('sets'),
    distanceKm: compareTraining('distanceKm'),
    intakeKcal: {
      ...measureIntake(records, { startDate, today }),
      previous: measureIntake(records, { startDate: previousStartDate, today }).actual,
    },
    weightKg: {
      ...measureWeight(records, startDate),
      previous: measureWeight(records, previousStartDate).actual,
    },
  };
}
