import cors from '@fastify/cors';
import { buildServer } from '@kilomile/server/src/buildServer.js';
import { createDemoAccount } from './demo/demoAccounts.js';
import { setPremium } from './devPremium.js';

const PUBLIC_ROUTE = { config: { isPublic: true } };

/** The production server, plus CORS for the browser preview and the dev panel's routes. */
export function buildDevServer(dependencies) {
  const { pool, clock, mailer, modelClient } = dependencies;
  const server = buildServer(dependencies);
  server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after', 'x-request-id'],
    maxAge: 600,
  });

  server.post('/dev/state', PUBLIC_ROUTE, ({ body }) => {
    clock.offsetMs = body.clockOffsetMs ?? clock.offsetMs;
    modelClient.behavior = body.modelBehavior ?? modelClient.behavior;
    return {
      clockOffsetMs: clock.offsetMs,
      modelBehavior: modelClient.behavior,
      latestCode: mailer.getLatestCode(),
    };
  });

  server.post('/dev/demo-account', PUBLIC_ROUTE, ({ body }) =>
    createDemoAccount({ ...body, pool, now: clock.getNow() }),
  );

  server.post('/dev/premium', PUBLIC_ROUTE, async ({ body }) => {
    await setPremium(dependencies, body);
    return {};
  });

  return server;
}
