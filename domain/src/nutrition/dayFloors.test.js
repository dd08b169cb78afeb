import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY as MONDAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { sumBy } from '../collections/collections.js';
import { addDays, listWeekDates } from '../dates/dates.js';
import { createActivityLog } from '../sessions/activities.js';
import { createRunLog } from '../sessions/logs.js';
import { createSession } from '../sessions/sessions.js';
import { resolveDayTargets } from './dayTargets.js';
import { createTargetsRecord } from './targets.js';

// The athlete weighs 80 kg, burns 1,780 kcal at rest, and has an average target of 2,759 kcal.

const SATURDAY = addDays(MONDAY, 5);

function calculateWeek({ profile, distanceKm = 25, ...logs }) {
  const targets = createTargetsRecord(buildProfile(profile), MONDAY);
  const runTarget = { distanceKm, durationMin: distanceKm * 6, steps: [] };
  const sessions = [
    createSession({ id: 'long', weekId: MONDAY, date: SATURDAY, focus: 'long', runTarget }),
  ];
  return listWeekDates(MONDAY).map((date) =>
    resolveDayTargets({ targetsList: [targets], sessions, date, today: MONDAY, ...logs }),
  );
}

function buildRide(date, durationMin) {
  return createActivityLog({ id: 'ride', date, type: 'ride', durationMin, effort: 5 });
}

const FLOOR_CASES = [
  ['a 25 km run', {}, 3783],
  ['a 25 km run with level days', { profile: { hasLevelDays: true } }, 3783],
  [
    'the logged 30 km of a 25 km run',
    { runLogs: [createRunLog({ id: 'long', sessionId: 'long', date: SATURDAY, distanceKm: 30 })] },
    4183,
  ],
  ['a 25 km run and an hour’s ride', { activityLogs: [buildRide(SATURDAY, 60)] }, 4263],
  ['at most 50 kcal per kg of a 24-hour ride', { activityLogs: [buildRide(SATURDAY, 1440)] }, 5783],
];

for (const [description, options, expectedKcal] of FLOOR_CASES) {
  test(`covers resting energy and ${description}`, () => {
    assert.equal(calculateWeek(options)[5].kcal, expectedKcal);
  });
}

test('takes what a floor adds off the other days', () => {
  const meanKcal = sumBy(calculateWeek({}), (day) => day.kcal) / 7;

  assert.ok(Math.abs(meanKcal - 2759) <= 27, `meanKcal is ${meanKcal}`);
});

test('fuels a rest day that has a long ride', () => {
  const [monday] = calculateWeek({ distanceKm: 10, activityLogs: [buildRide(MONDAY, 100)] });

  assert.match(monday.reason, /more carbs for your extra training/);
});

const CARB_LOADING_CASES = [
  ['halfMarathon', [false, false, false, false, true, true, false]],
  ['tenK', [false, false, false, false, false, false, false]],
];

for (const [distance, expectedLoading] of CARB_LOADING_CASES) {
  test(`loads 8 g of carbs per kg on ${expectedLoading.filter(Boolean).length} days before a ${distance}`, () => {
    const days = calculateWeek({
      distanceKm: 3,
      profile: { raceGoal: { distance, date: '2027-01-10' } },
    });

    assert.deepEqual(
      days.map((day) => day.carbsG === 640),
      expectedLoading,
    );
  });
}
