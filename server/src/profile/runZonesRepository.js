import { createEffectiveDatedRepository } from '../records/datedRepositories.js';

export const runZonesRepository = createEffectiveDatedRepository({
  table: 'run_zones',
  columns: ['threshold_pace_sec_per_km', 'source'],
});
