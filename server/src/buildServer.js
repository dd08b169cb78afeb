import { randomUUID } from 'node:crypto';
import { validateInput } from '@kilomile/domain';
import Fastify from 'fastify';
import { registerAccountRoutes } from './account/accountRoutes.js';
import { registerAssistantRoutes } from './assistant/assistantRoutes.js';
import { registerAuthRoutes } from './auth/authRoutes.js';
import { authenticateRequest } from './auth/tokens.js';
import { registerBillingRoutes } from './billing/billingRoutes.js';
import { reverifyDuePurchases } from './billing/purchases.js';
import { registerHealthRoutes } from './health/healthRoutes.js';
import { createAccountLimit } from './http/accountLimits.js';
import { requireCurrentApp } from './http/appVersion.js';
import { rejectUnknownRoute, sendError } from './http/errors.js';
import { registerImportRoutes } from './import/importRoutes.js';
import { registerMenuRoutes } from './nutrition/menuRoutes.js';
import { registerPlanRoutes } from './plan/planRoutes.js';
import { registerProfileRoutes } from './profile/profileRoutes.js';
import { registerRecordingRoutes } from './recording/recordingRoutes.js';
import { registerSupportRoutes } from './support/supportRoutes.js';
import { registerSyncRoutes } from './sync/syncRoutes.js';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

function compileValidator({ schema }) {
  return (value) => {
    try {
      return { value: validateInput(schema, value) };
    } catch (error) {
      return { error };
    }
  };
}

// Fastify's default also logs the query string and the client's IP address.
function serializeRequest({ method, url }) {
  return { method, path: url.split('?')[0] };
}

/** A request has `timeoutMs` to arrive, and its connection may then be silent for as long. */
function createTimeoutOptions(timeoutMs = REQUEST_TIMEOUT_MS) {
  return {
    requestTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    // Node enforces no request timeout below its headers timeout, which defaults to 60 s.
    http: { headersTimeout: timeoutMs, connectionsCheckingInterval: timeoutMs / 10 },
  };
}

/** `dependencies` is `{ pool, mailer, modelClient, storeVerifier, clock, config }`. */
export function buildServer(dependencies) {
  const { clock, config } = dependencies;
  const server = Fastify({
    logger: { level: config.logLevel, serializers: { req: serializeRequest } },
    trustProxy: config.trustProxy,
    genReqId: () => randomUUID(),
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    frameworkErrors: sendError,
    ...createTimeoutOptions(config.requestTimeoutMs),
  });
  const limitAccount = createAccountLimit(config);

  server.decorate('clock', clock);
  server.decorateRequest('user', null);
  server.setValidatorCompiler(compileValidator);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(rejectUnknownRoute);

  server.addHook('onRequest', async (request, reply) => {
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
  });
  server.addHook('preParsing', requireCurrentApp);
  // Every route needs a session token unless it sets `config.isPublic`.
  server.addHook('preParsing', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    await authenticateRequest(dependencies, request);
    await limitAccount(request, reply);
    await reverifyDuePurchases(dependencies, request);
  });

  registerAccountRoutes(server, dependencies);
  registerAssistantRoutes(server, dependencies);
  registerAuthRoutes(server, dependencies);
  registerBillingRoutes(server, dependencies);
  registerHealthRoutes(server, dependencies);
  registerImportRoutes(server, dependencies);
  registerMenuRoutes(server, dependencies);
  registerPlanRoutes(server, dependencies);
  registerProfileRoutes(server, dependencies);
  registerRecordingRoutes(server, dependencies);
  registerSupportRoutes(server, dependencies);
  registerSyncRoutes(server, dependencies);
  return server;
}
