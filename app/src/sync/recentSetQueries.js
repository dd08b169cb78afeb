// The unary plus removes the affinity that would keep SQLite from using the index set_logs_by_exercise.
/** Returns the set logs of the last `dayCount` days on which each of `exerciseIds` was done. */
export async function selectRecentSetLogs(connection, { exerciseIds, dayCount }) {
  const rows = await connection.getAllAsync(
    `SELECT logs.value FROM json_each(?1) AS entry
     CROSS JOIN records AS logs
       ON logs.type = 'setLog' AND logs.value ->> 'exerciseId' = +entry.value AND logs.date IN (
         SELECT DISTINCT date FROM records
         WHERE records.type = 'setLog' AND records.value ->> 'exerciseId' = +entry.value
         ORDER BY date DESC LIMIT ?2
       )`,
    [JSON.stringify(exerciseIds), dayCount],
  );
  return rows.map((row) => JSON.parse(row.value));
}
