import { createRecordRepository } from './createRecordRepository.js';

/** For a table with a `date` column. */
export function createDatedRepository(options) {
  const repository = createRecordRepository(options);
  return {
    ...repository,
    listFrom: (client, userId, date) => repository.listWhere(client, userId, 'date >= $2', [date]),
    listBetween: (client, userId, { startDate, endDate }) =>
      repository.listWhere(client, userId, 'date BETWEEN $2 AND $3', [startDate, endDate]),
  };
}

/** For a table whose records each apply from their `effective_date` until the next one's. */
export function createEffectiveDatedRepository({ table, columns }) {
  const repository = createRecordRepository({ table, keyColumn: 'effective_date', columns });
  const conditionSql = `effective_date >= (
    SELECT coalesce(max(effective_date), $2) FROM ${table} WHERE user_id = $1 AND effective_date <= $2
  )`;
  return {
    ...repository,

    /** Returns the record in effect on `date`, and all later ones. */
    listEffectiveFrom: (client, userId, date) =>
      repository.listWhere(client, userId, conditionSql, [date]),
  };
}
