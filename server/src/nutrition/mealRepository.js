import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'meals',
  columns: [
    'date',
    'slot',
    'recipe_id',
    'items',
    'day_targets',
    'menu_rule',
    'batch',
    'checked',
    'checked_at',
    'is_edited',
    'is_skipped',
  ],
});

export const mealRepository = {
  ...repository,

  listBetween: (client, userId, { startDate, endDate }) =>
    repository.listWhere(client, userId, 'date BETWEEN $2 AND $3', [startDate, endDate]),
};
