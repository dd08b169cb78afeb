import { randomUUID } from 'node:crypto';
import { validateBatch } from '@kilomile/domain';
import { withUserTransaction } from '../database/transactions.js';
import { getRegionCode } from '../http/regions.js';
import { applyOperations, readBatchInputs } from './applyOperations.js';
import { createBatchPage } from './changePages.js';
import { isPlanDue, refreshDuePlan } from './planRefresh.js';
import { getIssuedCursor, issueChangePage, listNextSyncClients, signPage } from './syncClients.js';

/** Asks the phone for its receipts after `cursor`, before any of its operations apply. */
function createRestoreResponse(cursor) {
  return { operationResults: [], ...createBatchPage([], cursor), hasMore: true, isRestored: true };
}

/**
 * Returns the `user` from before the batch, and the `outcome` of `applyOperations`. That is null
 * if the client is ahead of a restored database.
 */
function commitBatch(pool, request, { clientId, now }) {
  const { body } = request;
  const batch = validateBatch(body.operations);

  async function applyUnlessRestored(client, user, inputs) {
    if (body.clientId && body.cursor > getIssuedCursor(user, clientId))
      return { user, outcome: null };
    const syncClients = clientId && listNextSyncClients(user, { clientId, cursor: user.revision });
    const options = { user, batch, inputs, syncClients, now, regionCode: getRegionCode(request) };
    return { user, outcome: await applyOperations(client, options) };
  }

  return withUserTransaction(pool, request.user.id, applyUnlessRestored, {
    readInputs: (client) => readBatchInputs(client, request.user.id, { batch, now }),
  });
}

/** The batch commits first, so offline work counts before a week closes, and no planner error undoes it. */
export async function syncRecords(dependencies, request) {
  const { pool, clock, config } = dependencies;
  const { body } = request;
  const now = clock.getNow();
  const secret = config.authSecret;
  const clientId = body.clientId === null ? randomUUID() : body.clientId;

  const { user, outcome } = await commitBatch(pool, request, { clientId, now });
  if (!outcome) return createRestoreResponse(getIssuedCursor(user, clientId));
  const { operationResults, hasPlanChanges, savedChanges } = outcome;

  // The plan waits for the last batch of a long queue.
  const needsRefresh = !body.hasMore && (hasPlanChanges || isPlanDue(user, now));
  // A phone that was up to date lacks only what its own batch changed, so nothing is read back.
  if (!needsRefresh && body.cursor === user.revision) {
    const page = createBatchPage(savedChanges, body.cursor);
    return { operationResults, ...signPage(page, { user, clientId, secret }) };
  }

  const canWait = hasPlanChanges || body.operations.length === 0;
  const isStillDue = needsRefresh && !(await refreshDuePlan(dependencies, request, { canWait }));
  // A cursor beyond the last revision comes from before a restore, so the download starts again.
  const cursor = body.cursor > user.revision ? 0 : body.cursor;
  const page = await withUserTransaction(pool, user.id, (client, currentUser) =>
    issueChangePage(client, { user: currentUser, clientId, cursor, secret }),
  );
  return { operationResults, ...page, isPlanDue: isStillDue };
}
