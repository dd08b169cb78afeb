CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  week_id date,
  date date NOT NULL,
  planned_date date,
  kind text NOT NULL CHECK (kind IN ('lift', 'run')),
  focus text NOT NULL
    CHECK (focus IN ('lower', 'upper', 'full', 'easy', 'tempo', 'interval', 'long', 'race')),
  "order" integer NOT NULL,
  exercise_slots jsonb NOT NULL,
  run_target jsonb,
  note text,
  state text NOT NULL CHECK (state IN ('planned', 'inProgress', 'done', 'skipped')),
  effort integer CHECK (effort BETWEEN 1 AND 10),
  started_at timestamptz,
  finished_at timestamptz,
  PRIMARY KEY (user_id, id),
  CHECK ((kind = 'run') = (run_target IS NOT NULL))
);
CREATE INDEX ON sessions (user_id, date);
CREATE INDEX ON sessions (user_id, week_id);

-- session_id has no foreign key, so that no change to a plan can delete logged work.
CREATE TABLE set_logs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  session_id text NOT NULL,
  slot_id text NOT NULL,
  set_index integer NOT NULL CHECK (set_index >= 0),
  exercise_id text NOT NULL,
  reps integer NOT NULL CHECK (reps > 0),
  load_kg double precision CHECK (load_kg >= 0),
  date date NOT NULL,
  logged_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON set_logs (user_id, session_id);

CREATE TABLE exercise_preferences (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  rest_sec integer CHECK (rest_sec BETWEEN 15 AND 600),
  replacement_exercise_id text,
  note text,
  PRIMARY KEY (user_id, id)
);
