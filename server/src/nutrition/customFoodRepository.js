import { createRecordRepository } from '../records/createRecordRepository.js';

export const customFoodRepository = createRecordRepository({
  table: 'custom_foods',
  columns: ['name', 'serving_grams', 'kcal', 'protein_g', 'carbs_g', 'fat_g'],
});
