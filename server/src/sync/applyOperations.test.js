import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const NEXT_YEAR = '2028-01-04';

const api = await createTestApi();

async function selectIds({ credentials }, tableAndCondition) {
  const { rows } = await api.pool.query(`SELECT id FROM ${tableAndCondition} AND user_id = $1`, [
    credentials.userId,
  ]);
  return rows.map((row) => row.id);
}

test('stores no tombstone for a record that never existed', async () => {
  const athlete = await api.createAthlete();

  await athlete.applyOperation('deleteCustomFood', { id: 'missing' });
  await athlete.applyOperation('updateProfile', { date: '2027-01-03', changes: { injuries: [] } });

  assert.deepEqual(await selectIds(athlete, 'record_revisions WHERE is_deleted'), []);
});

test('forgets an operation id after 10,000 later ones', async () => {
  const athlete = await api.createAthlete();
  await api.pool.query(
    `INSERT INTO applied_operations (user_id, id, position)
     SELECT $1, 'id-' || position, position FROM generate_series(100, 10099) AS position`,
    [athlete.credentials.userId],
  );

  await athlete.applyOperation('dismissNotice', { noticeId: 'tip' });

  assert.deepEqual(
    await selectIds(athlete, "applied_operations WHERE id IN ('id-100', 'id-101')"),
    ['id-101'],
  );
});

for (const [op, payload] of [
  ['saveWeighIn', { date: NEXT_YEAR, weightKg: 79 }],
  ['deleteWeighIn', { date: '2027-01-04', today: NEXT_YEAR }],
  ['updateProfile', { date: NEXT_YEAR, changes: { fiveKSeconds: 1400 } }],
  ['logRecoveryCheck', { date: NEXT_YEAR, feeling: 'fresh' }],
]) {
  test(`refuses ${op} from a clock that is a year ahead, and names the date`, async () => {
    const athlete = await api.createAthlete();

    const [{ error }] = await athlete.syncOperations([createOperation(op, payload)]);

    assert.match(`${error.code} ${error.message}`, /^future_date .*4 January 2028/);
  });
}

test("accepts tomorrow's date, which it already is in some time zones", async () => {
  const athlete = await api.createAthlete();

  await athlete.applyOperation('saveWeighIn', { date: '2027-01-05', weightKg: 79 });

  assert.equal(athlete.records.profile.profile.weightKg, 79);
});

test('returns to the third latest weight when one batch deletes the latest two', async () => {
  const athlete = await api.createAthlete();
  await athlete.applyOperations([
    createOperation('saveWeighIn', { date: '2026-12-01', weightKg: 81 }),
    createOperation('saveWeighIn', { date: '2026-06-01', weightKg: 82 }),
    createOperation('saveWeighIn', { date: '2026-01-01', weightKg: 83 }),
  ]);

  await athlete.applyOperations([
    createOperation('deleteWeighIn', { date: '2027-01-04' }),
    createOperation('deleteWeighIn', { date: '2026-12-01' }),
  ]);

  assert.equal(athlete.records.profile.profile.weightKg, 82);
});

test('ignores a weigh-in that release 1.0.0 dated in the future', async () => {
  const athlete = await api.createAthlete();
  await api.pool.query('INSERT INTO weigh_ins (user_id, date, weight_kg) VALUES ($1, $2, 90)', [
    athlete.credentials.userId,
    NEXT_YEAR,
  ]);

  await athlete.applyOperation('saveWeighIn', { date: '2027-01-04', weightKg: 79 });

  assert.equal(athlete.records.profile.profile.weightKg, 79);
});

test('writes the date of a refusal with the month first for a US phone', async () => {
  const { credentials } = await api.createAthlete();
  const operations = [createOperation('saveWeighIn', { date: NEXT_YEAR, weightKg: 79 })];

  const response = await api.server.inject({
    method: 'POST',
    url: '/sync',
    headers: { authorization: `Bearer ${credentials.token}`, 'accept-language': 'en-US' },
    payload: { cursor: 0, operations },
  });

  assert.match(response.json().operationResults[0].error.message, /January 4, 2028/);
});

test('rolls back a batch’s deletions when its last statement fails', async (context) => {
  const { pool, createAthlete } = await createTestApi({ config: { logLevel: 'silent' } });
  const athlete = await createAthlete();
  await pool.query("ALTER TABLE dismissed_notices ADD CONSTRAINT failure CHECK (id <> 'failing')");
  context.after(() => pool.query('ALTER TABLE dismissed_notices DROP CONSTRAINT failure'));
  const operations = [
    createOperation('deleteWeighIn', { date: '2027-01-04' }),
    createOperation('dismissNotice', { noticeId: 'failing' }),
  ];

  await assert.rejects(athlete.syncOperations(operations), /server_error/);

  const { rowCount } = await pool.query('SELECT FROM weigh_ins WHERE user_id = $1', [
    athlete.credentials.userId,
  ]);
  assert.equal(rowCount, 1);
});
