-- An address has one code for each network that asked. A code from before belongs to no network.
ALTER TABLE sign_in_codes
  ADD COLUMN network_hash text NOT NULL DEFAULT '',
  ADD COLUMN other_network_attempt_count integer NOT NULL DEFAULT 0,
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD PRIMARY KEY (email_hash, network_hash);
UPDATE sign_in_codes SET other_network_attempt_count = attempt_count;

ALTER TABLE users ADD COLUMN sign_in_network_hash text;

ALTER TABLE auth_tokens
  ADD COLUMN expires_at timestamptz NOT NULL DEFAULT now() + interval '90 days';

-- Lets a phone learn that its account is gone, however long it was away.
CREATE TABLE deleted_account_tokens (
  token_hash text PRIMARY KEY
);

-- A trigger, so that it also runs when an operator deletes an account in SQL.
CREATE FUNCTION keep_deleted_account_tokens() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_account_tokens SELECT token_hash FROM auth_tokens WHERE user_id = OLD.id;
  RETURN OLD;
END
$$;
CREATE TRIGGER keep_tokens BEFORE DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION keep_deleted_account_tokens();

-- The order in which the training log is exported, page by page.
CREATE INDEX ON set_logs (user_id, date, logged_at, id);
