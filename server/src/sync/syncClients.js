import { randomUUID } from 'node:crypto';
import { prepareStatement, queryRow } from '../database/rows.js';
import { createReceipt } from './receipts.js';

const MAX_CLIENT_COUNT = 20;

const UPDATE_CLIENTS = prepareStatement(
  'UPDATE users SET sync_clients = $2 WHERE id = $1 RETURNING clock_timestamp() AS time',
);

/** Returns the highest cursor that this database has given the client. */
export function getIssuedCursor(user, clientId) {
  return user.syncClients.find(({ id }) => id === clientId)?.cursor ?? 0;
}

/** Returns the database's time, which also dates every change in `record_revisions`. */
async function updateSyncClients(client, userId, syncClients) {
  const { time } = await queryRow(client, UPDATE_CLIENTS, [userId, JSON.stringify(syncClients)]);
  return time;
}

/**
 * Notes that `page` goes to the client, and returns it with a `clientId` and a `receipt`. A null
 * `clientId` gets a new one. An undefined one is a program that keeps no receipts.
 */
export async function issuePage(client, page, { user, clientId, secret }) {
  if (clientId === undefined || page.changedRecords.length === 0) return page;

  const id = clientId ?? randomUUID();
  const cursor = Math.max(page.cursor, getIssuedCursor(user, id));
  const otherClients = user.syncClients.filter((syncClient) => syncClient.id !== id);
  const syncClients = [{ id, cursor }, ...otherClients].slice(0, MAX_CLIENT_COUNT);
  const issuedAt = await updateSyncClients(client, user.id, syncClients);

  const receipt = createReceipt(secret, {
    userId: user.id,
    issuedAt,
    changedRecords: page.changedRecords,
  });
  return { ...page, clientId: id, receipt };
}
