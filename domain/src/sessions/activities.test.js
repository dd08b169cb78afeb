import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { createAthlete } from '@kilomile/test/simulation/createAthlete.js';
import { listWeekProblems } from '@kilomile/test/simulation/planChecks.js';
import { createActivityLog, listActivities } from './activities.js';

const MATCH = {
  id: 'match',
  type: 'match',
  durationMin: 90,
  effort: 8,
  firstDate: '2027-01-06',
  lastDate: null,
  skippedDates: [],
};
const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-24' };
const buildLog = (overrides) =>
  createActivityLog({
    id: 'log',
    type: 'match',
    date: '2027-01-13',
    durationMin: 60,
    effort: 7,
    ...overrides,
  });

for (const [description, planChanges, activityLogs, expected] of [
  ['repeats a weekly activity', {}, [], ['06 planned', '13 planned', '20 planned']],
  ['lists a single activity once', { lastDate: '2027-01-06' }, [], ['06 planned']],
  ['leaves out a skipped date', { skippedDates: ['2027-01-13'] }, [], ['06 planned', '20 planned']],
  [
    'replaces an occurrence with a log of its type and day',
    {},
    [buildLog()],
    ['06 planned', '13 done', '20 planned'],
  ],
  [
    'replaces an occurrence that was logged for another day',
    {},
    [buildLog({ id: 'match:2027-01-13', date: '2027-01-12' })],
    ['06 planned', '12 done', '20 planned'],
  ],
]) {
  test(description, () => {
    const activities = listActivities(
      { activityPlans: [{ ...MATCH, ...planChanges }], activityLogs },
      JANUARY,
    );

    assert.deepEqual(
      activities.map(({ date, state }) => `${date.slice(-2)} ${state}`),
      expected,
    );
  });
}

test('plans no three hard days in a row around a weekly match', () => {
  const athlete = createAthlete();

  athlete.sendOperation('saveActivityPlan', MATCH);

  const match = { id: 'match', date: '2027-01-13', focus: 'tempo' };
  const context = { limits: buildProfile(), previousSessions: [match] };
  assert.deepEqual(listWeekProblems(athlete.getPlan(2).sessions, context), []);
});
