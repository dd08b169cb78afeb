import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'run_logs',
  columns: [
    'session_id',
    'date',
    'focus',
    'workout_type',
    'distance_km',
    'duration_sec',
    'effort',
    'note',
    'source',
    'recording',
    'is_assumed',
    'started_at',
    'logged_at',
  ],
});

export const runLogRepository = {
  ...repository,

  listFrom: (client, userId, date) => repository.listWhere(client, userId, 'date >= $2', [date]),
};
