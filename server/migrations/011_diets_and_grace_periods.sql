-- diet_exclusions remains the union of the preset's exclusions and own_exclusions.
ALTER TABLE profiles
  ADD COLUMN diet_preset text NOT NULL DEFAULT 'omnivore'
    CHECK (diet_preset IN ('omnivore', 'pescatarian', 'vegetarian', 'vegan')),
  ADD COLUMN own_exclusions text[] NOT NULL DEFAULT '{}';

UPDATE profiles SET diet_preset = CASE
  WHEN diet_exclusions @> '{meat,pork,fish,shellfish,dairy,egg,honey}' THEN 'vegan'
  WHEN diet_exclusions @> '{meat,pork,fish,shellfish}' THEN 'vegetarian'
  WHEN diet_exclusions @> '{meat,pork}' THEN 'pescatarian'
  ELSE 'omnivore'
END;

-- Any stored allergen may be an allergy, so only meat, pork and honey are left to the preset.
UPDATE profiles SET own_exclusions = CASE diet_preset
  WHEN 'omnivore' THEN diet_exclusions
  WHEN 'vegan' THEN array_remove(array_remove(array_remove(diet_exclusions, 'meat'), 'pork'), 'honey')
  ELSE array_remove(array_remove(diet_exclusions, 'meat'), 'pork')
END;

-- During a grace period, the expiry is the end of that period and not a renewal date.
ALTER TABLE store_purchases ADD COLUMN is_in_grace boolean NOT NULL DEFAULT false;
ALTER TABLE users ADD COLUMN premium_is_in_grace boolean NOT NULL DEFAULT false;
