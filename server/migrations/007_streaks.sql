CREATE TABLE recovery_checks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  feeling text NOT NULL CHECK (feeling IN ('fresh', 'okay', 'sore')),
  PRIMARY KEY (user_id, date)
);

CREATE TABLE dismissed_notices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  date date,
  PRIMARY KEY (user_id, id)
);
