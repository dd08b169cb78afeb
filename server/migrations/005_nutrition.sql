CREATE TABLE meals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  date date NOT NULL,
  slot text NOT NULL CHECK (slot IN ('breakfast', 'lunch', 'snack', 'dinner')),
  recipe_id text,
  items jsonb NOT NULL,
  day_targets jsonb,
  checked boolean NOT NULL,
  checked_at timestamptz,
  is_edited boolean NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, date, slot),
  CHECK (checked = (checked_at IS NOT NULL))
);

CREATE TABLE custom_foods (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  serving_grams double precision NOT NULL CHECK (serving_grams > 0),
  kcal double precision NOT NULL CHECK (kcal >= 0),
  protein_g double precision NOT NULL CHECK (protein_g BETWEEN 0 AND 100),
  carbs_g double precision NOT NULL CHECK (carbs_g BETWEEN 0 AND 100),
  fat_g double precision NOT NULL CHECK (fat_g BETWEEN 0 AND 100),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE shopping_checks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  start_date date NOT NULL,
  food_id text NOT NULL,
  grams double precision NOT NULL,
  PRIMARY KEY (user_id, id)
);
