import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'sessions',
  columns: [
    'week_id',
    'date',
    'planned_date',
    'kind',
    'focus',
    'workout_type',
    'name',
    'order',
    'exercise_slots',
    'run_target',
    'edits',
    'note',
    'state',
    'log_state',
    'effort',
    'started_at',
    'finished_at',
  ],
});

export const sessionRepository = {
  ...repository,

  /** Returns the sessions dated from `date`, and those of the weeks that start from it. */
  listFrom: (client, userId, date) =>
    repository.listWhere(client, userId, 'date >= $2 OR week_id >= $2', [date]),
};
