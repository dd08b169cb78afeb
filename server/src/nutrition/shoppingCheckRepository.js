import { createRecordRepository } from '../records/createRecordRepository.js';

export const shoppingCheckRepository = createRecordRepository({
  table: 'shopping_checks',
  columns: ['start_date', 'food_id', 'grams'],
});
