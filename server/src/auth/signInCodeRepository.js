import { queryRows } from '../database/rows.js';

/** Replaces only the code that the same network requested. */
export async function saveSignInCode(client, { emailHash, networkHash, codeHash, expiresAt }) {
  await client.query(
    `INSERT INTO sign_in_codes (email_hash, network_hash, code_hash, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email_hash, network_hash) DO UPDATE
     SET code_hash = $3, expires_at = $4, attempt_count = 0, other_network_attempt_count = 0`,
    [emailHash, networkHash, codeHash, expiresAt],
  );
}

export async function deleteExpiredSignInCodes(client, now) {
  await client.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}

export async function deleteSignInCodes(client, emailHash) {
  await client.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
}

/**
 * Counts one attempt on each unexpired code of the address, and returns `{ codeHash, attemptCount }`
 * for each. A code has one count for the network that requested it, and one for all others.
 */
export function countSignInAttempt(client, { emailHash, networkHash, now }) {
  // The subquery locks the rows in one order, so that simultaneous attempts cannot deadlock.
  return queryRows(
    client,
    `UPDATE sign_in_codes
     SET attempt_count = attempt_count + (network_hash = $2)::integer,
       other_network_attempt_count = other_network_attempt_count + (network_hash <> $2)::integer
     WHERE email_hash = $1 AND network_hash = ANY(ARRAY(
       SELECT network_hash FROM sign_in_codes WHERE email_hash = $1 AND expires_at > $3
       ORDER BY network_hash FOR UPDATE
     ))
     RETURNING code_hash,
       CASE network_hash WHEN $2 THEN attempt_count ELSE other_network_attempt_count END
         AS attempt_count`,
    [emailHash, networkHash, now],
  );
}

/** Returns true for exactly one caller with the matching `codeHash`. */
export async function consumeSignInCode(client, { emailHash, codeHash }) {
  const { rowCount } = await client.query(
    'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2',
    [emailHash, codeHash],
  );
  return rowCount > 0;
}
