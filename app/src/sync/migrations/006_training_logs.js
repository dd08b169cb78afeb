// Gives the same records as the server's migration 012_training_logs.sql. A record downloaded from
// a migrated server already has the new fields, and `json_insert` keeps them.

const SLOT_TARGET = `json_object(
  'sets', slot.value ->> 'sets', 'reps', slot.value ->> 'reps', 'loadKg', slot.value -> 'loadKg',
  'repsInReserve', NULL
)`;
const LOGGED_AT = `coalesce(session.value ->> 'finishedAt', session.date || 'T12:00:00.000Z')`;

export const ADD_TRAINING_LOGS = `
  UPDATE records
  SET value = json_insert(
    value,
    '$.name', NULL,
    '$.workoutType', CASE
      WHEN value ->> 'kind' = 'lift' THEN NULL
      WHEN EXISTS (
        SELECT 1 FROM json_each(records.value, '$.runTarget.steps') AS step WHERE step.value ->> 'zone' IS NULL
      ) THEN 'runWalk'
      WHEN value ->> 'focus' = 'interval' THEN 'longRepeats'
      ELSE value ->> 'focus'
    END,
    '$.logState', CASE
      WHEN value ->> '$.runTarget.actualKm' IS NOT NULL THEN 'recorded'
      WHEN id IN (SELECT value ->> 'sessionId' FROM records WHERE type = 'setLog') THEN 'recorded'
      WHEN value ->> 'state' = 'done' THEN 'assumed'
      ELSE 'none'
    END,
    '$.edits', json_object(
      'slots', json_array(), 'removedSlotIds', json_array(), 'slotIds', NULL,
      'isSkipped', json(iif(value ->> 'state' = 'skipped', 'true', 'false')),
      'adjustment', NULL, 'unadjusted', NULL
    )
  )
  WHERE type = 'session';

  UPDATE records
  SET value = json_insert(
    value, '$.setType', 'working', '$.repsInReserve', NULL, '$.isAssumed', json('false'),
    '$.target', json((
      SELECT ${SLOT_TARGET}
      FROM records AS session, json_each(session.value, '$.exerciseSlots') AS slot
      WHERE session.type = 'session' AND session.id = records.value ->> 'sessionId'
        AND slot.value ->> 'id' = records.value ->> 'slotId'
        AND slot.value ->> 'exerciseId' = records.value ->> 'exerciseId'
    ))
  )
  WHERE type = 'setLog';

  WITH RECURSIVE sets (set_index) AS (SELECT 0 UNION ALL SELECT set_index + 1 FROM sets LIMIT 20)
  INSERT OR IGNORE INTO records (type, id, date, value)
  SELECT 'setLog', session.id || ':' || (slot.value ->> 'id') || ':' || set_index, session.date, json_object(
    'id', session.id || ':' || (slot.value ->> 'id') || ':' || set_index,
    'sessionId', session.id, 'slotId', slot.value ->> 'id', 'setIndex', set_index,
    'exerciseId', slot.value ->> 'exerciseId', 'reps', slot.value ->> 'reps',
    'loadKg', slot.value -> 'loadKg', 'date', session.date, 'loggedAt', ${LOGGED_AT},
    'setType', 'working', 'repsInReserve', NULL, 'target', ${SLOT_TARGET}, 'isAssumed', json('true')
  )
  FROM records AS session, json_each(session.value, '$.exerciseSlots') AS slot, sets
  WHERE session.type = 'session' AND session.value ->> 'logState' = 'assumed'
    AND set_index < slot.value ->> 'sets';

  INSERT OR IGNORE INTO records (type, id, date, value)
  SELECT 'runLog', id, date, json_object(
    'id', id, 'sessionId', id, 'date', date, 'focus', value ->> 'focus',
    'workoutType', value ->> 'workoutType',
    'distanceKm', json(iif(
      value ->> 'logState' = 'assumed', value -> '$.runTarget.distanceKm', value -> '$.runTarget.actualKm'
    )),
    'durationSec', coalesce(value ->> '$.runTarget.actualSec', (value ->> '$.runTarget.durationMin') * 60),
    'effort', value ->> 'effort', 'note', NULL, 'source', 'manual', 'recording', NULL,
    'isAssumed', json(iif(value ->> 'logState' = 'assumed', 'true', 'false')),
    'startedAt', NULL, 'loggedAt', ${LOGGED_AT}
  )
  FROM records AS session
  WHERE type = 'session' AND value ->> 'kind' = 'run'
    AND (value ->> 'logState' = 'assumed' OR value ->> '$.runTarget.actualKm' IS NOT NULL);

  UPDATE records SET value = json_remove(value, '$.runTarget.actualKm', '$.runTarget.actualSec')
  WHERE type = 'session';`;
