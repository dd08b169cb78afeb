import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

// Files in the formats of other apps. Each builder takes the fields that differ from its defaults.

const STRONG_ROW = {
  Date: '2026-12-01 18:00:00',
  'Workout Name': 'Push',
  Duration: '1h 5m',
  'Exercise Name': 'Bench Press (Barbell)',
  'Set Order': 1,
  'Weight (kg)': 80,
  Reps: 5,
  'Distance (km)': 0,
  Seconds: 0,
  Notes: '',
  'Workout Notes': '',
  RPE: '',
};

const HEVY_ROW = {
  title: 'Push',
  start_time: '1 Dec 2026, 18:00',
  end_time: '1 Dec 2026, 19:05',
  description: '',
  exercise_title: 'Bench Press (Barbell)',
  superset_id: '',
  exercise_notes: '',
  set_index: 0,
  set_type: 'normal',
  weight_kg: 80,
  reps: 5,
  distance_km: '',
  duration_seconds: '',
  rpe: '',
};

const STRAVA_ROW = {
  'Activity Date': 'Dec 1, 2026, 7:00:00 AM',
  'Activity Name': 'River loop',
  'Activity Type': 'Run',
  'Displayed Distance': '3.11',
  'Elapsed Time': 1900,
  'Moving Time': 1800,
  Distance: 5000,
  'Average Heart Rate': '',
  'Perceived Exertion': '',
};

const TRACK_START = '2026-12-01T07:00:00Z';
// One degree of latitude is 111.195 km.
const DEGREES_PER_METRE = 1 / 111_195;

function quoteCell(value) {
  return /[",;\r\n]/.test(value) ? `"${value.replaceAll('"', '""')}"` : value;
}

function buildCsv(defaults, rows, delimiter = ',') {
  const lines = [
    Object.keys(defaults),
    ...rows.map((row) => Object.values({ ...defaults, ...row })),
  ];
  return lines.map((cells) => `${cells.map(quoteCell).join(delimiter)}\n`).join('');
}

export function buildStrongCsv(rows = [{}], delimiter) {
  return buildCsv(STRONG_ROW, rows, delimiter);
}

export function buildHevyCsv(rows = [{}]) {
  return buildCsv(HEVY_ROW, rows);
}

/** Like Strava's, the file has two columns named Distance. */
export function buildStravaCsv(rows = [{}]) {
  return buildCsv(STRAVA_ROW, rows).replace('Displayed Distance', 'Distance');
}

/** Returns `[elapsedSec, distanceM]` every 10 s of a steady run due north. */
export function listTrackPoints({ fromSec = 0, fromM = 0, metresPerSec = 3 } = {}) {
  return Array.from({ length: 61 }, (_, index) => [
    fromSec + index * 10,
    fromM + index * 10 * metresPerSec,
  ]);
}

function formatPointTime(elapsedSec) {
  return new Date(Date.parse(TRACK_START) + elapsedSec * 1000).toISOString();
}

export function buildGpx({ type = 'running', segments = [listTrackPoints()] } = {}) {
  const formatPoint = ([elapsedSec, distanceM]) =>
    `<trkpt lat="${distanceM * DEGREES_PER_METRE}" lon="0"><time>${formatPointTime(elapsedSec)}</time>
      <extensions><x:TrackPointExtension><x:hr>150</x:hr></x:TrackPointExtension></extensions></trkpt>`;
  const segmentsXml = segments.map(
    (points) => `<trkseg>${points.map(formatPoint).join('')}</trkseg>`,
  );
  return `<?xml version="1.0"?><gpx><trk><type>${type}</type>${segmentsXml.join('')}</trk></gpx>`;
}

/** The points have no positions, as on a treadmill. */
export function buildTcx({ lapSec = 590, lapM = 1850 } = {}) {
  const pointsXml = listTrackPoints().map(
    ([elapsedSec, distanceM]) =>
      `<Trackpoint><Time>${formatPointTime(elapsedSec)}</Time><DistanceMeters>${distanceM}</DistanceMeters></Trackpoint>`,
  );
  return `<TrainingCenterDatabase><Activities><Activity Sport="Running"><Lap StartTime="${TRACK_START}">
    <TotalTimeSeconds>${lapSec}</TotalTimeSeconds><DistanceMeters>${lapM}</DistanceMeters>
    <Track>${pointsXml.join('')}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;
}

/** Returns a run of 30 minutes at 150 bpm. The numbers are those of FIT's messages and fields. */
export function buildFit({ startedAt = TRACK_START, distanceM = 5000, utcOffsetMin = 0 } = {}) {
  const timestamp = FitEncoder.toFitTimestamp(new Date(startedAt));
  const createUint32 = (number, value) => ({
    number,
    size: 4,
    baseType: FitBaseType.Uint32,
    value,
  });
  const sessionFields = {
    startTime: createUint32(2, timestamp),
    sport: { number: 5, size: 1, baseType: FitBaseType.Enum, value: 1 },
    timerMs: createUint32(8, 1_800_000),
    distanceCm: createUint32(9, distanceM * 100),
    heartRate: { number: 16, size: 1, baseType: FitBaseType.Uint8, value: 150 },
  };
  const activityFields = {
    timestamp: createUint32(253, timestamp),
    localTimestamp: createUint32(5, timestamp + utcOffsetMin * 60),
  };
  const encoder = new FitEncoder();
  encoder.writeMessage(18, Object.values(sessionFields));
  encoder.writeMessage(34, Object.values(activityFields));
  return Buffer.from(encoder.close());
}
