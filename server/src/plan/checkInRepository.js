import { createRecordRepository } from '../records/createRecordRepository.js';

/** A check-in has the id of its week. */
export const checkInRepository = createRecordRepository({
  table: 'check_ins',
  columns: [
    'date',
    'effort',
    'joint_pain',
    'pain_area',
    'completed_session_ids',
    'takes_lighter_week',
    'continues_running',
    'submitted_at',
  ],
});
