import { ACCOUNT_ID } from '@kilomile/domain';
import { prepareStatement, queryRow } from '../database/rows.js';

// The outer query reads the clock, so that `lockedAt` follows any wait for the lock. pg parses one
// JSON column several times faster than ten typed ones.
const LOCK_USER = prepareStatement(
  `SELECT json_build_object(
     'id', id, 'email', email, 'revision', revision, 'syncClients', sync_clients,
     'planRefreshedOn', plan_refreshed_on, 'storedBytes', stored_bytes,
     'isPremium', is_premium, 'premiumExpiresAt', premium_expires_at,
     'timeZone', (SELECT time_zone FROM profiles WHERE user_id = $1),
     'lockedAt', to_char(clock_timestamp() AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
   ) AS user
   FROM (SELECT * FROM users WHERE id = $1 FOR UPDATE) AS users`,
);

const ACCOUNT_SQL = `SELECT '${ACCOUNT_ID}' AS id, email, created_at, is_premium,
    premium_expires_at, premium_store, premium_will_renew, premium_is_in_grace
  FROM users WHERE users.id = $1`;

/** Returns undefined for a deleted user. */
export async function lockUser(client, userId) {
  const { rows } = await client.query(LOCK_USER, [userId]);
  return rows[0]?.user;
}

export function findAccount(client, userId) {
  return queryRow(client, ACCOUNT_SQL, [userId]);
}

export function upsertUser(client, { email, networkHash, now }) {
  return queryRow(
    client,
    `INSERT INTO users (auth_subject, email, sign_in_network_hash, created_at)
     VALUES ('email:' || $1, $1, $2, $3)
     ON CONFLICT (auth_subject) DO UPDATE SET sign_in_network_hash = $2
     RETURNING id`,
    [email, networkHash, now],
  );
}

export async function isLastSignInNetwork(client, { email, networkHash }) {
  const { rowCount } = await client.query(
    "SELECT FROM users WHERE auth_subject = 'email:' || $1 AND sign_in_network_hash = $2",
    [email, networkHash],
  );
  return rowCount === 1;
}

/** Also clears `plan_refreshed_on`, so that the next sync generates what a lapse left out. */
export async function updatePremium(client, userId, status) {
  const { isPremium, premiumExpiresAt, premiumStore = null } = status;
  const { premiumWillRenew = false, premiumIsInGrace = false } = status;
  await client.query(
    `UPDATE users
     SET is_premium = $2, premium_expires_at = $3, premium_store = $4, premium_will_renew = $5,
       premium_is_in_grace = $6, plan_refreshed_on = NULL
     WHERE id = $1`,
    [userId, isPremium, premiumExpiresAt, premiumStore, premiumWillRenew, premiumIsInGrace],
  );
}

export async function updateNextVerificationTime(client, userId, time) {
  await client.query('UPDATE users SET next_verification_at = $2 WHERE id = $1', [userId, time]);
}

export async function updatePlanRefreshDate(client, userId, date) {
  await client.query('UPDATE users SET plan_refreshed_on = $2 WHERE id = $1', [userId, date]);
}

/** The account record is read-only: no operation can change it. */
export const accountRepository = {
  createFindQuery: () => ({ sql: ACCOUNT_SQL, parameters: [], hasResult: true }),
};
