import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'set_logs',
  columns: [
    'session_id',
    'slot_id',
    'set_index',
    'exercise_id',
    'reps',
    'load_kg',
    'date',
    'logged_at',
  ],
});

export const setLogRepository = {
  ...repository,

  listBySessionIds: (client, userId, sessionIds) =>
    repository.listWhere(client, userId, 'session_id = ANY($2)', [sessionIds]),
};
