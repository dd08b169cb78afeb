import { syncRequestSchema } from '@kilomile/domain';
import { withUserTransaction } from '../database/transactions.js';
import { syncRecords } from './syncRecords.js';

const MAX_BODY_BYTES = 4 * 1024 * 1024;

export function registerSyncRoutes(server, { pool, clock }) {
  server.post(
    '/sync',
    { schema: { body: syncRequestSchema }, bodyLimit: MAX_BODY_BYTES },
    (request) =>
      withUserTransaction(pool, request.user.id, (client, user) =>
        syncRecords(client, { ...request.body, user, now: clock.getNow() }),
      ),
  );
}
