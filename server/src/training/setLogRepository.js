import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'set_logs',
  columns: [
    'session_id',
    'slot_id',
    'set_index',
    'exercise_id',
    'set_type',
    'reps',
    'reps_in_reserve',
    'load_kg',
    'target',
    'is_assumed',
    'date',
    'logged_at',
  ],
});

export const setLogRepository = {
  ...repository,

  listFrom: (client, userId, date) => repository.listWhere(client, userId, 'date >= $2', [date]),
};
