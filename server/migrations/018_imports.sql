CREATE TABLE imports (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  file_name text NOT NULL,
  source text NOT NULL,
  counts jsonb NOT NULL,
  matches jsonb NOT NULL,
  imported_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- What Undo deletes. Set logs are not listed: they go with their session.
CREATE TABLE imported_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  import_id text NOT NULL,
  type text NOT NULL CHECK (type IN ('session', 'runLog', 'activityLog', 'customExercise')),
  id text NOT NULL,
  -- Set while a workout of a later import stands in for this activity. Its Undo restores the value.
  replacing_import_id text,
  replaced_value jsonb,
  PRIMARY KEY (user_id, import_id, type, id),
  FOREIGN KEY (user_id, import_id) REFERENCES imports ON DELETE CASCADE
);
