import { summarizeEnergy } from '@kilomile/domain';
import { selectEnergyRecords } from '../sync/energyQueries.js';
import { useClockStore } from './AppContext.js';
import { useHistoryQuery } from './useHistoryQuery.js';

const RECORD_TYPES = ['profile', 'targets', 'meal', 'weighIn', 'runLog', 'setLog'];

async function queryEnergy(connection, today) {
  return summarizeEnergy(await selectEnergyRecords(connection, today), today);
}

/** Returns the outcome of `summarizeEnergy` on the phone's database. */
export function useEnergy() {
  const today = useClockStore((state) => state.today);
  return useHistoryQuery(queryEnergy, today, (records) =>
    RECORD_TYPES.map((type) => records[type]),
  );
}
