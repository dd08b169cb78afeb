import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildGuidedSession,
  buildOpenRun,
  buildPacedFixes,
  buildTrackedRun,
} from '@kilomile/test/factories/recordedRuns.js';
import { COURSES, addNoise, buildFixes, moveFix } from '@kilomile/test/factories/tracks.js';
import { measureRun, measureUntrackedSec } from './measurements.js';
import { finishOpenRun, pauseOpenRun, resumeOpenRun } from './openRun.js';
import { layOutRoute, runRouteSchema } from './route.js';

const INTERVAL_LEGS = [
  [300, 400],
  [180, 300],
  [120, 480],
  [180, 320],
  [120, 480],
];
// One kilometre in 6:00, one in 5:00, and half of one in 3:20.
const UNEVEN_FIXES = buildPacedFixes([
  [360, 360],
  [300, 300],
  [200, 400],
]);

function measureBatches(batches, { endSec, openRun = buildOpenRun() }) {
  return measureRun(buildTrackedRun(finishOpenRun(openRun, endSec * 1000), batches));
}

function measureIntervals(endSec) {
  const openRun = buildOpenRun({ session: buildGuidedSession() });
  return measureBatches([buildPacedFixes(INTERVAL_LEGS)], { endSec, openRun });
}

/** Runs 600 m, walks 150 m during a pause of 100 s, and runs 600 m. */
function measurePausedRun() {
  const openRun = resumeOpenRun(pauseOpenRun(buildOpenRun(), 180_000), { nowMs: 280_000 });
  const fixes = buildPacedFixes([
    [180, 300],
    [100, 1000 / 1.5],
    [180, 300],
  ]);
  return measureBatches([fixes], { endSec: 460, openRun });
}

for (const [arrival, batches] of [
  ['one by one', UNEVEN_FIXES.map((fix) => [fix])],
  [
    'late in a batch',
    [UNEVEN_FIXES.slice(0, 200), UNEVEN_FIXES.slice(500), UNEVEN_FIXES.slice(200, 500)],
  ],
  ['twice', [UNEVEN_FIXES.slice(0, 500), UNEVEN_FIXES, UNEVEN_FIXES]],
  ['out of order', [UNEVEN_FIXES.toReversed()]],
]) {
  test(`gives the same distance and splits when fixes arrive ${arrival}`, () => {
    const { measuredKm, splitsSec } = measureBatches(batches, { endSec: 860 }).recording;

    assert.deepEqual(
      { measuredKm, splitsSec },
      { measuredKm: 2.5, splitsSec: { km: [360, 300], mi: [543] } },
    );
  });
}

test('counts neither the distance nor the time of walking while paused', () => {
  const { recording, durationSec } = measurePausedRun();

  assert.deepEqual([recording.measuredKm, durationSec], [1.2, 360]);
});

test('leaves a pause out of a split', () => {
  assert.deepEqual(measurePausedRun().recording.splitsSec.km, [300]);
});

test('counts a pause in a best effort', () => {
  assert.deepEqual(measurePausedRun().recording.bestEfforts, [
    { distance: 'oneK', durationSec: 400 },
  ]);
});

test('finds the fastest kilometre between two splits', () => {
  const fixes = buildPacedFixes([
    [200, 400],
    [300, 250],
    [200, 400],
  ]);

  const { bestEfforts } = measureBatches([fixes], { endSec: 700 }).recording;

  assert.deepEqual(bestEfforts[0], { distance: 'oneK', durationSec: 250 });
});

test('sets no best effort in a car', () => {
  const fixes = buildFixes({ endSec: 200, speedMPerSec: 12 });

  assert.deepEqual(measureBatches([fixes], { endSec: 200 }).recording.bestEfforts, []);
});

test('measures the distance of each step', () => {
  const { steps } = measureIntervals(900).recording;

  assert.deepEqual(
    steps.map(({ distanceKm }) => distanceKm.toFixed(2)),
    ['0.75', '0.60', '0.25', '0.56', '0.25'],
  );
});

test('measures only the steps that were run', () => {
  const { steps } = measureIntervals(390).recording;

  assert.deepEqual(
    steps.map(({ kind, durationSec }) => [kind, durationSec]),
    [
      ['warmUp', 300],
      ['work', 90],
    ],
  );
});

test('has only a time without fixes', () => {
  assert.deepEqual(measureBatches([], { endSec: 1200 }), {
    durationSec: 1200,
    recording: null,
    route: null,
  });
});

for (const [title, fixes, expectedSec] of [
  ['before the first fix and after the last', buildFixes({ startSec: 40, endSec: 400 }), 240],
  [
    'not in a bridged gap',
    [...buildFixes({ endSec: 9 }), ...buildFixes({ startSec: 590, endSec: 600 })],
    0,
  ],
  ['throughout approximate fixes', buildFixes({ endSec: 600, accuracyM: 2000 }), 600],
]) {
  test(`counts untracked time ${title}`, () => {
    assert.equal(measureUntrackedSec(finishOpenRun(buildOpenRun(), 600_000), fixes), expectedSec);
  });
}

test('marks the work steps on the route', () => {
  assert.deepEqual(
    measureIntervals(900).route.map(({ isWork }) => isWork),
    [false, true, false, true, false],
  );
});

test('leaves a wrong first fix off the route', () => {
  const [firstFix, ...fixes] = buildFixes({ endSec: 300 });

  const { route } = measureBatches([[moveFix(firstFix, { eastM: 2000 }), ...fixes]], {
    endSec: 300,
  });

  assert.deepEqual(route, [
    {
      isWork: false,
      coordinates: [
        [-30, 45.00003],
        [-30, 45.00809],
      ],
    },
  ]);
});

test('simplifies four hours of laps to a route that can be saved', () => {
  const fixes = addNoise(buildFixes({ endSec: 14_400, course: COURSES.laps }), { deviationM: 2 });

  const { route } = measureBatches([fixes], { endSec: 14_400 });

  assert.equal(runRouteSchema.isValidSync(route), true);
});

test('draws a route north up, centred in its box', () => {
  const route = [
    {
      isWork: false,
      coordinates: [
        [-30, 45],
        [-30, 45.01],
      ],
    },
  ];

  const { lines } = layOutRoute(route, { width: 300, height: 200, padding: 20 });

  assert.equal(lines[0].path, 'M150 180L150 20');
});
