import FitParser from 'fit-file-parser';
import { createDamagedFileError } from '../importErrors.js';
import { findSport } from '../sports.js';
import { summarizeTrack } from './summarizeTrack.js';

const MAX_UTC_OFFSET_MIN = 14 * 60;

async function parseFit(bytes) {
  try {
    return await new FitParser({ force: false }).parseAsync(bytes);
  } catch {
    throw createDamagedFileError();
  }
}

/** An offset of 0 counts as unknown, because some watches write UTC as their local time. */
function findUtcOffsetMin({ timestamp, local_timestamp: localTimestamp } = {}) {
  const offsetMin = Math.round((localTimestamp - timestamp) / 60_000);
  return offsetMin !== 0 && Math.abs(offsetMin) <= MAX_UTC_OFFSET_MIN ? offsetMin : undefined;
}

function readPoint(record) {
  return {
    timestampMs: Number(record.timestamp),
    latitude: record.position_lat,
    longitude: record.position_long,
    heartRateBpm: record.heart_rate,
  };
}

/** Returns `{ source, activities }`. A multisport file has one activity for each sport. */
export async function readFitActivities(bytes) {
  const { sessions = [], records = [], activity } = await parseFit(bytes);
  const track = summarizeTrack(sessions.length === 1 ? [records.map(readPoint)] : []);
  const activities = sessions.map((session) => ({
    sport: (typeof session.sport === 'string' && findSport(session.sport)) || 'other',
    startMs: Number(session.start_time) || track.startMs,
    utcOffsetMin: findUtcOffsetMin(activity),
    durationSec: session.total_timer_time || session.total_elapsed_time || track.durationSec,
    distanceKm: session.total_distance / 1000 || track.distanceKm,
    heartRateBpm: session.avg_heart_rate || track.heartRateBpm,
    efforts: track.efforts,
  }));
  return { source: 'fit', activities };
}
