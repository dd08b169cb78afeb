import { groupBy } from '@kilomile/domain';
import { parseHistoryFile } from '@kilomile/server/src/import/parseHistoryFile.js';
import { TODAY } from '../factories/athletes.js';

const DEFAULT_OPTIONS = {
  today: TODAY,
  timeZone: 'UTC',
  chosenMatches: {},
  earlierMatches: {},
  customExercises: [],
};

/** Returns the result of `parseHistoryFile`, with an array of the values of each record type. */
export async function parseHistory(file, options) {
  const history = await parseHistoryFile(Buffer.from(file), { ...DEFAULT_OPTIONS, ...options });
  const changes = history.entries.flatMap((entry) => JSON.parse(entry.changesJson));
  const changesByType = groupBy(changes, (change) => change.type);
  const listValues = (type) => (changesByType.get(type) ?? []).map((change) => change.value);
  return {
    ...history,
    sessions: listValues('session'),
    setLogs: listValues('setLog'),
    runLogs: listValues('runLog'),
    activityLogs: listValues('activityLog'),
  };
}

/** Returns the fields of `value` that `expected` has, for a comparison of only those. */
export function pickFields(value, expected) {
  return Object.fromEntries(Object.keys(expected).map((name) => [name, value[name]]));
}
