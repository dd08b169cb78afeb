CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  display_name text,
  sex text NOT NULL CHECK (sex IN ('male', 'female')),
  birth_year integer NOT NULL,
  height_cm double precision NOT NULL CHECK (height_cm BETWEEN 120 AND 230),
  weight_kg double precision NOT NULL CHECK (weight_kg BETWEEN 30 AND 300),
  goal text NOT NULL CHECK (goal IN ('lose', 'maintain', 'gain')),
  activity text NOT NULL CHECK (activity IN ('sedentary', 'light', 'moderate', 'high')),
  lift_level text NOT NULL CHECK (lift_level IN ('beginner', 'intermediate', 'advanced')),
  run_level text NOT NULL CHECK (run_level IN ('beginner', 'intermediate', 'advanced')),
  training_priority text NOT NULL CHECK (training_priority IN ('strength', 'balanced', 'running')),
  five_k_seconds integer,
  weekly_run_km double precision,
  longest_run_km double precision,
  available_days integer[] NOT NULL CHECK (available_days <@ '{0,1,2,3,4,5,6}'),
  minutes_per_day integer NOT NULL CHECK (minutes_per_day BETWEEN 20 AND 240),
  minutes_by_day jsonb NOT NULL,
  equipment text[] NOT NULL,
  injuries text[] NOT NULL,
  diet_exclusions text[] NOT NULL,
  disliked_food_ids text[] NOT NULL,
  weight_unit text NOT NULL CHECK (weight_unit IN ('kg', 'lb')),
  distance_unit text NOT NULL CHECK (distance_unit IN ('km', 'mi')),
  height_unit text NOT NULL CHECK (height_unit IN ('cm', 'ft')),
  time_zone text NOT NULL,
  race_goal jsonb,
  has_level_days boolean NOT NULL
);

CREATE TABLE targets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  effective_date date NOT NULL,
  kcal integer NOT NULL CHECK (kcal > 0),
  protein_g integer NOT NULL,
  carbs_g integer NOT NULL,
  fat_g integer NOT NULL,
  has_level_days boolean NOT NULL,
  PRIMARY KEY (user_id, effective_date)
);

CREATE TABLE run_zones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  effective_date date NOT NULL,
  threshold_pace_sec_per_km integer NOT NULL CHECK (threshold_pace_sec_per_km > 0),
  source text NOT NULL CHECK (source IN ('level', 'calculator', 'checkin')),
  PRIMARY KEY (user_id, effective_date)
);

CREATE TABLE weigh_ins (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  weight_kg double precision NOT NULL CHECK (weight_kg BETWEEN 30 AND 300),
  PRIMARY KEY (user_id, date)
);
