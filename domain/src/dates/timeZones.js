// A phone without a named zone reports an offset, such as GMT+05:30, which Intl rejects.
const OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;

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

/** Returns undefined unless `timeZone` is an offset. */
export function findUtcOffsetMin(timeZone) {
  const [, sign, hours, minutes = 0] = OFFSET_PATTERN.exec(timeZone) ?? [];
  return sign && (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Returns the calendar day of the Date `instant` in `timeZone`: an IANA name, an offset, or null for UTC. */
export function getDateInTimeZone(instant, timeZone) {
  const offsetMin = findUtcOffsetMin(timeZone);
  if (offsetMin !== undefined)
    return new Date(Number(instant) + offsetMin * 60_000).toISOString().slice(0, 10);
  const [month, day, year] = getFormatter(timeZone ?? 'UTC')
    .format(instant)
    .split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(timeZone) {
  if (OFFSET_PATTERN.test(timeZone)) return true;
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}
