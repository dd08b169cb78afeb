import {
  LIFT_INSIGHT_DAY_COUNT,
  addDays,
  createRecordSet,
  getFirstEnergyDate,
} from '@kilomile/domain';
import { selectChanges } from './recordTable.js';

/** Returns the record set that `summarizeEnergy` reads. Its size does not grow with the history. */
export async function selectEnergyRecords(connection, today) {
  const changes = await selectChanges(
    connection,
    `SELECT * FROM records WHERE type IN ('profile', 'customExercise')
     UNION ALL
     SELECT * FROM records WHERE type IN ('meal', 'weighIn', 'runLog') AND date BETWEEN ?1 AND ?3
     UNION ALL
     SELECT * FROM records WHERE type = 'setLog' AND date BETWEEN ?2 AND ?3
     UNION ALL
     SELECT * FROM records WHERE type = 'targets'
       AND date >= (SELECT coalesce(max(date), ?1) FROM records WHERE type = 'targets' AND date <= ?1)`,
    [getFirstEnergyDate(today), addDays(today, -LIFT_INSIGHT_DAY_COUNT), today],
  );
  return createRecordSet(changes);
}
