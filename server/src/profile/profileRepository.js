import { PROFILE_ID } from '@kilomile/domain';
import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'profiles',
  keyColumn: 'user_id',
  idSql: `'${PROFILE_ID}'`,
  columns: [
    'display_name',
    'sex',
    'birth_year',
    'height_cm',
    'weight_kg',
    'goal',
    'activity',
    'lift_level',
    'run_level',
    'training_priority',
    'five_k_seconds',
    'weekly_run_km',
    'longest_run_km',
    'available_days',
    'minutes_per_day',
    'minutes_by_day',
    'double_session_days',
    'lifts_per_week',
    'runs_per_week',
    'known_lifts',
    'equipment',
    'max_dumbbell_kg',
    'bar_weight_kg',
    'plate_weights_kg',
    'injuries',
    'diet_preset',
    'own_exclusions',
    'diet_exclusions',
    'disliked_food_ids',
    'menu_style',
    'favorite_recipe_ids',
    'pinned_breakfast_id',
    'weight_unit',
    'distance_unit',
    'height_unit',
    'time_zone',
    'race_goal',
    'has_level_days',
    'weight_goal',
    'custom_targets',
    'measured_expenditure',
  ],
});

export const profileRepository = {
  ...repository,

  createFindQuery: () => ({ sql: repository.selectSql, parameters: [], hasResult: true }),
};

export async function findProfile(client, userId) {
  const [profile] = await repository.listAll(client, userId);
  return profile;
}
