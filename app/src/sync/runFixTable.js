// The fixes of the open run. They never leave this phone, and are deleted with that run.

export function insertFixes(connection, fixes) {
  return connection.runAsync(
    `INSERT OR IGNORE INTO run_fixes (timestamp_ms, latitude, longitude, accuracy_m, segment_index)
     SELECT value ->> 'timestampMs', value ->> 'latitude', value ->> 'longitude',
       value ->> 'accuracyM', value ->> 'segmentIndex'
     FROM json_each(?)`,
    [JSON.stringify(fixes)],
  );
}

export function selectFixes(connection) {
  return connection.getAllAsync(
    `SELECT timestamp_ms AS timestampMs, latitude, longitude, accuracy_m AS accuracyM,
       segment_index AS segmentIndex
     FROM run_fixes ORDER BY timestamp_ms`,
  );
}

export function deleteFixes(connection) {
  return connection.runAsync('DELETE FROM run_fixes');
}
