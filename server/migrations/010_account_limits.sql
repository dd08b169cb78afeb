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

-- A record's size as JSON, and their sum, to which the storage quota applies.
ALTER TABLE record_revisions ADD COLUMN byte_count integer NOT NULL DEFAULT 0;
ALTER TABLE users ADD COLUMN stored_bytes bigint NOT NULL DEFAULT 0;

-- The types that make up most of an account. Any other record counts from its next change.
UPDATE record_revisions SET byte_count = octet_length(stored.value::text)
FROM (
  SELECT user_id, 'meal' AS type, id, row_to_json(meals) AS value FROM meals
  UNION ALL SELECT user_id, 'session', id, row_to_json(sessions) FROM sessions
  UNION ALL SELECT user_id, 'setLog', id, row_to_json(set_logs) FROM set_logs
  UNION ALL SELECT user_id, 'chatMessage', id, row_to_json(chat_messages) FROM chat_messages
  UNION ALL SELECT user_id, 'week', start_date::text, row_to_json(weeks) FROM weeks
) AS stored
WHERE (record_revisions.user_id, record_revisions.type, record_revisions.id)
  = (stored.user_id, stored.type, stored.id);
UPDATE users
SET stored_bytes = (SELECT coalesce(sum(byte_count), 0) FROM record_revisions WHERE user_id = users.id);
