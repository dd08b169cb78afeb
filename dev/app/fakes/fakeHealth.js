/** A health store in memory. `permissionOutcome` is the athlete's answer to the next request. */
export function createFakeHealth() {
  const entriesById = new Map();
  // A token is a position in this list. A page load starts a new list, which expires older tokens.
  let journal = { id: Math.random(), changedIds: [] };

  function saveEntry(kind, record) {
    entriesById.set(record.id, { kind, record });
    journal.changedIds.push(record.id);
  }

  function listIds({ token, since }) {
    if (token?.journalId === journal.id) return [...new Set(journal.changedIds.slice(token.index))];
    return [...entriesById.keys()].filter(
      (id) => new Date(entriesById.get(id).record.startedAt) >= since,
    );
  }

  const health = {
    name: 'Health Connect',
    permissionDirections: 'In Health Connect, tap App permissions, then Kilomile.',
    installUrl: 'https://kilomile.example/health-connect',
    access: 'denied',
    permissionOutcome: 'granted',
    isFailing: false,

    openSettings: async () => {},
    getAccess: async () => health.access,

    async requestAccess() {
      health.access = health.permissionOutcome;
    },

    async readChanges(request) {
      if (health.isFailing || health.access !== 'granted')
        throw new Error(
          `readChanges failed: access ${health.access}, isFailing ${health.isFailing}`,
        );

      const ids = listIds(request);
      const entries = ids.flatMap((id) => entriesById.get(id) ?? []);
      const listRecords = (kind) =>
        entries.filter((entry) => entry.kind === kind).map(({ record }) => record);
      return {
        workouts: listRecords('workout'),
        weights: listRecords('weight'),
        deletedIds: ids.filter((id) => !entriesById.has(id)),
        token: { journalId: journal.id, index: journal.changedIds.length },
      };
    },

    saveWorkout: (workout) => saveEntry('workout', workout),
    saveWeight: (weight) => saveEntry('weight', weight),

    deleteRecord(id) {
      entriesById.delete(id);
      journal.changedIds.push(id);
    },

    expireTokens() {
      journal = { id: Math.random(), changedIds: [] };
    },
  };
  return health;
}
