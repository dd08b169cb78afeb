import isDeepEqual from 'fast-deep-equal';
import pLimit from 'p-limit';

// The system refuses a time that has passed when the call reaches it.
const MIN_LEAD_TIME_MS = 1000;

/** Keeps the phone's pending notifications equal to a list of reminders, one change at a time. */
export function createReminderScheduler({ reminders: service, clock }) {
  const scheduledById = new Map();
  const enqueueTask = pLimit(1);
  // Changes queue up behind the prompt, and on Android each of them could prompt again.
  let isDenied = false;

  function isUpcoming({ dueAt }) {
    return new Date(dueAt) - clock.getNow() > MIN_LEAD_TIME_MS;
  }

  async function scheduleIfChanged({ id, kind, dueAt, text }, pendingIds) {
    const when = new Date(dueAt);
    if (pendingIds.includes(id) && isDeepEqual(scheduledById.get(id), { when, text })) return;
    await service.schedule(id, when, text, { isUrgent: kind === 'restOver' });
    scheduledById.set(id, { when, text });
  }

  async function replacePending(reminders) {
    const pendingIds = await service.listPendingIds();
    const expectedIds = reminders.map((reminder) => reminder.id);
    for (const id of pendingIds) {
      if (!expectedIds.includes(id)) await service.cancel(id);
    }
    for (const reminder of reminders) {
      // Checked again, because the permission prompt may have been open for minutes.
      if (isUpcoming(reminder)) await scheduleIfChanged(reminder, pendingIds);
    }
  }

  return {
    /** Resolves to false if the reminders need a permission that the athlete has denied. */
    replaceReminders: (reminders, { isInForeground }) =>
      enqueueTask(async () => {
        const upcomingReminders = reminders.filter(isUpcoming);
        if (upcomingReminders.length === 0) isDenied = false;
        else if (isInForeground && !isDenied) isDenied = !(await service.requestPermission());
        if (isDenied) return false;

        // In the foreground, the timer on screen announces the end of a rest.
        await replacePending(
          upcomingReminders.filter(({ kind }) => kind !== 'restOver' || !isInForeground),
        );
        return true;
      }),

    cancelReminders: () => enqueueTask(() => service.cancelAll()),
  };
}
