import { queryRows, serializeRows } from '../database/rows.js';

export const chatMessageRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT * FROM chat_messages WHERE user_id = $1 AND id = ANY($2)', [
      userId,
      ids,
    ]),

  listLatest: (client, userId, { assistant, messageCount }) =>
    queryRows(
      client,
      `SELECT * FROM chat_messages WHERE user_id = $1 AND assistant = $2
       ORDER BY created_at DESC, id DESC LIMIT $3`,
      [userId, assistant, messageCount],
    ),

  /** Only the decision of a stored message can change, and never back to undecided. */
  saveAll: (client, userId, messages) =>
    client.query(
      `INSERT INTO chat_messages
       SELECT * FROM jsonb_populate_recordset(NULL::chat_messages, $1)
       ON CONFLICT (user_id, id) DO UPDATE
       SET decision = coalesce(EXCLUDED.decision, chat_messages.decision)`,
      [serializeRows(userId, messages)],
    ),
};
