import { getWeekEnd } from '../dates/dates.js';
import { refreshTargets } from '../energy/refreshTargets.js';
import { createMenuWeek } from '../menus/menuWeek.js';
import { refreshDay } from '../menus/menus.js';
import { readDayTargetInputs, resolveDayTargets } from '../nutrition/dayTargets.js';
import { findTargets } from '../nutrition/targets.js';
import { readWeekPlan } from '../planning/planRecords.js';
import { projectRecords } from '../planning/projection.js';
import { listWeeks } from '../planning/weekLifecycle.js';
import { PROFILE_ID } from '../profile/profileOptions.js';

// These functions show an athlete without a plan what generating one on `today` would give.

function projectPlanAndTargets(records, today) {
  return refreshTargets(projectRecords(records, { today }), today);
}

/**
 * Returns the `startDate` and `sessions` of the first whole week, the daily `kcal`, and the
 * `earlySessionCount` of the days before it when the plan starts midweek.
 */
export function previewFirstWeek(records, { today }) {
  const plannedRecords = projectPlanAndTargets(records, today);
  const plans = listWeeks(plannedRecords).map(({ id }) => readWeekPlan(plannedRecords, id));
  const wholePlan = plans.find(({ week }) => week.firstDate === week.startDate);
  return {
    startDate: wholePlan.week.startDate,
    sessions: wholePlan.sessions,
    kcal: findTargets(plannedRecords, wholePlan.week.startDate).kcal,
    earlySessionCount: wholePlan === plans[0] ? 0 : plans[0].sessions.length,
  };
}

/** Returns the four meals of `today`, and the later portions of what is cooked for them. */
export function previewFirstMenu(records, { today }) {
  const profile = records.profile[PROFILE_ID];
  const inputs = readDayTargetInputs(projectPlanAndTargets(records, today));
  const targets = resolveDayTargets({ ...inputs, date: today, today });
  const week = createMenuWeek({ profile, meals: [], date: today, today });
  refreshDay(week, { date: today, targets, endDate: getWeekEnd(today) });
  return [...week.mealsById.values()];
}
