import { createRecordRepository } from '../records/createRecordRepository.js';

const repository = createRecordRepository({
  table: 'weigh_ins',
  keyColumn: 'date',
  columns: ['weight_kg'],
});

export const weighInRepository = {
  ...repository,

  listLatestExcept: (client, userId, { excludedDates, maxDate }) =>
    repository.listWhere(
      client,
      userId,
      'date <> ALL($2) AND date <= $3 ORDER BY date DESC LIMIT 1',
      [excludedDates, maxDate],
    ),
};
