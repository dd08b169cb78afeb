ALTER TABLE profiles
  ADD COLUMN weight_goal jsonb,
  ADD COLUMN custom_targets jsonb,
  ADD COLUMN measured_expenditure jsonb;

-- Existing targets keep a null derivation, because the profile that gave them is not known.
ALTER TABLE targets
  ADD COLUMN source text NOT NULL DEFAULT 'formula'
    CHECK (source IN ('formula', 'training', 'measured', 'custom')),
  ADD COLUMN training jsonb,
  ADD COLUMN derivation jsonb,
  ADD COLUMN carb_shifts_by_date jsonb NOT NULL DEFAULT '{}';
