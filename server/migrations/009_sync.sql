-- The last cursor that each phone was given, as `[{ id, cursor }]`. A phone with a higher one has
-- changes that a restored backup lacks.
ALTER TABLE users ADD COLUMN sync_clients jsonb NOT NULL DEFAULT '[]';

-- Null for a change from before this migration.
ALTER TABLE record_revisions ADD COLUMN changed_at timestamptz;

ALTER TABLE applied_operations ADD COLUMN position bigint NOT NULL DEFAULT 0;
CREATE INDEX ON applied_operations (user_id, position);
