import { CREATE_TABLES } from './001_tables.js';
import { addDietsAndGracePeriods } from './002_dietsAndGracePeriods.js';
import { ADD_MEAL_ITEM_IDS } from './003_meal_logging.js';
import { ADD_SERVER_COPIES } from './004_server_copies.js';
import { ADD_MENU_FIELDS } from './005_menus.js';
import { ADD_TRAINING_LOGS } from './006_training_logs.js';
import { addTrainingState } from './007_training_state.js';
import { ADD_RUN_RECORDING } from './008_run_recording.js';
import { ADD_HISTORY_INDEXES } from './009_history_indexes.js';
import { ADD_ENERGY_FIELDS } from './010_energy.js';

// Append only: entry N takes the database from `user_version` N to N + 1. An entry is SQL, or an
// async function of the connection.
const MIGRATIONS = [
  CREATE_TABLES,
  addDietsAndGracePeriods,
  ADD_MEAL_ITEM_IDS,
  ADD_SERVER_COPIES,
  ADD_MENU_FIELDS,
  ADD_TRAINING_LOGS,
  addTrainingState,
  ADD_RUN_RECORDING,
  ADD_HISTORY_INDEXES,
  ADD_ENERGY_FIELDS,
];

export async function migrateDatabase(connection) {
  const { user_version: currentVersion } = await connection.getFirstAsync('PRAGMA user_version');
  for (let version = currentVersion; version < MIGRATIONS.length; version += 1) {
    const migration = MIGRATIONS[version];
    await connection.withTransactionAsync(async () => {
      if (typeof migration === 'string') await connection.execAsync(migration);
      else await migration(connection);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
