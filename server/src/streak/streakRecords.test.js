import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

async function createAthlete() {
  return (await createTestApi()).createAthlete();
}

for (const [title, date, expectedDate] of [
  ['a dated', TODAY, TODAY],
  ['an undated', undefined, null],
]) {
  test(`sends ${title} dismissal to the account’s second phone`, async () => {
    const api = await createTestApi();
    const athlete = await api.createAthlete();
    await athlete.applyOperation('dismissNotice', { noticeId: 'tip', date });

    const secondPhone = await api.createAthlete({
      email: athlete.credentials.email,
      profile: null,
    });

    assert.deepEqual(secondPhone.records.notice.tip, { id: 'tip', date: expectedDate });
  });
}

test('keeps a dismissal from another account', async () => {
  await (await createAthlete()).applyOperation('dismissNotice', { noticeId: 'tip' });

  const otherAthlete = await createAthlete();

  assert.equal(otherAthlete.records.notice.tip, undefined);
});

test('accepts a second dismissal of one notice', async () => {
  const athlete = await createAthlete();
  await athlete.applyOperation('dismissNotice', { noticeId: 'tip' });

  const [result] = await athlete.syncOperations([
    createOperation('dismissNotice', { noticeId: 'tip' }),
  ]);

  assert.equal(result.status, 'applied');
});

test('keeps the last answer to a day’s recovery check', async () => {
  const athlete = await createAthlete();
  await athlete.applyOperation('logRecoveryCheck', { date: TODAY, feeling: 'fresh' });

  await athlete.applyOperation('logRecoveryCheck', { date: TODAY, feeling: 'sore' });

  assert.deepEqual(athlete.records.recoveryCheck[TODAY], {
    id: TODAY,
    date: TODAY,
    feeling: 'sore',
  });
});

for (const [op, payload] of [
  ['logRecoveryCheck', { date: TODAY, feeling: 'great' }],
  ['logRecoveryCheck', { date: '2027-02-30', feeling: 'sore' }],
  ['dismissNotice', { noticeId: '' }],
  ['dismissNotice', { noticeId: 'tip', date: '' }],
]) {
  test(`refuses ${op} with ${JSON.stringify(payload)}`, async () => {
    const athlete = await createAthlete();

    const [result] = await athlete.syncOperations([createOperation(op, payload)]);

    assert.equal(result.status, 'refused');
  });
}
