import { createRecordRepository } from '../records/createRecordRepository.js';

export const noticeRepository = createRecordRepository({
  table: 'dismissed_notices',
  columns: ['date'],
});
