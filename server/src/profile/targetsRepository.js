import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'targets',
  keyColumn: 'effective_date',
  columns: [
    'kcal',
    'protein_g',
    'carbs_g',
    'fat_g',
    'has_level_days',
    'source',
    'training',
    'derivation',
    'carb_shifts_by_date',
  ],
});

export const targetsRepository = {
  ...repository,

  /** Returns the targets in effect on `date`, and all later ones. */
  listEffectiveFrom: (client, userId, date) =>
    repository.listWhere(
      client,
      userId,
      `effective_date >= (
         SELECT coalesce(max(effective_date), $2) FROM targets WHERE user_id = $1 AND effective_date <= $2
       )`,
      [date],
    ),
};
