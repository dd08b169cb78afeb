import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import {
  buildFit,
  buildGpx,
  buildStravaCsv,
  buildStrongCsv,
  buildTcx,
  listTrackPoints,
} from '@kilomile/test/factories/historyFiles.js';
import { parseHistory, pickFields } from '@kilomile/test/server/parseHistory.js';

const START = '2026-12-01T07:00:00.000Z';
const ROWS = [{ Notes: 'Slow, with a pause' }, { Reps: 4 }];
const STRONG_CSV = buildStrongCsv(ROWS);

const VARIATIONS = [
  ['gzip', gzipSync(STRONG_CSV)],
  ['a byte order mark', `\uFEFF${STRONG_CSV}`],
  ['mixed line endings', STRONG_CSV.replace('\n', '\r\n')],
  ['no final line ending', STRONG_CSV.trimEnd()],
  ['semicolons', buildStrongCsv(ROWS, ';')],
  ['tabs', buildStrongCsv(ROWS, '\t')],
  ['a title above the header', `My workouts\n\n${STRONG_CSV}`],
  ['empty rows', `${STRONG_CSV}\n,,,\n`],
];

for (const [description, file] of VARIATIONS) {
  test(`reads the sets of a CSV file with ${description}`, async () => {
    const { setLogs, skippedRows } = await parseHistory(file);

    assert.deepEqual(
      setLogs.map((setLog) => setLog.reps),
      [5, 4],
    );
    assert.deepEqual(skippedRows, []);
  });
}

const REFUSALS = [
  ['an empty file', '', /is empty/],
  ['a header without rows', buildStrongCsv([]), /no workouts or activities/],
  [
    'another table',
    'Date,Payee,Amount\n2026-12-01,Gym,30\n',
    /isn’t a file that Kilomile can read/,
  ],
  ['a web page', '<html><body>Sign in</body></html>', /isn’t a file that Kilomile can read/],
  ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), /isn’t a CSV, GPX, TCX or FIT file/],
  ['a zip archive', 'PK\x03\x04', /Unzip it/],
  ['an export without a column', STRONG_CSV.replace('Reps', 'Count'), /lacks the column “Reps”/],
  ['a file without a valid row', buildStrongCsv([{ Date: '46357' }]), /Row 2: The date “46357”/],
  ['a CSV file that ends within a row', STRONG_CSV.slice(0, -12), /cut off/],
  [
    'a CSV file that ends within quotes',
    STRONG_CSV.slice(0, STRONG_CSV.indexOf('pause')),
    /cut off/,
  ],
  ['a table of over 400,000 rows', STRONG_CSV + '\n'.repeat(400_000), /up to 400,000 rows/],
  ['a table with 1,001 short rows', STRONG_CSV + 'a,b\n'.repeat(1001), /damaged/],
  ['a truncated GPX file', buildGpx().slice(0, 3000), /cut off/],
  ['a truncated FIT file', buildFit().subarray(0, 40), /cut off/],
  ['a FIT file with a changed byte', buildFit().fill(7, 42, 43), /damaged/],
  ['a truncated gzip file', gzipSync(STRONG_CSV).subarray(0, 60), /cut off/],
  ['a route without times', buildGpx().replace(/<time>.*?<\/time>/g, ''), /planned route/],
  ['a file that unpacks to 26 MB', gzipSync(Buffer.alloc(26 * 1024 * 1024)), /up to 25 MB/],
];

for (const [description, file, message] of REFUSALS) {
  test(`refuses ${description}`, async () => {
    await assert.rejects(parseHistory(file), { name: 'AppError', message });
  });
}

test('skips a row whose unquoted decimal comma shifts its columns', async () => {
  const { skippedRows } = await parseHistory(STRONG_CSV.replace('80,4', '82,5,4'));

  assert.deepEqual(skippedRows, [
    { rowNumber: 3, reason: 'The row doesn’t have the file’s 12 columns.' },
  ]);
});

test('counts title lines and empty lines in the number of a skipped row', async () => {
  const { skippedRows } = await parseHistory(`My workouts\n${STRONG_CSV}\nTotal\n`);

  assert.equal(skippedRows[0].rowNumber, 6);
});

const AFTER_STOP = listTrackPoints({ fromSec: 900, fromM: 1800 });
const AFTER_TRANSFER = listTrackPoints({ fromSec: 900, fromM: 5000 });

const RUN_CASES = [
  ['the metres and moving time of Strava', buildStravaCsv(), [5, 1800]],
  ['the device distance and timer of a FIT file', buildFit(), [5, 1800]],
  ['the lap totals of a TCX file', buildTcx(), [1.85, 590]],
  ['the points of a TCX file whose laps say 0', buildTcx({ lapSec: 0, lapM: 0 }), [1.8, 600]],
  ['the points of a GPX file', buildGpx(), [1.8, 600]],
  [
    'the moving time of a GPX file with a stop',
    buildGpx({ segments: [[...listTrackPoints(), ...AFTER_STOP]] }),
    [3.6, 1200],
  ],
  [
    'nothing between two GPX segments',
    buildGpx({ segments: [listTrackPoints(), AFTER_TRANSFER] }),
    [3.6, 1200],
  ],
];

for (const [description, file, expected] of RUN_CASES) {
  test(`counts ${description}`, async () => {
    const [run] = (await parseHistory(file)).runLogs;

    assert.deepEqual([Number(run.distanceKm.toFixed(3)), run.durationSec], expected);
  });
}

test('finds the fastest kilometre inside a GPX run', async () => {
  const fastPoints = listTrackPoints({ fromSec: 600, fromM: 1800, metresPerSec: 4 });

  const { runLogs } = await parseHistory(
    buildGpx({ segments: [[...listTrackPoints(), ...fastPoints]] }),
  );

  assert.deepEqual(runLogs[0].recording.bestEfforts[0], { distance: 'oneK', durationSec: 250 });
});

for (const date of [
  'Dec 1, 2026, 7:00:00 AM',
  '1 dec. 2026 07:00:00',
  '01.12.2026, 07:00:00',
  '1 déc. 2026 à 07:00:00',
  '1 dic 2026, 7:00:00',
]) {
  test(`reads Strava's date ${date} as UTC`, async () => {
    const { runLogs } = await parseHistory(buildStravaCsv([{ 'Activity Date': date }]), {
      timeZone: 'Asia/Tokyo',
    });

    assert.equal(runLogs[0].startedAt, START);
  });
}

test('dates a run at 12:30 AM UTC on the previous evening in New York', async () => {
  const file = buildStravaCsv([{ 'Activity Date': 'Dec 2, 2026, 12:30:00 AM' }]);

  const { runLogs } = await parseHistory(file, { timeZone: 'America/New_York' });

  assert.equal(runLogs[0].date, '2026-12-01');
});

test('dates a FIT run by the local time of the watch', async () => {
  const { runLogs } = await parseHistory(buildFit({ utcOffsetMin: -600 }), {
    timeZone: 'Europe/Berlin',
  });

  assert.equal(runLogs[0].date, '2026-11-30');
});

test('keeps the name, heart rate and exertion of a Strava run', async () => {
  const file = buildStravaCsv([{ 'Average Heart Rate': 151.6, 'Perceived Exertion': '7.0' }]);
  const expected = { note: 'River loop', recording: { averageHeartRateBpm: 152 }, effort: 7 };

  const { runLogs } = await parseHistory(file);

  assert.deepEqual(pickFields(runLogs[0], expected), expected);
});

const ACTIVITY_CASES = [
  ['a Dutch ride', buildStravaCsv([{ 'Activity Type': 'Fietsrit' }]), 'ride'],
  ['an unknown sport', buildStravaCsv([{ 'Activity Type': 'Kitesurf' }]), 'other'],
  ['a run without a distance', buildStravaCsv([{ Distance: 0 }]), 'other'],
  [
    'an unnamed track at 29 km/h',
    buildGpx({ type: '', segments: [listTrackPoints({ metresPerSec: 8 })] }),
    'ride',
  ],
  ['a ski track at running pace', buildGpx({ type: 'cross_country_skiing' }), 'other'],
];

for (const [description, file, expectedType] of ACTIVITY_CASES) {
  test(`stores ${description} as the activity type ${expectedType}`, async () => {
    const { activityLogs } = await parseHistory(file);

    assert.equal(activityLogs[0].type, expectedType);
  });
}
