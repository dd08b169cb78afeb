import { createRecordRepository } from '../records/createRecordRepository.js';

export const recoveryCheckRepository = createRecordRepository({
  table: 'recovery_checks',
  keyColumn: 'date',
  columns: ['feeling'],
});
