import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { SignJWT, jwtVerify } from 'jose';

const APP_ID = 'com.kilomile.app';
const ISSUER_ID = 'test-issuer';
const KEY_ID = 'TESTKEY';
const CLIENT_EMAIL = 'kilomile@test.example';
const ACCESS_TOKEN = 'play-access-token';
const PLAY_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

const appStoreKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const playStoreKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Returns the server's store variables for a store server at `url`. */
export function buildStoreEnvironment(url) {
  const pemOptions = { type: 'pkcs8', format: 'pem' };
  return {
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_PRIVATE_KEY: appStoreKeys.privateKey.export(pemOptions),
    APP_STORE_URL: `${url}/Production`,
    APP_STORE_SANDBOX_URL: `${url}/Sandbox`,
    PLAY_STORE_CLIENT_EMAIL: CLIENT_EMAIL,
    PLAY_STORE_PRIVATE_KEY: playStoreKeys.privateKey.export(pemOptions),
    PLAY_STORE_URL: url,
    PLAY_STORE_TOKEN_URL: `${url}/token`,
  };
}

function signPayload(payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(appStoreKeys.privateKey);
}

function registerAppStoreRoutes(server, store) {
  server.get('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
    const { payload, protectedHeader } = await jwtVerify(
      headers.authorization.replace('Bearer ', ''),
      appStoreKeys.publicKey,
      { issuer: ISSUER_ID, audience: 'appstoreconnect-v1', requiredClaims: ['iat', 'exp'] },
    );
    if (payload.bid !== APP_ID || protectedHeader.kid !== KEY_ID) return reply.status(401).send();

    const subscription = store.subscriptionsById.get(params.id);
    if (subscription?.transaction.environment !== params.environment)
      return reply.status(404).send({ errorCode: 4040010 });

    const lastTransaction = {
      status: subscription.status,
      signedTransactionInfo: await signPayload({
        originalTransactionId: params.id,
        ...subscription.transaction,
      }),
      signedRenewalInfo: await signPayload(subscription.renewal),
    };
    return { data: [{ lastTransactions: [lastTransaction] }] };
  });
}

function registerPlayStoreRoutes(server, store) {
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => new URLSearchParams(body),
  );

  server.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion'), playStoreKeys.publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${store.url}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    const isValid =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isValid ? { access_token: ACCESS_TOKEN, expires_in: 3600 } : reply.status(400).send();
  });

  async function requireAccessToken({ headers }, reply) {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) await reply.status(401).send();
  }
  const options = { preHandler: requireAccessToken };

  server.get(
    `${PLAY_PATH}/subscriptionsv2/tokens/:id`,
    options,
    async ({ params }, reply) => store.subscriptionsById.get(params.id) ?? reply.status(400).send(),
  );

  server.post(
    `${PLAY_PATH}/subscriptions/kilomile.premium.monthly/tokens/:action`,
    options,
    async ({ params }, reply) => {
      const subscription = store.subscriptionsById.get(
        params.action.match(/^(.+):acknowledge$/)[1],
      );
      if (subscription.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING')
        return reply.status(409).send();
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.status(204).send();
    },
  );
}

/**
 * Starts both stores' APIs, as documented, on a free loopback port. A test fills
 * `subscriptionsById`, and may set `onRequest(request, reply)` to observe, delay, fail or answer
 * each request.
 */
export async function startStoreServer() {
  const server = Fastify({ forceCloseConnections: true });
  const store = {
    subscriptionsById: new Map(),
    onRequest: null,
    closeServer: () => server.close(),
  };

  server.addHook('onRequest', async (request, reply) => {
    await store.onRequest?.(request, reply);
  });
  registerAppStoreRoutes(server, store);
  registerPlayStoreRoutes(server, store);

  store.url = await server.listen({ host: '127.0.0.1', port: 0 });
  // Several test files may share it, so it must not keep their process alive.
  server.server.unref().on('connection', (socket) => socket.unref());
  return store;
}
