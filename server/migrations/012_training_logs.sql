ALTER TABLE sessions
  ADD COLUMN workout_type text,
  ADD COLUMN name text,
  ADD COLUMN log_state text NOT NULL DEFAULT 'none'
    CHECK (log_state IN ('none', 'assumed', 'recorded')),
  ADD COLUMN edits jsonb NOT NULL DEFAULT '{"slots": [], "removedSlotIds": [], "slotIds": null,
    "isSkipped": false, "adjustment": null, "unadjusted": null}';

-- A failed set can have no rep, and a negative load is assistance.
ALTER TABLE set_logs
  DROP CONSTRAINT set_logs_reps_check,
  DROP CONSTRAINT set_logs_load_kg_check,
  ADD CHECK (reps >= 0),
  ADD COLUMN set_type text NOT NULL DEFAULT 'working'
    CHECK (set_type IN ('working', 'warmUp', 'drop', 'failed')),
  ADD COLUMN reps_in_reserve integer CHECK (reps_in_reserve >= 0),
  ADD COLUMN target jsonb,
  ADD COLUMN is_assumed boolean NOT NULL DEFAULT false;

-- As in set_logs, session_id has no foreign key.
CREATE TABLE run_logs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  session_id text,
  date date NOT NULL,
  focus text NOT NULL CHECK (focus IN ('easy', 'tempo', 'interval', 'long', 'race')),
  workout_type text NOT NULL,
  distance_km double precision NOT NULL CHECK (distance_km > 0),
  duration_sec integer NOT NULL CHECK (duration_sec > 0),
  effort integer CHECK (effort BETWEEN 1 AND 10),
  note text,
  source text NOT NULL CHECK (source IN ('manual', 'recording', 'import', 'health')),
  recording jsonb,
  is_assumed boolean NOT NULL,
  started_at timestamptz,
  logged_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON run_logs (user_id, date);

CREATE TABLE activity_logs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  session_id text,
  activity_plan_id text,
  date date NOT NULL,
  type text NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  effort integer CHECK (effort BETWEEN 1 AND 10),
  note text,
  source text NOT NULL CHECK (source IN ('manual', 'recording', 'import', 'health')),
  started_at timestamptz,
  logged_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON activity_logs (user_id, date);

CREATE TABLE activity_plans (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  type text NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  effort integer NOT NULL CHECK (effort BETWEEN 1 AND 10),
  first_date date NOT NULL,
  last_date date,
  skipped_dates text[] NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE routines (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  position double precision NOT NULL,
  is_in_plan boolean NOT NULL,
  exercise_slots jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE custom_exercises (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  pattern text NOT NULL,
  load_type text NOT NULL,
  rep_unit text NOT NULL,
  is_unilateral boolean NOT NULL,
  primary_muscles text[] NOT NULL,
  PRIMARY KEY (user_id, id)
);

UPDATE sessions
SET
  workout_type = CASE
    WHEN kind = 'lift' THEN NULL
    WHEN run_target -> 'steps' @> '[{"zone": null}]' THEN 'runWalk'
    WHEN focus = 'interval' THEN 'longRepeats'
    ELSE focus
  END,
  log_state = CASE
    WHEN run_target ->> 'actualKm' IS NOT NULL AND run_target ->> 'actualSec' IS NOT NULL THEN 'recorded'
    WHEN EXISTS (
      SELECT FROM set_logs WHERE user_id = sessions.user_id AND session_id = sessions.id
    ) THEN 'recorded'
    WHEN state = 'done' THEN 'assumed'
    ELSE 'none'
  END,
  edits = edits || jsonb_build_object('isSkipped', state = 'skipped');

UPDATE set_logs
SET target = jsonb_build_object(
  'sets', slot -> 'sets', 'reps', slot -> 'reps', 'loadKg', slot -> 'loadKg', 'repsInReserve', NULL
)
FROM sessions, jsonb_array_elements(sessions.exercise_slots) AS slot
WHERE sessions.user_id = set_logs.user_id AND sessions.id = set_logs.session_id
  AND slot ->> 'id' = set_logs.slot_id AND slot ->> 'exerciseId' = set_logs.exercise_id;

-- A session marked done without logs gets assumed ones, with the ids that the phone's migration gives.
INSERT INTO set_logs (
  user_id, id, session_id, slot_id, set_index, exercise_id, reps, load_kg, date, logged_at, target,
  is_assumed
)
SELECT
  user_id, id || ':' || (slot ->> 'id') || ':' || set_index, id, slot ->> 'id', set_index,
  slot ->> 'exerciseId', (slot ->> 'reps')::integer, (slot ->> 'loadKg')::double precision, date,
  coalesce(finished_at, (date + time '12:00') AT TIME ZONE 'UTC'),
  jsonb_build_object(
    'sets', slot -> 'sets', 'reps', slot -> 'reps', 'loadKg', slot -> 'loadKg', 'repsInReserve', NULL
  ),
  true
FROM sessions, jsonb_array_elements(exercise_slots) AS slot,
  generate_series(0, (slot ->> 'sets')::integer - 1) AS set_index
WHERE log_state = 'assumed'
ON CONFLICT DO NOTHING;

INSERT INTO run_logs (
  user_id, id, session_id, date, focus, workout_type, distance_km, duration_sec, effort, source,
  is_assumed, logged_at
)
SELECT
  user_id, id, id, date, focus, workout_type, result.distance_km,
  coalesce((run_target ->> 'actualSec')::integer, (run_target ->> 'durationMin')::integer * 60),
  effort, 'manual', log_state = 'assumed',
  coalesce(finished_at, (date + time '12:00') AT TIME ZONE 'UTC')
FROM sessions, LATERAL (
  SELECT coalesce(run_target ->> 'actualKm', run_target ->> 'distanceKm')::double precision
) AS result (distance_km)
WHERE log_state != 'none' AND result.distance_km > 0;

UPDATE sessions SET run_target = run_target - 'actualKm' - 'actualSec' WHERE kind = 'run';

-- A record reaches phones and exports through its revision.
WITH new_records AS (
  SELECT user_id, 'runLog' AS type, id FROM run_logs
  UNION ALL
  SELECT user_id, 'setLog', id FROM set_logs WHERE is_assumed
), new_revisions AS (
  INSERT INTO record_revisions (user_id, type, id, revision, is_deleted)
  SELECT user_id, type, new_records.id, users.revision + row_number() OVER (PARTITION BY user_id), false
  FROM new_records JOIN users ON users.id = user_id
  ON CONFLICT (user_id, type, id) DO UPDATE SET revision = EXCLUDED.revision, is_deleted = false
  RETURNING user_id, revision
)
UPDATE users SET revision = latest.revision
FROM (SELECT user_id, max(revision) AS revision FROM new_revisions GROUP BY user_id) AS latest
WHERE users.id = latest.user_id;
