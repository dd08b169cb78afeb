import { prepareStatement } from '../database/rows.js';

export async function insertToken(client, { tokenHash, userId, now, expiresAt }) {
  await client.query(
    'INSERT INTO auth_tokens (token_hash, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [tokenHash, userId, now, expiresAt],
  );
}

/** Leaves a token alone that was revoked meanwhile. */
export async function extendToken(client, { tokenHash, now, expiresAt }) {
  await client.query(
    'UPDATE auth_tokens SET expires_at = $3 WHERE token_hash = $1 AND expires_at > $2',
    [tokenHash, now, expiresAt],
  );
}

export async function deleteToken(client, tokenHash) {
  await client.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);
}

/**
 * Returns how many tokens it expired. Their rows stay, so that a lost phone still learns of a later
 * deletion of the account.
 */
export async function expireOtherTokens(client, { tokenHash, userId, now }) {
  const { rowCount } = await client.query(
    `UPDATE auth_tokens SET expires_at = 'epoch'
     WHERE user_id = $2 AND token_hash <> $1 AND expires_at > $3`,
    [tokenHash, userId, now],
  );
  return rowCount;
}

const FIND_USER = prepareStatement(
  `SELECT json_build_object(
    'id', id, 'email', email, 'isPremium', is_premium, 'premiumExpiresAt', premium_expires_at,
    'nextVerificationAt', next_verification_at, 'tokenExpiresAt', expires_at
  ) AS user
  FROM auth_tokens JOIN users ON id = user_id
  WHERE token_hash = $1 AND expires_at > $2`,
);

export async function findUserByToken(client, { tokenHash, now }) {
  const { rows } = await client.query(FIND_USER, [tokenHash, now.toISOString()]);
  return rows[0]?.user;
}

export async function isDeletedAccountToken(client, tokenHash) {
  const { rowCount } = await client.query(
    'SELECT FROM deleted_account_tokens WHERE token_hash = $1',
    [tokenHash],
  );
  return rowCount === 1;
}
