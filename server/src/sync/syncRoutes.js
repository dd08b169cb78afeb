import {
  MAX_BATCH_SIZE,
  createIntegerSchema,
  createObjectSchema,
  idSchema,
  runRouteSchema,
  timestampSchema,
} from '@kilomile/domain';
import { array, boolean, mixed, string } from 'yup';
import { isStorageFull } from '../account/storageQuota.js';
import { withUserTransaction } from '../database/transactions.js';
import { isReceiptValid } from './receipts.js';
import { restoreRecords, restoreRunRoutes } from './restoreRecords.js';
import { syncRecords } from './syncRecords.js';

const MAX_BODY_BYTES = 4 * 1024 * 1024;
// One receipt can hold a whole page of the largest records.
const MAX_RESTORE_BODY_BYTES = 16 * 1024 * 1024;

const syncRequestSchema = createObjectSchema({
  clientId: string().uuid().nullable(),
  cursor: createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }),
  // Payloads are validated one by one, so that an invalid one refuses only its own operation.
  operations: array(createObjectSchema({ id: idSchema, op: idSchema, payload: mixed().required() }))
    .max(MAX_BATCH_SIZE)
    .required(),
  hasMore: boolean(),
});

const receiptSchema = createObjectSchema({
  issuedAt: timestampSchema,
  signature: string()
    .matches(/^[0-9a-f]{64}$/)
    .required(),
  recordsJson: string().required(),
});

const restoreRequestSchema = createObjectSchema({
  receipts: array(receiptSchema).max(MAX_BATCH_SIZE).required(),
  runRoutes: array(
    createObjectSchema({ id: idSchema, runLogId: idSchema, route: runRouteSchema.required() }),
  ).max(MAX_BATCH_SIZE),
});

export function registerSyncRoutes(server, dependencies) {
  const { pool, config } = dependencies;

  server.post(
    '/sync',
    { schema: { body: syncRequestSchema }, bodyLimit: MAX_BODY_BYTES },
    (request) => syncRecords(dependencies, request),
  );

  server.post(
    '/sync/restore',
    { schema: { body: restoreRequestSchema }, bodyLimit: MAX_RESTORE_BODY_BYTES },
    ({ body, user: { id: userId }, log }) =>
      withUserTransaction(pool, userId, async (client, user) => {
        // A receipt is ignored and not refused, because a refusal would stop that phone's sync.
        const receipts = body.receipts.filter(
          (receipt) =>
            !isStorageFull(user) && isReceiptValid(config.authSecret, { ...receipt, userId }),
        );
        const ignoredCount = body.receipts.length - receipts.length;
        if (ignoredCount > 0) log.warn({ ignoredCount }, 'receipts ignored');

        await restoreRecords(client, { userId, receipts, log });
        if (!isStorageFull(user)) await restoreRunRoutes(client, userId, body.runRoutes ?? []);
        return { ignoredCount };
      }),
  );
}
