export const ADD_RUN_RECORDING = `
  CREATE TABLE run_fixes (
    timestamp_ms INTEGER PRIMARY KEY,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    accuracy_m REAL,
    segment_index INTEGER NOT NULL
  );

  CREATE TABLE run_routes (
    run_log_id TEXT PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    route TEXT NOT NULL
  );

  CREATE TRIGGER delete_run_route AFTER DELETE ON records WHEN OLD.type = 'runLog'
  BEGIN
    DELETE FROM run_routes WHERE run_log_id = OLD.id;
  END;`;
