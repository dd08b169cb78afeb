import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateStreak, formatWeekday, listActiveDates, listDates } from '@kilomile/domain';
import { createTestApi } from '@kilomile/test/server/testApi.js';
import { createDemoAccount } from './demoAccounts.js';

async function calculateDemoStreak({ today, ...options }) {
  const now = new Date(`${today}T09:00:00Z`);
  const api = await createTestApi({ now });
  const { email } = await createDemoAccount({ pool: api.pool, now, timeZone: 'UTC', ...options });
  const { records } = await api.createAthlete({ email, profile: null });

  const activeDates = listActiveDates(records, { fromDate: '2026-12-01', toDate: today });
  const { current, freezesUsedThisMonth } = calculateStreak({ activeDates, today });
  return { current, freezesUsedThisMonth };
}

for (const today of listDates('2027-01-11', 7)) {
  test(`gives the streak account 5 days and no used freeze on a ${formatWeekday(today)}`, async () => {
    const streak = await calculateDemoStreak({ name: 'streak', today });

    assert.deepEqual(streak, { current: 5, freezesUsedThisMonth: 0 });
  });
}

test('counts every day of the premium account’s history', async () => {
  const streak = await calculateDemoStreak({ name: 'premium', weekCount: 1, today: '2027-01-12' });

  assert.deepEqual(streak, { current: 8, freezesUsedThisMonth: 0 });
});
