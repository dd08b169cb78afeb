import { queryRow } from '../database/rows.js';

/** Returns the new attempt's number, or undefined if the request is done or still running. */
export async function claimModelRequest(client, { userId, requestId, now, expiresAt }) {
  const row = await queryRow(
    client,
    `INSERT INTO model_requests AS request (user_id, id, status, attempt, expires_at)
     VALUES ($1, $2, 'pending', 1, $4)
     ON CONFLICT (user_id, id) DO UPDATE
     SET status = 'pending', attempt = request.attempt + 1, expires_at = $4, outcome = NULL
     WHERE request.status = 'failed' OR (request.status = 'pending' AND request.expires_at <= $3)
     RETURNING attempt`,
    [userId, requestId, now, expiresAt],
  );
  return row?.attempt;
}

/** Returns false if a later attempt has claimed the request. */
export async function saveModelRequestOutcome(
  client,
  { userId, requestId, attempt },
  { status, outcome },
) {
  const { rowCount } = await client.query(
    `UPDATE model_requests SET status = $4, outcome = $5
     WHERE user_id = $1 AND id = $2 AND attempt = $3 AND status = 'pending'`,
    [userId, requestId, attempt, status, JSON.stringify(outcome)],
  );
  return rowCount === 1;
}

export function findModelRequest(client, { userId, requestId }) {
  return queryRow(client, 'SELECT * FROM model_requests WHERE user_id = $1 AND id = $2', [
    userId,
    requestId,
  ]);
}

export async function deleteModelRequests(client, { userId, expiredBefore }) {
  await client.query('DELETE FROM model_requests WHERE user_id = $1 AND expires_at < $2', [
    userId,
    expiredBefore,
  ]);
}
