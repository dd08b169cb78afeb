import { findSport } from '../sports.js';
import { parseCountCell, parseNumberCell, parseStartCell } from './cells.js';

/** Returns the activity of a row of Strava's activities.csv, whose times are UTC. */
export function parseStravaRow(row) {
  return {
    rowNumber: row.rowNumber,
    sport: findSport(row.sport) ?? 'other',
    startMs: parseStartCell(row.start, 'utc').toMillis(),
    durationSec:
      parseCountCell(row.movingTime, 'The moving time') ||
      parseCountCell(row.elapsedTime, 'The elapsed time'),
    distanceKm: parseNumberCell(row.distance, 'The distance') / 1000,
    heartRateBpm: parseNumberCell(row.heartRate, 'The heart rate'),
    effort: parseCountCell(row.effort, 'The exertion'),
    note: [row.title, row.description].join('\n'),
  };
}
