-- log_id has no foreign key: a link outlives its log, so that a deleted log does not come back.
CREATE TABLE health_links (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('workout', 'weight')),
  date date NOT NULL,
  log_id text,
  source_records jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);
