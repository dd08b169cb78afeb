import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildDayMeals } from '@kilomile/test/factories/activity.js';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const { timeZone: systemTimeZone } = Intl.DateTimeFormat().resolvedOptions();
process.env.TZ = 'Europe/Berlin';
after(() => (process.env.TZ = systemTimeZone));

const LOS_ANGELES = 'America/Los_Angeles';
const CHECK_IN = { weekId: '2027-01-04', effort: 6, jointPain: 0, completedSessionIds: [] };

/** The plan starts on Monday 4 January. Then the clock moves to 10:00 on `date` in Tokyo. */
async function createAthleteInTokyo(date) {
  const api = await createTestApi();
  const profile = buildProfile({ timeZone: 'Asia/Tokyo' });
  const athlete = await api.createAthlete({ profile, hasPlan: true });
  api.clock.setNow(`${date}T10:00+09:00`);
  await athlete.syncOperations();
  return { api, athlete };
}

function setPacificTimeZone(athlete, date) {
  return athlete.applyOperation('updateProfile', { date, changes: { timeZone: LOS_ANGELES } });
}

test('keeps a meal on 8 January with the server in Berlin and the phone in Los Angeles', async () => {
  const checkedAt = '2027-01-09T05:00:00.000Z';
  const api = await createTestApi({ now: checkedAt });
  const athlete = await api.createAthlete({ profile: buildProfile({ timeZone: LOS_ANGELES }) });
  const [meal] = buildDayMeals({ date: '2027-01-08', checkedCount: 0 });

  await athlete.applyOperation('checkMeal', { meal, checkedAt });

  assert.equal(athlete.records.meal[meal.id].date, '2027-01-08');
});

test('does not close a checked-in week again after flying west into its Sunday', async () => {
  const { athlete } = await createAthleteInTokyo('2027-01-11');
  await athlete.callRoute('/checkin', CHECK_IN);
  const expectedWeeks = Object.values(athlete.records.week);

  await setPacificTimeZone(athlete, '2027-01-10');
  await athlete.callRoute('/checkin', { ...CHECK_IN, effort: 9 });

  assert.deepEqual(Object.values(athlete.records.week), expectedWeeks);
});

test('does not close an expired week again when its deadline passes a second time', async () => {
  const { api, athlete } = await createAthleteInTokyo('2027-01-14');
  const expectedWeeks = Object.values(athlete.records.week);

  await setPacificTimeZone(athlete, '2027-01-13');
  api.clock.setNow('2027-01-14T10:00-08:00');
  await athlete.syncOperations();

  assert.deepEqual(Object.values(athlete.records.week), expectedWeeks);
});
