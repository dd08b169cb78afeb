ALTER TABLE profiles
  ADD COLUMN known_lifts jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN lifts_per_week integer CHECK (lifts_per_week >= 0),
  ADD COLUMN runs_per_week integer CHECK (runs_per_week >= 0),
  ADD COLUMN double_session_days integer[] NOT NULL DEFAULT '{}'
    CHECK (double_session_days <@ '{0,1,2,3,4,5,6}'),
  ADD COLUMN max_dumbbell_kg double precision CHECK (max_dumbbell_kg > 0),
  ADD COLUMN bar_weight_kg double precision CHECK (bar_weight_kg > 0),
  ADD COLUMN plate_weights_kg double precision[];

ALTER TABLE check_ins
  ADD COLUMN takes_lighter_week boolean NOT NULL DEFAULT true,
  ADD COLUMN continues_running boolean NOT NULL DEFAULT false;

ALTER TABLE weeks
  ADD COLUMN override_date date,
  ADD COLUMN was_ill boolean NOT NULL DEFAULT false,
  ADD COLUMN takes_restart boolean NOT NULL DEFAULT false,
  ADD COLUMN reductions jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN training_state jsonb;

-- An unstarted workout of an open week keeps its exercises, set counts and reps as stored edits.
UPDATE sessions
SET edits = edits || (
  SELECT jsonb_build_object(
    'slotIds', jsonb_agg(slot -> 'id'),
    'slots', jsonb_agg(jsonb_build_object(
      'id', slot -> 'id', 'exerciseId', slot -> 'exerciseId', 'sets', slot -> 'sets',
      'repRange', jsonb_build_array(slot -> 'reps', slot -> 'reps')
    ))
  )
  FROM jsonb_array_elements(exercise_slots) AS slot
)
FROM weeks
WHERE weeks.user_id = sessions.user_id AND weeks.start_date = sessions.week_id
  AND weeks.state IN ('active', 'draft') AND sessions.state IN ('planned', 'skipped')
  AND exercise_slots != '[]';

-- A closed week gets no state unless it is the latest, so that no replay starts before this migration.
UPDATE weeks
SET training_state = jsonb_build_object(
  'runKm', coalesce(nullif(starting_run_km, 0), 8) * run_volume_factor,
  'startingRunKm', coalesce(nullif(starting_run_km, 0), 8),
  'peakRunKm', 0,
  'retainedRunKm', 0,
  'longestRuns', jsonb_build_array(
    jsonb_build_object('date', start_date, 'distanceKm', ramp_limit_km / 1.1)
  ),
  'rampLimitKm', ramp_limit_km,
  'runWalkStage', (ARRAY[0, 1, 1, 2, 2, 3, 4, 5, 6])[run_walk_stage + 1],
  'workoutLevels', '{}'::jsonb,
  'thresholdPaceSecPerKm', threshold_pace_sec_per_km,
  'liftVolumeFactor', lift_volume_factor,
  -- Loads are now rounded down, so an estimate is at least what the week's slot had rounded it up to.
  'strength', (
    SELECT coalesce(jsonb_object_agg(exercise_id, jsonb_build_object(
      'maxKg', max_kg, 'reps', CASE WHEN max_kg IS NULL THEN reps END
    )), '{}')
    FROM (
      SELECT
        exercise_id,
        max((value ->> 'loadKg')::double precision * (1 + ((value ->> 'reps')::double precision + 2) / 30)) AS max_kg,
        max((value ->> 'reps')::integer + CASE WHEN value @> '{"isOutgrown": true}' THEN 5 ELSE 0 END) AS reps
      FROM (
        SELECT key AS exercise_id, value FROM jsonb_each(exercise_progress)
        UNION ALL
        (
          SELECT DISTINCT ON (1) slot ->> 'exerciseId', slot
          FROM sessions, jsonb_array_elements(exercise_slots) AS slot
          WHERE user_id = weeks.user_id AND week_id = weeks.start_date AND slot ->> 'origin' = 'plan'
          ORDER BY 1, date DESC
        )
      ) AS sources
      GROUP BY exercise_id
    ) AS estimates
  ),
  'blockIndex', 0,
  'blockWeekIndex', least(previous_build_week_count, 4),
  'buildWeekCount', previous_build_week_count,
  'isLighter', is_lighter,
  'painAreas', pain_areas,
  'painCut', CASE WHEN has_pain_cut THEN
    jsonb_build_object('area', pain_areas -> -1 -> 'area', 'maxRunKm', NULL)
  END,
  'isRunningPaused', false,
  'lastRace', CASE WHEN phase = 'recovery' THEN plan_inputs -> 'raceGoal' END,
  'isReturning', can_restart_lighter,
  'isRestarting', false
)
WHERE state != 'closed'
  OR NOT EXISTS (SELECT FROM weeks AS later WHERE user_id = weeks.user_id AND start_date > weeks.start_date);

-- An empty layout makes the planner place an open week's sessions again.
UPDATE weeks
SET
  override_date = CASE WHEN override IS NOT NULL THEN first_date END,
  plan_inputs = (plan_inputs - 'earnedVolumes' - 'fiveKSeconds') || '{"doubleSessionDays": [],
    "liftsPerWeek": null, "runsPerWeek": null, "goal": "maintain", "knownLifts": [],
    "maxDumbbellKg": null, "barWeightKg": null, "plateWeightsKg": null, "distanceUnit": "km",
    "routines": [], "activityPlans": [], "statedZones": null}',
  template = (
    SELECT coalesce(jsonb_agg((entry - 'order') || '{"routineId": null}'), '[]')
    FROM jsonb_array_elements(template) AS entry
  ),
  layout = '[]',
  reductions = CASE WHEN is_lighter
    THEN '[{"reason": "lighterWeek", "runDistanceFactor": 0.7, "setCountFactor": 0.7, "loadFactor": 1}]'
    ELSE '[]'::jsonb
  END;

ALTER TABLE weeks
  DROP COLUMN lift_volume_factor,
  DROP COLUMN intensity_factor,
  DROP COLUMN exercise_progress,
  DROP COLUMN run_volume_factor,
  DROP COLUMN starting_run_km,
  DROP COLUMN ramp_limit_km,
  DROP COLUMN intake_date,
  DROP COLUMN run_walk_stage,
  DROP COLUMN threshold_pace_sec_per_km,
  DROP COLUMN pain_areas,
  DROP COLUMN has_pain_cut,
  DROP COLUMN is_lighter,
  DROP COLUMN previous_build_week_count,
  DROP COLUMN can_restart_lighter;
