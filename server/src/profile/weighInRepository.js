import { createRecordRepository } from '../records/createRecordRepository.js';

export const weighInRepository = createRecordRepository({
  table: 'weigh_ins',
  keyColumn: 'date',
  columns: ['weight_kg'],
});
