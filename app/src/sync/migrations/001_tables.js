export const CREATE_TABLES = `CREATE TABLE records (
     type TEXT NOT NULL,
     id TEXT NOT NULL,
     date TEXT,
     value TEXT NOT NULL,
     PRIMARY KEY (type, id)
   );
   CREATE INDEX records_by_date ON records (type, date);
   CREATE INDEX set_logs_by_exercise ON records (value ->> 'exerciseId', date) WHERE type = 'setLog';

   CREATE TABLE pending_operations (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     op TEXT NOT NULL,
     payload TEXT NOT NULL,
     created_at TEXT NOT NULL,
     refusal TEXT
   );

   CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);`;
