-- The last cursor that each phone was given, as `[{ id, cursor }]`. A phone with a higher one has
-- changes that a restored backup lacks.
ALTER TABLE users ADD COLUMN sync_clients jsonb NOT NULL DEFAULT '[]';

-- Null for a change from before this migration.
ALTER TABLE record_revisions ADD COLUMN changed_at timestamptz;

ALTER TABLE applied_operations ADD COLUMN position bigint NOT NULL DEFAULT 0;
CREATE INDEX ON applied_operations (user_id, position);

-- Release 1.0.0 accepted dates from a phone whose clock was ahead. Until such a date, its weigh-in
-- would override every new one, and on it, its zones would replace newer ones.
WITH limits AS (
  SELECT id, greatest(current_date, plan_refreshed_on) + 1 AS last_date FROM users
), deleted_weigh_ins AS (
  DELETE FROM weigh_ins USING limits WHERE user_id = limits.id AND date > last_date
  RETURNING user_id, 'weighIn' AS type, date::text AS id
), deleted_zones AS (
  DELETE FROM run_zones USING limits
  WHERE user_id = limits.id AND effective_date > last_date AND source != 'checkin' AND EXISTS (
    SELECT FROM run_zones AS earlier WHERE earlier.user_id = limits.id AND effective_date <= last_date
  )
  RETURNING user_id, 'runZones' AS type, effective_date::text AS id
), tombstones AS (
  INSERT INTO record_revisions (user_id, type, id, revision, is_deleted)
  SELECT user_id, type, deleted.id, users.revision + row_number() OVER (PARTITION BY user_id), true
  FROM (TABLE deleted_weigh_ins UNION ALL TABLE deleted_zones) AS deleted
  JOIN users ON users.id = user_id
  ON CONFLICT (user_id, type, id) DO UPDATE SET revision = EXCLUDED.revision, is_deleted = true
  RETURNING user_id, revision
)
UPDATE users SET revision = latest.revision
FROM (SELECT user_id, max(revision) AS revision FROM tombstones GROUP BY user_id) AS latest
WHERE users.id = latest.user_id;
