import { createRecordRepository } from '../records/createRecordRepository.js';

export const healthLinkRepository = createRecordRepository({
  table: 'health_links',
  columns: ['kind', 'date', 'log_id', 'source_records'],
});
