import { MAX_BATCH_SIZE, listOperationKeys, serializeKey } from '@kilomile/domain';
import { selectQueuePage } from './pendingOperationTable.js';

/**
 * Passes through the queue once. Each `readBatch` resolves to the next `operations` to send: not
 * refused ones, nor later ones on the records of a refused or blocked one.
 */
export function createQueueReader() {
  const blockedKeys = new Set();
  let afterPosition = 0;

  function blockOperation(operation) {
    for (const key of listOperationKeys(operation)) blockedKeys.add(serializeKey(key));
  }

  function isBlocked(operation) {
    return listOperationKeys(operation).some((key) => blockedKeys.has(serializeKey(key)));
  }

  async function readBatch(connection) {
    const rows = await selectQueuePage(connection, { afterPosition, limit: MAX_BATCH_SIZE });
    const operations = [];
    for (const { position, refusal, ...operation } of rows) {
      if (refusal || isBlocked(operation)) blockOperation(operation);
      else operations.push(operation);
      afterPosition = position;
    }
    const hasMore = rows.length === MAX_BATCH_SIZE;
    return hasMore && operations.length === 0 ? readBatch(connection) : { operations, hasMore };
  }

  return { readBatch, blockOperation };
}
