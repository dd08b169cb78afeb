import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { withUserTransaction } from '../database/transactions.js';
import { deleteAccount, exportAccount, exportTrainingLog } from './accountData.js';
import { renderDeletionPage } from './deletionPage.js';

const gzipAsync = promisify(gzip);

// Years of records are many megabytes, and must reach a phone within its 10 s timeout.
async function compressPayload(request, reply, payload) {
  if (!request.headers['accept-encoding']?.includes('gzip')) return payload;
  reply.header('content-encoding', 'gzip');
  return gzipAsync(payload);
}

export function registerAccountRoutes(server, { pool, clock, config }) {
  server.get('/account/export', { onSend: compressPayload }, (request) =>
    withUserTransaction(pool, request.user.id, (client, user) =>
      exportAccount(client, { userId: user.id, now: clock.getNow() }),
    ),
  );

  server.get('/account/training-log', { onSend: compressPayload }, async (request, reply) => {
    const csv = await withUserTransaction(pool, request.user.id, (client, user) =>
      exportTrainingLog(client, user.id),
    );
    return reply.type('text/csv; charset=utf-8').send(csv);
  });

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
