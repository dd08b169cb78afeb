import { getWeekEnd } from '../dates/dates.js';
import { createMenuWeek } from '../menus/menuWeek.js';
import { refreshDay } from '../menus/menus.js';
import { resolveDayTargets } from '../nutrition/dayTargets.js';
import { readWeekPlan } from '../planning/planRecords.js';
import { projectRecords } from '../planning/projection.js';
import { listWeeks } from '../planning/weekLifecycle.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { findEffectiveRecord } from '../records/records.js';

// These functions show an athlete without a plan what generating one on `today` would give.

/**
 * Returns the `startDate` and `sessions` of the first whole week, the daily `kcal`, and the
 * `earlySessionCount` of the days before it when the plan starts midweek.
 */
export function previewFirstWeek(records, { today }) {
  const plannedRecords = projectRecords(records, { today });
  const plans = listWeeks(plannedRecords).map(({ id }) => readWeekPlan(plannedRecords, id));
  const wholePlan = plans.find(({ week }) => week.firstDate === week.startDate);
  return {
    startDate: wholePlan.week.startDate,
    sessions: wholePlan.sessions,
    kcal: findEffectiveRecord(Object.values(records.targets), today).kcal,
    earlySessionCount: wholePlan === plans[0] ? 0 : plans[0].sessions.length,
  };
}

/** Returns the four meals of `today`, and the later portions of what is cooked for them. */
export function previewFirstMenu(records, { today }) {
  const profile = records.profile[PROFILE_ID];
  const targets = resolveDayTargets({
    date: today,
    today,
    targetsList: Object.values(records.targets),
    sessions: Object.values(projectRecords(records, { today }).session),
  });
  const week = createMenuWeek({ profile, meals: [], date: today, today });
  refreshDay(week, { date: today, targets, endDate: getWeekEnd(today) });
  return [...week.mealsById.values()];
}
