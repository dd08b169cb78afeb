// Each index holds every field that its queries read, so that they parse no JSON.
export const ADD_HISTORY_INDEXES = `
  CREATE INDEX working_sets_by_date ON records (
    date, value ->> 'exerciseId', value ->> 'loadKg', value ->> 'reps', value ->> 'isAssumed'
  ) WHERE type = 'setLog' AND value ->> 'setType' NOT IN ('warmUp', 'drop');

  CREATE INDEX record_sets_by_reps ON records (
    value ->> 'exerciseId', value ->> 'reps', ifnull(value ->> 'loadKg', 0) DESC, date
  ) WHERE type = 'setLog' AND value ->> 'setType' NOT IN ('warmUp', 'drop')
    AND NOT value ->> 'isAssumed' AND value ->> 'reps' <> 0;

  CREATE INDEX record_runs_by_distance ON records (
    value ->> 'distanceKm' DESC, date, value ->> 'durationSec',
    value ->> '$.recording.measuredKm', value ->> '$.recording.bestEfforts'
  ) WHERE type = 'runLog' AND NOT value ->> 'isAssumed';`;
