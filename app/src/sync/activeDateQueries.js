import { IMPORTED_ID_PREFIX } from '@kilomile/domain';

/**
 * The domain's `listActiveDates` over all history, in SQL so that no meal is parsed in JavaScript.
 * A test keeps the two in agreement.
 */
export async function selectActiveDates(connection) {
  const { dates } = await connection.getFirstAsync(
    `SELECT json_group_array(date) AS dates FROM (
       SELECT date FROM records WHERE type = 'session' AND id NOT GLOB ?1
         AND (value ->> 'state' = 'done' OR value ->> 'logState' = 'recorded')
       UNION
       SELECT date FROM records
       WHERE type IN ('runLog', 'activityLog', 'recoveryCheck') AND id NOT GLOB ?1
       UNION
       SELECT date FROM records
       WHERE type = 'meal' AND value ->> 'slot' <> 'extras'
         AND (json_array_length(value, '$.items') > 0 OR value ->> 'isSkipped')
       GROUP BY date
       HAVING max(value ->> 'slot' = 'dinner')
         AND min(value ->> 'checked' OR value ->> 'isSkipped')
         AND sum(value ->> 'checked') >= iif(count(*) = 4, 1, 2)
     )`,
    [`${IMPORTED_ID_PREFIX}*`],
  );
  return JSON.parse(dates);
}
