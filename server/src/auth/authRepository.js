import { queryRow } from '../database/rows.js';

export async function saveSignInCode(client, { emailHash, codeHash, expiresAt }) {
  await client.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [emailHash, codeHash, expiresAt],
  );
}

export async function deleteExpiredSignInCodes(client, now) {
  await client.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}

export async function deleteSignInCode(client, emailHash) {
  await client.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
}

/** Counts one attempt on the address's unexpired code. Returns undefined if it has none. */
export async function countSignInAttempt(client, { emailHash, now }) {
  const row = await queryRow(
    client,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > $2
     RETURNING attempt_count`,
    [emailHash, now],
  );
  return row?.attemptCount;
}

/** Returns true for exactly one caller with the matching `codeHash`. */
export async function consumeSignInCode(client, { emailHash, codeHash }) {
  const { rowCount } = await client.query(
    'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2',
    [emailHash, codeHash],
  );
  return rowCount === 1;
}

export async function insertToken(client, { tokenHash, userId, now }) {
  await client.query(
    'INSERT INTO auth_tokens (token_hash, user_id, created_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, now],
  );
}

export async function deleteToken(client, tokenHash) {
  await client.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);
}

export function findUserByToken(client, tokenHash) {
  return queryRow(
    client,
    `SELECT id, email, is_premium, premium_expires_at, next_verification_at
     FROM users WHERE id = (SELECT user_id FROM auth_tokens WHERE token_hash = $1)`,
    [tokenHash],
  );
}
