/** The widget's name in app.config.js. */
export const WIDGET_NAME = 'TodayWidget';

/** Returns the local midnight from which the widget shows `entry`. */
export function getEntryStart(entry) {
  return new Date(`${entry.date}T00:00:00`);
}

export function findCurrentEntry(entries, nowMs) {
  // After a flight west, even the first entry can lie ahead.
  return entries.findLast((entry) => getEntryStart(entry) <= nowMs) ?? entries[0];
}
