import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'run_zones',
  keyColumn: 'effective_date',
  columns: ['threshold_pace_sec_per_km', 'source'],
});

export const runZonesRepository = {
  ...repository,

  /** Returns the zones in effect on `date`, and all later ones. */
  listEffectiveFrom: (client, userId, date) =>
    repository.listWhere(
      client,
      userId,
      `effective_date >= (
         SELECT coalesce(max(effective_date), $2) FROM run_zones WHERE user_id = $1 AND effective_date <= $2
       )`,
      [date],
    ),
};
