import { formatPace } from '../units/durations.js';

export const ZONE_DESCRIPTIONS = {
  1: { name: 'Recovery', effort: 'Slow and relaxed' },
  2: { name: 'Easy', effort: 'Easy enough to talk' },
  3: { name: 'Steady', effort: 'Short sentences only' },
  4: { name: 'Threshold', effort: 'Comfortably hard' },
  5: { name: 'Fast', effort: 'Hard, a word at a time' },
};

/** Formats an entry of `listZones` as "6:01–6:48", "faster than 5:12" or "slower than 6:48". */
export function formatZoneRange({ minSec, maxSec }, distanceUnit) {
  if (minSec === null) return `faster than ${formatPace(maxSec, distanceUnit)}`;
  if (maxSec === null) return `slower than ${formatPace(minSec, distanceUnit)}`;
  return `${formatPace(minSec, distanceUnit)}–${formatPace(maxSec, distanceUnit)}`;
}
