/** `json_insert` keeps the values of a record that was downloaded from a migrated server. */
export const ADD_ENERGY_FIELDS = `
  UPDATE records
  SET value = json_insert(
    value, '$.weightGoal', NULL, '$.customTargets', NULL, '$.measuredExpenditure', NULL
  )
  WHERE type = 'profile';

  UPDATE records
  SET value = json_insert(
    value, '$.source', 'formula', '$.training', NULL, '$.derivation', NULL,
    '$.carbShiftsByDate', json('{}')
  )
  WHERE type = 'targets';`;
