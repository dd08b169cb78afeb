import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as waitMs } from 'node:timers/promises';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildLogSetPayload } from '@kilomile/test/factories/plans.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const NEXT_MONDAY_MORNING = '2027-01-11T09:00:00.000Z';

/** Runs `sql` at the end of every refresh, until the returned function is called. */
async function addRefreshTrigger({ pool }, sql) {
  await pool.query(`
    CREATE FUNCTION on_refresh() RETURNS trigger AS $$ BEGIN ${sql}; RETURN NEW; END $$ LANGUAGE plpgsql;
    CREATE TRIGGER on_refresh BEFORE UPDATE OF plan_refreshed_on ON users FOR EACH ROW
      WHEN (NEW.plan_refreshed_on IS NOT NULL) EXECUTE FUNCTION on_refresh()`);
  return () => pool.query('DROP FUNCTION on_refresh CASCADE');
}

async function postSync(athlete, operations) {
  const body = { cursor: athlete.getCursor(), operations };
  return (await athlete.sendRequest('POST', '/sync', body)).json();
}

async function syncWithFailingPlanner(api, athlete, operation) {
  const removeTrigger = await addRefreshTrigger(api, "RAISE 'planner error'");
  return postSync(athlete, [operation]).finally(removeTrigger);
}

async function waitForSleepingQuery({ pool }) {
  const sql =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'";
  while ((await pool.query(sql)).rowCount === 0) await waitMs(10);
}

function createSetOperation({ records }) {
  const lift = Object.values(records.session).find(({ kind }) => kind === 'lift');
  return createOperation('logSet', buildLogSetPayload(lift));
}

async function createPlannedAthlete() {
  const api = await createTestApi({ config: { logLevel: 'silent' } });
  return { api, athlete: await api.createAthlete({ hasPlan: true }) };
}

test('stores a set although the planner fails', async () => {
  const { api, athlete } = await createPlannedAthlete();
  api.clock.setNow(NEXT_MONDAY_MORNING);

  const { changedRecords } = await syncWithFailingPlanner(
    api,
    athlete,
    createSetOperation(athlete),
  );

  assert.equal(changedRecords.filter(({ type }) => type === 'setLog').length, 1);
});

test('replans on the next sync after the planner failed', async () => {
  const { api, athlete } = await createPlannedAthlete();
  const changes = { availableDays: [2] };
  await syncWithFailingPlanner(
    api,
    athlete,
    createOperation('updateProfile', { date: TODAY, changes }),
  );

  await athlete.syncOperations();

  const dates = Object.values(athlete.records.session).map(({ date }) => date);
  assert.deepEqual(new Set(dates), new Set(['2027-01-06', '2027-01-13']));
});

test('plans no new week while the phone has more batches to send', async () => {
  const { api, athlete } = await createPlannedAthlete();
  api.clock.setNow(NEXT_MONDAY_MORNING);
  const body = { cursor: athlete.getCursor(), operations: [], hasMore: true };

  const response = await athlete.sendRequest('POST', '/sync', body);

  assert.deepEqual(response.json().changedRecords, []);
});

test("answers a set without waiting for another athlete's plan", async () => {
  const { api, athlete } = await createPlannedAthlete();
  const otherAthlete = await api.createAthlete({ hasPlan: true });
  api.clock.setNow(NEXT_MONDAY_MORNING);
  const removeTrigger = await addRefreshTrigger(api, 'PERFORM pg_sleep(1)');
  const otherSync = otherAthlete.syncOperations();
  await waitForSleepingQuery(api);

  const { operationResults, isPlanDue } = await postSync(athlete, [createSetOperation(athlete)]);

  await otherSync.finally(removeTrigger);
  assert.deepEqual([operationResults[0].status, isPlanDue], ['applied', true]);
});

test('learns from an unfinished workout that arrives two weeks late', async () => {
  const { api, athlete } = await createPlannedAthlete();
  const operation = createSetOperation(athlete);
  api.clock.setNow(NEXT_MONDAY_MORNING);
  await athlete.syncOperations();
  api.clock.setNow('2027-01-18T09:00:00.000Z');
  await athlete.syncOperations();

  await athlete.applyOperations([operation]);

  const { strength } = athlete.records.week['2027-01-18'].trainingState;
  assert.deepEqual(Object.keys(strength), [operation.payload.setLog.exerciseId]);
});
