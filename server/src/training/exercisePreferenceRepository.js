import { createRecordRepository } from '../records/createRecordRepository.js';

export const exercisePreferenceRepository = createRecordRepository({
  table: 'exercise_preferences',
  columns: ['rest_sec', 'replacement_exercise_id', 'note'],
});
