import { createEffectiveDatedRepository } from '../records/datedRepositories.js';

export const targetsRepository = createEffectiveDatedRepository({
  table: 'targets',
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
