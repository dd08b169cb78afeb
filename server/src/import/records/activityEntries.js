import {
  IMPORTED_ID_PREFIX,
  SEC_PER_MIN,
  activityLogSchema,
  createActivityLog,
  createRunLog,
  effortSchema,
  getActivityEvent,
  getRunEvent,
  guessRunFocus,
  hasValidMeasurements,
  heartRateSchema,
  runLogSchema,
  validateInput,
} from '@kilomile/domain';
import { DateTime } from 'luxon';
import { createRowError } from '../importErrors.js';
import { cleanNote } from '../text.js';
import { createEntry, requireLoggableDate } from './entries.js';

function createRecording({ distanceKm, heartRateBpm, efforts }) {
  const averageHeartRateBpm = Math.round(heartRateBpm);
  const recording = {
    ...(heartRateSchema.isValidSync(averageHeartRateBpm) && { averageHeartRateBpm }),
    ...(hasValidMeasurements({ distanceKm, recording: efforts }) && efforts),
  };
  return Object.keys(recording).length > 0 ? recording : null;
}

function createRunEntry(fields, activity, displayUnits) {
  const { distanceKm, durationSec } = activity;
  const logFields = {
    ...fields,
    focus: guessRunFocus({ durationSec }),
    distanceKm,
    durationSec: Math.round(durationSec),
    recording: createRecording(activity),
  };
  const runLog = createRunLog(validateInput(runLogSchema, logFields, displayUnits));
  return createEntry(getRunEvent(runLog), { runLog: [runLog] });
}

/** `fields` has the log's `id`, `date`, `startedAt` and `loggedAt`. */
export function createActivityEntry(fields, activity, displayUnits) {
  const { sport, distanceKm, durationSec, effort, note = '' } = activity;
  const logFields = {
    ...fields,
    effort: effortSchema.isValidSync(effort) ? effort : null,
    note: cleanNote(note),
    source: 'import',
  };
  if (sport === 'run' && distanceKm !== 0) return createRunEntry(logFields, activity, displayUnits);

  // A run without a distance keeps its time, as another activity.
  const activityLog = createActivityLog(
    validateInput(activityLogSchema, {
      ...logFields,
      type: sport === 'run' ? 'other' : sport,
      durationMin: durationSec > 0 ? Math.max(1, Math.round(durationSec / SEC_PER_MIN)) : 0,
    }),
  );
  return createEntry(getActivityEvent(activityLog), { activityLog: [activityLog] });
}

/** Returns the entry of an `activity` that a device recorded from the instant `startMs`. */
export function createRecordedEntry(activity, { zone, today, displayUnits }) {
  const start = DateTime.fromMillis(activity.startMs ?? NaN, {
    zone: activity.utcOffsetMin ?? zone,
  });
  if (!start.isValid) throw createRowError('The track has no times, so it may be a planned route.');
  requireLoggableDate(start.toISODate(), today);

  const startedAt = start.toUTC().toISO();
  const id = `${IMPORTED_ID_PREFIX}${start.toUnixInteger()}-${activity.sport}`;
  const fields = { id, date: start.toISODate(), startedAt, loggedAt: startedAt };
  return createActivityEntry(fields, activity, displayUnits);
}
