import { prepareStatement } from '../database/rows.js';
import { readChangePage } from './changePages.js';
import { createReceipt } from './receipts.js';

// An undefined `clientId` is a program that keeps no receipts.

const MAX_CLIENT_COUNT = 20;

const UPDATE_CLIENTS = prepareStatement('UPDATE users SET sync_clients = $2 WHERE id = $1');

/** Returns the highest cursor that this database has given the client. */
export function getIssuedCursor(user, clientId) {
  return user.syncClients.find(({ id }) => id === clientId)?.cursor ?? 0;
}

/** Returns the user's clients after `cursor` is given to the client, which comes first. */
export function listNextSyncClients(user, { clientId, cursor }) {
  const syncClient = { id: clientId, cursor: Math.max(cursor, getIssuedCursor(user, clientId)) };
  const otherClients = user.syncClients.filter(({ id }) => id !== clientId);
  return [syncClient, ...otherClients].slice(0, MAX_CLIENT_COUNT);
}

/** Returns `page` with `clientId` and a `receipt`, if it has records. */
export function signPage(page, { user, clientId, secret }) {
  const { changedRecords } = page;
  if (!clientId || changedRecords.length === 0) return page;
  // The database's clock also dates every change in `record_revisions`.
  const content = { userId: user.id, issuedAt: user.lockedAt, changedRecords };
  return { ...page, clientId, receipt: createReceipt(secret, content) };
}

/** Returns the signed page of the changes after `cursor`, and stores its cursor as the client's. */
export async function issueChangePage(client, { user, clientId, cursor, secret }) {
  const page = signPage(await readChangePage(client, user, cursor), { user, clientId, secret });
  if (page.receipt)
    await client.query(UPDATE_CLIENTS, [user.id, JSON.stringify(listNextSyncClients(user, page))]);
  return page;
}
