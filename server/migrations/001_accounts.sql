CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL UNIQUE,
  email text NOT NULL,
  created_at timestamptz NOT NULL,
  is_premium boolean NOT NULL DEFAULT false,
  premium_expires_at timestamptz,
  revision bigint NOT NULL DEFAULT 0,
  plan_refreshed_on date,
  CHECK (NOT is_premium OR premium_expires_at IS NOT NULL)
);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON sign_in_codes (expires_at);

CREATE TABLE auth_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON auth_tokens (user_id);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE record_revisions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  id text NOT NULL,
  revision bigint NOT NULL,
  is_deleted boolean NOT NULL,
  PRIMARY KEY (user_id, type, id)
);
CREATE INDEX ON record_revisions (user_id, revision);

CREATE TABLE applied_operations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  PRIMARY KEY (user_id, id)
);
