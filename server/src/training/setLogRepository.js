import { createDatedRepository } from '../records/datedRepositories.js';

export const setLogRepository = createDatedRepository({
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
