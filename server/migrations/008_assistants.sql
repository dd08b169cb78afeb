CREATE TABLE chat_messages (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  assistant text NOT NULL CHECK (assistant IN ('coach', 'nutrition')),
  role text NOT NULL CHECK (role IN ('user', 'assistant')),
  text text NOT NULL,
  attachment text CHECK (attachment = 'voice'),
  proposal jsonb,
  decision text CHECK (decision IN ('applied', 'dismissed', 'undone')),
  suggestions jsonb NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  CHECK (decision IS NULL OR proposal IS NOT NULL)
);

CREATE INDEX chat_messages_by_time ON chat_messages (user_id, assistant, created_at, id);

-- A row holds a request's outcome, never its photo or audio.
CREATE TABLE model_requests (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  attempt integer NOT NULL CHECK (attempt > 0),
  expires_at timestamptz NOT NULL,
  outcome jsonb,
  PRIMARY KEY (user_id, id),
  CHECK ((status = 'pending') = (outcome IS NULL))
);
