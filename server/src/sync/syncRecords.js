import { randomUUID } from 'node:crypto';
import { withUserTransaction } from '../database/transactions.js';
import { getRegionCode } from '../http/regions.js';
import { applyOperations } from './applyOperations.js';
import { createBatchPage } from './changePages.js';
import { isPlanDue, markPlanDue, refreshDuePlan } from './planRefresh.js';
import { getIssuedCursor, issueChangePage, listNextSyncClients, signPage } from './syncClients.js';

/** Asks the phone for its receipts after `cursor`, before any of its operations apply. */
function createRestoreResponse(cursor) {
  return { operationResults: [], ...createBatchPage([], cursor), hasMore: true, isRestored: true };
}

/** Returns the whole `response`, or else what it needs after the plan's refresh. */
async function commitBatch(client, { user, request, clientId, now, secret }) {
  const { body } = request;
  const { operations } = body;
  if (body.clientId && body.cursor > getIssuedCursor(user, clientId))
    return { response: createRestoreResponse(getIssuedCursor(user, clientId)) };

  // A cursor beyond the last revision comes from before a restore, so the download starts again.
  const cursor = body.cursor > user.revision ? 0 : body.cursor;
  const { operationResults, hasPlanChanges, savedChanges } = await applyOperations(client, {
    user,
    operations,
    syncClients: clientId && listNextSyncClients(user, { clientId, cursor }),
    now,
    regionCode: getRegionCode(request),
  });

  if (hasPlanChanges) await markPlanDue(client, user.id);
  // The plan waits for the last batch of a long queue.
  if (!body.hasMore && (hasPlanChanges || isPlanDue(user, now)))
    return { operationResults, cursor, canWait: hasPlanChanges || operations.length === 0 };

  // A phone that was up to date lacks only what its own batch changed, so nothing is read back.
  const page =
    cursor === user.revision
      ? signPage(createBatchPage(savedChanges, cursor), { user, clientId, secret })
      : await issueChangePage(client, { user, clientId, cursor, secret });
  return { response: { operationResults, ...page } };
}

/** The batch commits first, so offline work counts before a week closes, and no planner error undoes it. */
export async function syncRecords(dependencies, request) {
  const { pool, clock, config } = dependencies;
  const { body } = request;
  const secret = config.authSecret;
  const clientId = body.clientId === null ? randomUUID() : body.clientId;

  const { response, operationResults, cursor, canWait } = await withUserTransaction(
    pool,
    request.user.id,
    (client, user) => commitBatch(client, { user, request, clientId, now: clock.getNow(), secret }),
  );
  if (response) return response;

  const isRefreshed = await refreshDuePlan(dependencies, request, { canWait });
  const page = await withUserTransaction(pool, request.user.id, (client, user) =>
    issueChangePage(client, { user, clientId, cursor, secret }),
  );
  return { operationResults, ...page, isPlanDue: !isRefreshed };
}
