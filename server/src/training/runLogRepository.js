import { createDatedRepository } from '../records/datedRepositories.js';

export const runLogRepository = createDatedRepository({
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
