import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'weeks',
  keyColumn: 'start_date',
  columns: [
    'first_date',
    'index',
    'state',
    'phase',
    'plan_inputs',
    'override',
    'override_date',
    'was_ill',
    'takes_restart',
    'training_state',
    'reductions',
    'template',
    'layout',
    'next_session_index',
    'adjustments',
  ],
});

export const weekRepository = {
  ...repository,

  listLatest: (client, userId, weekCount) =>
    repository.listWhere(client, userId, 'true ORDER BY start_date DESC LIMIT $2', [weekCount]),
};
