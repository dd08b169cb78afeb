import { createListenerSet } from './listenerSet.js';

/** Records its calls, and holds `{ when, text }` in `pendingById`. Unset `isAllowed` to deny. */
export function createFakeReminders() {
  const pendingById = new Map();
  const { addListener, notifyListeners } = createListenerSet();

  const reminders = {
    isAllowed: true,
    pendingById,
    pressReminder: notifyListeners,

    requestPermission: jest.fn(async () => reminders.isAllowed),
    hasExactAlarms: jest.fn(async () => true),
    openAlarmSettings: jest.fn(),
    schedule: jest.fn(async (id, when, text) => pendingById.set(id, { when, text })),
    cancel: jest.fn(async (id) => pendingById.delete(id)),
    cancelAll: jest.fn(async () => pendingById.clear()),
    listPendingIds: async () => [...pendingById.keys()],
    subscribeToPresses: addListener,
  };
  return reminders;
}
