import { useDevStore } from '../devStore.js';

/** Keeps the ids in memory and shows nothing. The dev panel decides the permissions. */
export function createFakeReminders() {
  const pendingIds = new Set();

  return {
    requestPermission: async () => useDevStore.getState().permissionOutcome === 'granted',
    hasExactAlarms: async () => useDevStore.getState().hasExactAlarms,
    openAlarmSettings: async () => useDevStore.setState({ hasExactAlarms: true }),
    schedule: async (id) => pendingIds.add(id),
    cancel: async (id) => pendingIds.delete(id),
    cancelAll: async () => pendingIds.clear(),
    listPendingIds: async () => [...pendingIds],
    subscribeToPresses: () => () => {},
  };
}
