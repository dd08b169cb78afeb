import { createRecordRepository } from '../records/createRecordRepository.js';

export const routineRepository = createRecordRepository({
  table: 'routines',
  columns: ['name', 'position', 'is_in_plan', 'exercise_slots'],
});

export const customExerciseRepository = createRecordRepository({
  table: 'custom_exercises',
  columns: ['name', 'pattern', 'load_type', 'rep_unit', 'is_unilateral', 'primary_muscles'],
});
