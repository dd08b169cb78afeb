/** Returns the run logs that were logged before `runLog`, with the fields that `listBestEfforts` reads. */
export async function selectEarlierRuns(connection, { id, date, loggedAt }) {
  const rows = await connection.getAllAsync(
    `SELECT date, value ->> 'distanceKm' AS distanceKm, value ->> 'durationSec' AS durationSec,
       value ->> '$.recording.measuredKm' AS measuredKm,
       value -> '$.recording.bestEfforts' AS bestEfforts
     FROM records
     WHERE type = 'runLog' AND date <= ?2 AND id != ?1 AND NOT value ->> 'isAssumed'
       AND (date < ?2 OR value ->> 'loggedAt' <= ?3)`,
    [id, date, loggedAt],
  );
  return rows.map(({ measuredKm, bestEfforts, ...result }) => ({
    ...result,
    recording: { measuredKm, bestEfforts: JSON.parse(bestEfforts) },
  }));
}
