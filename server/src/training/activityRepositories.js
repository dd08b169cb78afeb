import { createRecordRepository } from '../records/createRecordRepository.js';
import { createDatedRepository } from '../records/datedRepositories.js';

export const activityLogRepository = createDatedRepository({
  table: 'activity_logs',
  columns: [
    'session_id',
    'activity_plan_id',
    'date',
    'type',
    'duration_min',
    'effort',
    'note',
    'source',
    'started_at',
    'logged_at',
  ],
});

export const activityPlanRepository = createRecordRepository({
  table: 'activity_plans',
  columns: ['type', 'duration_min', 'effort', 'first_date', 'last_date', 'skipped_dates'],
});
