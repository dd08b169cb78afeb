import { createRecordRepository } from '../records/createRecordRepository.js';

export const customRecipeRepository = createRecordRepository({
  table: 'custom_recipes',
  columns: ['name', 'serving_count', 'ingredients'],
});
