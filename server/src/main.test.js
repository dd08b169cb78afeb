import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildEnvironment } from '@kilomile/test/factories/environments.js';
import { buildPlayStoreSubscription } from '@kilomile/test/factories/subscriptions.js';
import { startProductionServer } from '@kilomile/test/server/productionServer.js';
import { startSmtpServer } from '@kilomile/test/server/smtpServer.js';
import { startStoreServer } from '@kilomile/test/server/storeServer.js';
import { createTestDatabase } from '@kilomile/test/server/testDatabase.js';

const MONTH_MS = 30 * 24 * 3_600_000;

const smtpServer = await startSmtpServer();
const storeServer = await startStoreServer();
after(smtpServer.closeServer);
after(storeServer.closeServer);

/** Starts `instanceCount` servers at once on one new, empty database. */
async function startServers(context, instanceCount = 1) {
  const { databaseUrl, dropTestDatabase } = await createTestDatabase({ isMigrated: false });
  const environment = {
    ...process.env,
    ...buildEnvironment({
      serviceUrl: storeServer.url,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpServer.url,
      LOG_LEVEL: 'info',
    }),
  };
  const serverPromises = Array.from({ length: instanceCount }, () =>
    startProductionServer(environment),
  );
  context.after(async () => {
    await Promise.allSettled(serverPromises.map(async (promise) => (await promise).stopServer()));
    await dropTestDatabase();
  });
  return Promise.all(serverPromises);
}

async function signIn(server, email = 'sam@example.com') {
  await server.sendRequest('POST', '/auth/request-code', { body: { email } });
  const [code] = smtpServer.messages.at(-1).text.match(/\d{6}/);
  const {
    body: { token, userId },
  } = await server.sendRequest('POST', '/auth/verify', { body: { email, code } });
  const sendRequest = (method, path, body) => server.sendRequest(method, path, { token, body });
  return { email, code, token, userId, sendRequest };
}

function purchasePremium({ userId, sendRequest }) {
  const expiresAt = new Date(Date.now() + MONTH_MS).toISOString();
  storeServer.subscriptionsById.set(
    'purchase-token',
    buildPlayStoreSubscription({ accountId: userId, expiresAt }),
  );
  return sendRequest('POST', '/billing/verify', {
    store: 'playStore',
    purchaseId: 'purchase-token',
  });
}

async function waitUntilLogged(server, text) {
  while (!server.getOutput().includes(text)) await sleep(10);
}

const [sharedServer] = await startServers({ after });

async function signInWithProfile(email) {
  const athlete = await signIn(sharedServer, email);
  await athlete.sendRequest('PUT', '/profile', buildProfile());
  return athlete;
}

test('refuses a plan before a purchase', async () => {
  const { sendRequest } = await signInWithProfile('free@example.com');

  assert.equal((await sendRequest('POST', '/plan/generate', {})).status, 402);
});

test('generates a plan after the store has verified a purchase', async () => {
  const athlete = await signInWithProfile('buyer@example.com');
  await purchasePremium(athlete);

  const { body } = await athlete.sendRequest('POST', '/plan/generate', {});

  assert.equal(body.week.index, 1);
});

test('mails a support message to the support address', async () => {
  await sharedServer.sendRequest('POST', '/support', {
    body: { email: 'sam@example.com', message: 'Hello' },
  });

  assert.deepEqual(smtpServer.messages.at(-1).recipients, ['support@kilomile.example']);
});

test('refuses the token of a deleted account', async () => {
  const { sendRequest } = await signInWithProfile('deleted@example.com');

  await sendRequest('DELETE', '/account');

  assert.equal((await sendRequest('GET', '/profile')).status, 401);
});

test('logs the id of a request', async (context) => {
  const [server] = await startServers(context);

  const { requestId } = await server.sendRequest('GET', '/profile');
  await server.stopServer();

  assert.match(server.getOutput(), new RegExp(requestId));
});

test('logs no address, code, token or health data', async (context) => {
  const [server] = await startServers(context);
  const athlete = await signIn(server);
  await athlete.sendRequest(
    'PUT',
    '/profile?injury=lowerBack',
    buildProfile({ injuries: ['lowerBack'] }),
  );
  await purchasePremium(athlete);

  await server.stopServer();

  const { email, code, token } = athlete;
  const privateValues = [email, `["\\s]${code}`, token, 'purchase-token', 'lowerBack', 'weightKg'];
  assert.doesNotMatch(server.getOutput(), new RegExp(privateValues.join('|')));
});

test('migrates an empty database when two instances start together', async (context) => {
  const servers = await startServers(context, 2);

  const firstAthlete = await signIn(servers[0]);
  const secondAthlete = await signIn(servers[1]);

  assert.equal(secondAthlete.userId, firstAthlete.userId);
});

test('finishes a request in flight before it exits on SIGTERM', async (context) => {
  const [server] = await startServers(context);
  const athlete = await signIn(server);
  let exitCodePromise;
  storeServer.onRequest = () => {
    storeServer.onRequest = null;
    exitCodePromise = server.stopServer();
    return waitUntilLogged(server, 'shutting down');
  };

  const { status } = await purchasePremium(athlete);

  assert.deepEqual({ status, exitCode: await exitCodePromise }, { status: 200, exitCode: 0 });
});

test('exits and names what is missing without its configuration', async () => {
  await assert.rejects(
    startProductionServer({}),
    /exit code 1: Invalid configuration: DATABASE_URL is missing/,
  );
});
