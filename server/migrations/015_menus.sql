-- Existing athletes keep the varied menus that they have. The domain gives new ones 'batch'.
ALTER TABLE profiles
  ADD COLUMN menu_style text NOT NULL DEFAULT 'varied'
    CHECK (menu_style IN ('batch', 'quick', 'varied')),
  ADD COLUMN favorite_recipe_ids text[] NOT NULL DEFAULT '{}',
  ADD COLUMN pinned_breakfast_id text;

ALTER TABLE meals
  ADD COLUMN menu_rule text,
  ADD COLUMN batch jsonb;
