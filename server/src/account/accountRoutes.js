import { Readable, pipeline } from 'node:stream';
import { createGzip } from 'node:zlib';
import { SEC_PER_HOUR } from '@kilomile/domain';
import { withUserTransaction } from '../database/transactions.js';
import { createRateLimit } from '../http/rateLimits.js';
import { exportAccount, exportTrainingLog } from './accountExports.js';
import { deleteAccount } from './deleteAccount.js';
import { renderDeletionPage } from './deletionPage.js';

const EXPORTS_BY_USER = { name: 'export', maxCount: 20, windowSec: SEC_PER_HOUR };

// Years of records are many megabytes, and must reach a phone within its 10 s timeout.
function sendExport(reply, mimeType, textParts) {
  const stream = Readable.from(textParts, { objectMode: false });
  reply.type(`${mimeType}; charset=utf-8`);
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return reply.send(stream);

  // `pipeline` passes a failure on to the gzip stream, where Fastify handles it.
  return reply.header('content-encoding', 'gzip').send(pipeline(stream, createGzip(), () => {}));
}

export function registerAccountRoutes(server, { pool, clock, config }) {
  const limitExports = createRateLimit(pool, EXPORTS_BY_USER);
  const exportOptions = { preHandler: (request) => limitExports(request.user.id) };

  server.get('/account/export', exportOptions, ({ user }, reply) =>
    sendExport(
      reply,
      'application/json',
      exportAccount(pool, { userId: user.id, now: clock.getNow() }),
    ),
  );

  server.get('/account/training-log', exportOptions, ({ user }, reply) =>
    sendExport(reply, 'text/csv', exportTrainingLog(pool, user.id)),
  );

  server.delete('/account', async (request) => {
    await withUserTransaction(pool, request.user.id, (client, user) =>
      deleteAccount(client, { user, authSecret: config.authSecret }),
    );
    return {};
  });

  server.get('/account/deletion', { config: { isPublic: true } }, (request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderDeletionPage(config.supportEmail)),
  );
}
