// Append only: entry N takes the database from `user_version` N to N + 1.
const MIGRATIONS = [
  `CREATE TABLE records (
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

   CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];

export async function migrateDatabase(connection) {
  const { user_version: currentVersion } = await connection.getFirstAsync('PRAGMA user_version');
  for (let version = currentVersion; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
