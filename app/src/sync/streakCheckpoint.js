import { ACTIVITY_RECORD_TYPES, createStreakCheckpoint } from '@kilomile/domain';
import { selectActiveDates } from './activeDateQueries.js';
import { writeLocalValues } from './localValueTable.js';

// The local value `streakCheckpoint` summarises the days before the preloaded ones. A start or a
// tap therefore replays at most three weeks, from memory, however long the history is.

/** Stores the checkpoint of the days before `date`, and returns it in `localValues`. */
export async function saveStreakCheckpoint(connection, date) {
  const activeDates = await selectActiveDates(connection);
  const localValues = { streakCheckpoint: createStreakCheckpoint({ activeDates, date }) };
  await writeLocalValues(connection, localValues);
  return { localValues };
}

/** Returns the checkpoint's date if the unwritten `changes` touch a day before it, or else null. */
export async function selectAffectedCheckpointDate(connection, changes) {
  const entries = changes
    .filter(({ type }) => ACTIVITY_RECORD_TYPES.includes(type))
    .map(({ type, id, value }) => ({ type, id, date: value?.date }));
  if (entries.length === 0) return null;

  const row = await connection.getFirstAsync(
    `WITH checkpoint AS (
       SELECT value ->> 'date' AS date FROM local_values WHERE key = 'streakCheckpoint'
     )
     SELECT checkpoint.date FROM checkpoint
     CROSS JOIN json_each(?) AS entry
     LEFT JOIN records ON records.type = entry.value ->> 'type' AND records.id = entry.value ->> 'id'
     WHERE records.date < checkpoint.date OR entry.value ->> 'date' < checkpoint.date
     LIMIT 1`,
    [JSON.stringify(entries)],
  );
  return row?.date ?? null;
}
