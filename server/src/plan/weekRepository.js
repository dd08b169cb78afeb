import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'weeks',
  keyColumn: 'start_date',
  columns: [
    'first_date',
    'index',
    'state',
    'phase',
    'plan_inputs',
    'override',
    'template',
    'layout',
    'next_session_index',
    'lift_volume_factor',
    'intensity_factor',
    'exercise_progress',
    'run_volume_factor',
    'starting_run_km',
    'ramp_limit_km',
    'intake_date',
    'run_walk_stage',
    'threshold_pace_sec_per_km',
    'pain_areas',
    'has_pain_cut',
    'is_lighter',
    'previous_build_week_count',
    'can_restart_lighter',
    'adjustments',
  ],
});

export const weekRepository = {
  ...repository,

  listLatest: (client, userId, weekCount) =>
    repository.listWhere(client, userId, 'true ORDER BY start_date DESC LIMIT $2', [weekCount]),
};
