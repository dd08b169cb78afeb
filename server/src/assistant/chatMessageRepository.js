import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'chat_messages',
  columns: [
    'assistant',
    'role',
    'text',
    'attachment',
    'proposal',
    'decision',
    'suggestions',
    'date',
    'created_at',
  ],
  // Only the decision of a stored message can change, and never back to undecided.
  updateSql: 'decision = coalesce(EXCLUDED.decision, chat_messages.decision)',
});

export const chatMessageRepository = {
  ...repository,

  listLatest: (client, userId, { assistant, messageCount }) =>
    repository.listWhere(
      client,
      userId,
      'assistant = $2 ORDER BY created_at DESC, id DESC LIMIT $3',
      [assistant, messageCount],
    ),
};
