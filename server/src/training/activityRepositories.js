import { createRecordRepository } from '../records/createRecordRepository.js';

const logRepository = createRecordRepository({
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

export const activityLogRepository = {
  ...logRepository,

  listFrom: (client, userId, date) => logRepository.listWhere(client, userId, 'date >= $2', [date]),
};

export const activityPlanRepository = createRecordRepository({
  table: 'activity_plans',
  columns: ['type', 'duration_min', 'effort', 'first_date', 'last_date', 'skipped_dates'],
});
