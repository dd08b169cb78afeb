import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildCheckIn } from '@kilomile/test/factories/plans.js';
import { addDays, getWeekEnd, listDates } from '../dates/dates.js';
import { readDayTargetInputs, resolveDayTargets } from '../nutrition/dayTargets.js';
import { findTargets } from '../nutrition/targets.js';
import { replayOperations } from '../operations/batches.js';
import { closeWeek, readWeekPlan, replayPlan, startPlan } from '../planning/index.js';
import { createRecordSet } from '../records/records.js';
import { sumPrescribedKm } from '../sessions/sessions.js';
import { refreshTargets } from './refreshTargets.js';

// The athlete weighs 80 kg and burns 1,780 kcal at rest. The formula gives them 2,345 kcal.
const PROFILE = buildProfile({
  goal: 'lose',
  weeklyRunKm: 20,
  longestRunKm: 10,
  trainingPriority: 'running',
  minutesByDay: { 5: 220 },
  raceGoal: { distance: 'marathon', date: '2027-06-06' },
});
const WEEK_COUNT = 22;
const PEAK_WEEK_ID = '2027-05-10';

function simulateMarathonPlan() {
  const intake = { op: 'updateProfile', payload: { date: TODAY, changes: PROFILE } };
  let records = startPlan(replayOperations([intake], createRecordSet()), { today: TODAY });
  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex += 1) {
    const monday = addDays(TODAY, weekIndex * 7);
    const today = getWeekEnd(monday);
    records = refreshTargets(replayPlan(records, { today: monday }), monday);
    const checkIn = buildCheckIn(readWeekPlan(records, monday).sessions);
    records = refreshTargets(closeWeek(records, { checkIn, today, now: new Date(today) }), today);
  }
  return records;
}

describe('over a marathon plan', () => {
  let records;
  before(() => {
    records = simulateMarathonPlan();
  });

  const getDayTargets = (date) =>
    resolveDayTargets({ ...readDayTargetInputs(records), date, today: date });

  test('the target rises with the weekly distance', () => {
    const addedKm = sumPrescribedKm(readWeekPlan(records, PEAK_WEEK_ID).sessions) - 20;
    const expectedKcal = 2345 + (0.85 * addedKm * 80) / 7;

    const { kcal } = findTargets(records, PEAK_WEEK_ID);

    assert.ok(
      addedKm > 15 && Math.abs(kcal - expectedKcal) < 60,
      `${kcal} kcal for ${addedKm} km more`,
    );
  });

  test('no run leaves less than resting energy', () => {
    const underfedRuns = Object.values(records.session).filter(
      ({ date, runTarget }) =>
        runTarget && getDayTargets(date).kcal - 80 * runTarget.distanceKm < 1780,
    );

    assert.deepEqual(underfedRuns, []);
  });

  test('the two days before the race have 8 g of carbs per kg', () => {
    assert.deepEqual(
      listDates('2027-06-04', 2).map((date) => getDayTargets(date).carbsG),
      [640, 640],
    );
  });
});
