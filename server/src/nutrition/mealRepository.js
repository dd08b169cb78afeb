import { createDatedRepository } from '../records/datedRepositories.js';

export const mealRepository = createDatedRepository({
  table: 'meals',
  columns: [
    'date',
    'slot',
    'recipe_id',
    'items',
    'day_targets',
    'menu_rule',
    'batch',
    'checked',
    'checked_at',
    'is_edited',
    'is_skipped',
  ],
});
