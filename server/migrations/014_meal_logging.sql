ALTER TABLE meals
  ADD COLUMN is_skipped boolean NOT NULL DEFAULT false,
  ADD CHECK (NOT (checked AND is_skipped)),
  DROP CONSTRAINT meals_slot_check,
  ADD CHECK (slot IN ('breakfast', 'lunch', 'snack', 'dinner', 'extras'));

-- Phones derive the same ids in their own migration, so no meal is downloaded again.
UPDATE meals
SET items = (
  SELECT jsonb_agg(
    item || jsonb_build_object('id', concat(item_number - 1, ':', item ->> 'foodId'))
    ORDER BY item_number
  )
  FROM jsonb_array_elements(items) WITH ORDINALITY AS entries (item, item_number)
)
WHERE items <> '[]';

CREATE TABLE custom_recipes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  serving_count double precision NOT NULL CHECK (serving_count >= 1),
  ingredients jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);
