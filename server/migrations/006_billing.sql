-- The key has no user_id, so that a purchase belongs to at most one account.
CREATE TABLE store_purchases (
  store text NOT NULL CHECK (store IN ('appStore', 'playStore')),
  id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_active boolean NOT NULL,
  will_renew boolean NOT NULL,
  expires_at timestamptz NOT NULL,
  verified_at timestamptz NOT NULL,
  PRIMARY KEY (store, id)
);
CREATE INDEX ON store_purchases (user_id);

-- Derived from store_purchases, so that authenticating a request reads only the user's row.
ALTER TABLE users
  ADD COLUMN premium_store text CHECK (premium_store IN ('appStore', 'playStore')),
  ADD COLUMN premium_will_renew boolean NOT NULL DEFAULT false,
  ADD COLUMN next_verification_at timestamptz;
