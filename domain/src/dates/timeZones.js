// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  const cacheKey = timeZone.toLowerCase();
  if (!formattersByTimeZone.has(cacheKey)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    formattersByTimeZone.set(cacheKey, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByTimeZone.get(cacheKey);
}

/** Returns the calendar day of the Date `instant` in the IANA `timeZone` (UTC when null). */
export function getDateInTimeZone(instant, timeZone) {
  const [month, day, year] = getFormatter(timeZone ?? 'UTC')
    .format(instant)
    .split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(timeZone) {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}
