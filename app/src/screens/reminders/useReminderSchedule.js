export function useReminderSchedule() {
  return null;
}
