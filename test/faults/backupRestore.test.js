import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { writeRoute } from '@kilomile/app/src/sync/runRouteTable.js';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { NOW, TODAY } from '../factories/athletes.js';
import { buildStrongCsv } from '../factories/historyFiles.js';
import { buildCustomFood } from '../factories/meals.js';
import { buildLogSetPayload } from '../factories/plans.js';
import { buildRecordedRunPayload } from '../factories/recordedRuns.js';
import { buildTestApi } from '../server/buildTestApi.js';
import { importFile } from '../server/importRequests.js';
import { createTestDatabase } from '../server/testDatabase.js';
import { createSimulatedPhone } from './simulatedPhone.js';

const CHECK_IN = { weekId: TODAY, effort: 6, jointPain: 0, completedSessionIds: [] };

/** Backs up an account with a plan and two phones. `restoreBackup` moves `api` to a restored copy. */
async function createBackedUpAccount(context) {
  const databases = [await createTestDatabase(), await createTestDatabase({ isMigrated: false })];
  const api = buildTestApi(databases[0]);
  const athlete = await api.createAthlete({ hasPlan: true });
  await athlete.applyOperation('saveCustomFood', buildCustomFood());
  const { email } = athlete.credentials;
  const phones = [await createSimulatedPhone(api, email), await createSimulatedPhone(api, email)];
  context.after(async () => {
    await Promise.all(phones.map((phone) => phone.closeApp({ shouldDelete: true })));
    await Promise.all(databases.map((database) => database.dropTestDatabase()));
  });
  const backup = execFileSync('pg_dump', ['--format=custom', databases[0].databaseUrl]);

  function restoreBackup() {
    const options = ['--no-owner', '--single-transaction', `--dbname=${databases[1].databaseUrl}`];
    execFileSync('pg_restore', options, { input: backup });
    Object.assign(api, buildTestApi(databases[1], { config: { logLevel: 'silent' } }));
  }
  const openAccount = () => api.createAthlete({ email, profile: null });
  return { api, phones, restoreBackup, openAccount };
}

async function syncOperation(phone, op, payload) {
  await phone.dispatchOperation(op, payload);
  await phone.syncNow();
}

function syncWeighIn(phone, weightKg) {
  return syncOperation(phone, 'saveWeighIn', { date: '2027-01-02', weightKg });
}

async function readWeighIn(openAccount) {
  return (await openAccount()).records.weighIn['2027-01-02']?.weightKg;
}

test('gets back the logs, check-in, weeks, chat and deletions that the backup lacks', async (context) => {
  const {
    phones: [phone],
    restoreBackup,
    openAccount,
  } = await createBackedUpAccount(context);
  const lift = Object.values(phone.getRecords().session).find(({ kind }) => kind === 'lift');
  await phone.dispatchOperation('logSet', buildLogSetPayload(lift, { date: TODAY }));
  await phone.dispatchOperation('deleteCustomFood', { id: buildCustomFood().id });
  await phone.callRoute('/checkin', CHECK_IN, 'online');
  await phone.callRoute('/assistant/coach', { requestId: 'a', text: 'How do I squat?' }, 'online');
  const { records: expectedRecords } = await openAccount();
  restoreBackup();

  await phone.syncNow();

  assert.deepEqual(
    [(await openAccount()).records, phone.getRecords()],
    [expectedRecords, expectedRecords],
  );
});

test("exchanges all changes although the restored account has passed the phone's cursor", async (context) => {
  const {
    phones: [phone],
    restoreBackup,
    openAccount,
  } = await createBackedUpAccount(context);
  await syncWeighIn(phone, 79);
  restoreBackup();
  await (
    await openAccount()
  ).applyOperations(
    [...'abcdefgh'].map((noticeId) => createOperation('dismissNotice', { noticeId })),
  );

  await phone.syncNow();

  assert.deepEqual(
    [await readWeighIn(openAccount), Object.keys(phone.getRecords().notice).length],
    [79, 8],
  );
});

for (const [order, phoneIndexes] of [
  ['first', [1, 0]],
  ['last', [0, 1]],
]) {
  test(`keeps a deletion when the phone that knows of it syncs ${order}`, async (context) => {
    const { phones, restoreBackup, openAccount } = await createBackedUpAccount(context);
    await syncWeighIn(phones[0], 79);
    await syncOperation(phones[1], 'deleteWeighIn', { date: '2027-01-02' });
    restoreBackup();

    await phones[phoneIndexes[0]].syncNow();
    await phones[phoneIndexes[1]].syncNow();

    assert.equal(await readWeighIn(openAccount), undefined);
  });
}

test('keeps a correction that was made after the restore', async (context) => {
  const { phones, restoreBackup } = await createBackedUpAccount(context);
  await syncWeighIn(phones[0], 97);
  restoreBackup();
  await syncWeighIn(phones[1], 79);

  await phones[0].syncNow();

  assert.equal(phones[0].getRecords().weighIn['2027-01-02'].weightKg, 79);
});

test('prefers an eaten meal to a menu that was planned after the restore', async (context) => {
  const { phones, restoreBackup, openAccount } = await createBackedUpAccount(context);
  const meal = Object.values(phones[0].getRecords().meal).find(({ date }) => date === TODAY);
  await syncOperation(phones[0], 'checkMeal', { meal, checkedAt: NOW });
  restoreBackup();
  await phones[1].callRoute('/menu/day', { date: TODAY }, 'online');

  await phones[0].syncNow();

  assert.equal((await openAccount()).records.meal[meal.id].checked, true);
});

test('restores the other types when one no longer fits its table', async (context) => {
  const {
    api,
    phones: [phone],
    restoreBackup,
    openAccount,
  } = await createBackedUpAccount(context);
  await phone.dispatchOperation('dismissNotice', { noticeId: 'tip' });
  await syncWeighIn(phone, 79);
  restoreBackup();
  await api.pool.query('ALTER TABLE dismissed_notices ALTER date SET NOT NULL');

  await phone.syncNow();

  assert.equal(await readWeighIn(openAccount), 79);
});

test('undoes an import that the backup lacks', async (context) => {
  const { api, phones, restoreBackup, openAccount } = await createBackedUpAccount(context);
  const { server } = api;
  context.after(() => server.close());
  const { id } = await importFile(api, await openAccount(), buildStrongCsv());
  await phones[0].syncNow();
  restoreBackup();
  await phones[0].syncNow();

  await (await openAccount()).sendRequest('DELETE', `/import/${id}`);

  assert.deepEqual(Object.keys((await openAccount()).records.setLog), []);
});

test('gets back the route of a run that the backup lacks', async (context) => {
  const { phones, restoreBackup, openAccount } = await createBackedUpAccount(context);
  const payload = buildRecordedRunPayload();
  const runRoute = { id: payload.recording.routeId, runLogId: payload.id, route: payload.route };
  const { userId } = (await openAccount()).credentials;
  await syncOperation(phones[0], 'saveRunLog', payload);
  const connection = await phones[0].services.database.openDatabase(`${userId}.db`);
  await writeRoute(connection, runRoute);
  await connection.closeAsync();
  restoreBackup();

  await phones[0].syncNow();

  const response = await (await openAccount()).sendRequest('GET', `/run-routes/${runRoute.id}`);
  assert.deepEqual(response.json(), runRoute);
});
