// Release 1.0.0 queued the intake as the only `updateProfile` with answers from several of its
// steps. The intake never sets a race.
const IS_INTAKE = `op = 'updateProfile'
  AND payload ->> '$.changes.sex' IS NOT NULL
  AND payload ->> '$.changes.availableDays' IS NOT NULL
  AND payload ->> '$.changes.raceGoal' IS NULL`;

export const ADD_SERVER_COPIES = `
  CREATE TABLE server_copies (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (type, id)
  );

  CREATE TABLE receipts (
    position INTEGER PRIMARY KEY,
    cursor INTEGER NOT NULL,
    issued_at TEXT NOT NULL,
    signature TEXT NOT NULL,
    json_length INTEGER NOT NULL,
    records_json TEXT NOT NULL
  );
  CREATE INDEX receipts_by_time ON receipts (issued_at);

  -- A refused operation is sent once more, and its new refusal brings the server's copies.
  UPDATE pending_operations SET refusal = NULL;

  -- The server may ignore a queued intake, so its records count as missing until they download.
  INSERT INTO server_copies (type, id, value)
  SELECT type, id, 'null' FROM records
  WHERE type IN ('profile', 'targets', 'runZones', 'weighIn')
    AND EXISTS (SELECT 1 FROM pending_operations WHERE ${IS_INTAKE});
  DELETE FROM local_values
  WHERE key = 'cursor' AND EXISTS (SELECT 1 FROM pending_operations WHERE ${IS_INTAKE});
  UPDATE pending_operations SET op = 'createProfile' WHERE ${IS_INTAKE};
`;
