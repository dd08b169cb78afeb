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

-- What Undo deletes and restores. Set logs are not listed: they go with their session.
CREATE TABLE import_manifests (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  date date NOT NULL,
  record_keys jsonb NOT NULL,
  replaced_activity_logs jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);
