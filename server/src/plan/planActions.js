import {
  DAYS_PER_WEEK,
  addDays,
  closeWeek,
  createKey,
  listWeeks,
  overrideWeek,
  readWeekPlan,
  restartLighter,
  startPlan,
} from '@kilomile/domain';
import { loadRecords } from '../records/recordStorage.js';
import { checkInRepository } from './checkInRepository.js';
import { savePlan } from './refreshPlan.js';

// Each action takes the result of `loadPlan` and the request body, and returns the response body.

function readCurrentWeek(records) {
  return readWeekPlan(records, listWeeks(records).findLast((week) => week.state !== 'draft')?.id);
}

export async function generatePlan(client, plan) {
  const records = startPlan(plan.records, plan);
  await savePlan(client, { ...plan, records });
  return readCurrentWeek(records);
}

export async function restartPlanLighter(client, plan) {
  const records = restartLighter(plan.records, plan);
  await savePlan(client, { ...plan, records });
  return readCurrentWeek(records);
}

export function previewWeekOverride(client, plan, { weekId, override }) {
  return readWeekPlan(overrideWeek(plan.records, { weekId, override, today: plan.today }), weekId);
}

export async function saveWeekOverride(client, plan, { weekId, override }) {
  const records = overrideWeek(plan.records, { weekId, override, today: plan.today });
  await savePlan(client, { ...plan, records });
  return readWeekPlan(records, weekId);
}

export async function submitCheckIn(client, plan, checkIn) {
  const { userId, today, now } = plan;
  const earlierCheckIns = await checkInRepository.findByIds(client, userId, [checkIn.weekId]);

  const records =
    earlierCheckIns.length > 0 ? plan.records : closeWeek(plan.records, { checkIn, today, now });
  await savePlan(client, { ...plan, records });

  const nextWeekId = addDays(checkIn.weekId, DAYS_PER_WEEK);
  const result = await loadRecords(client, userId, [
    createKey('checkIn', checkIn.weekId),
    createKey('week', nextWeekId),
  ]);
  return { checkIn: result.checkIn[checkIn.weekId], week: result.week[nextWeekId] };
}
