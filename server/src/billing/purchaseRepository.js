import { queryRow, queryRows } from '../database/rows.js';

export function listPurchases(client, userId) {
  return queryRows(
    client,
    `SELECT store, id, is_active, is_in_grace, will_renew, expires_at, verified_at
     FROM store_purchases WHERE user_id = $1`,
    [userId],
  );
}

/**
 * Returns the id of the user that the store names, or else of the user that `purchase` is bound
 * to. Returns null if neither exists, as after an account's deletion.
 */
export async function findOwnerId(client, { store, id, accountId }) {
  const { ownerId } = await queryRow(
    client,
    `SELECT coalesce(
       (SELECT id FROM users WHERE id = $3),
       (SELECT user_id FROM store_purchases WHERE store = $1 AND id = $2)
     ) AS owner_id`,
    [store, id, accountId],
  );
  return ownerId;
}

/** Returns false if `purchase` is bound to another user and the store does not name `userId`. */
export async function upsertPurchase(client, userId, purchase) {
  const { store, id, accountId, isActive, isInGrace, willRenew, expiresAt, verifiedAt } = purchase;
  const { rowCount } = await client.query(
    `INSERT INTO store_purchases
       (store, id, user_id, is_active, is_in_grace, will_renew, expires_at, verified_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (store, id) DO UPDATE
     SET user_id = $3, is_active = $4, is_in_grace = $5, will_renew = $6, expires_at = $7,
       verified_at = $8
     WHERE $3 IN (store_purchases.user_id, $9)`,
    [store, id, userId, isActive, isInGrace, willRenew, expiresAt, verifiedAt, accountId],
  );
  return rowCount === 1;
}

export async function deletePurchase(client, { store, id }) {
  await client.query('DELETE FROM store_purchases WHERE store = $1 AND id = $2', [store, id]);
}

export async function isVerificationDue(client, userId, now) {
  const { rowCount } = await client.query(
    'SELECT FROM users WHERE id = $1 AND next_verification_at <= $2',
    [userId, now],
  );
  return rowCount === 1;
}
