import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COURSES, addNoise, buildFixes, moveFix } from '@kilomile/test/factories/tracks.js';
import { calculateTrackDistanceKm } from './track.js';

// Unless a test says otherwise, a track is run due north at 3 m/s.

function measureM(fixes, precisionM = 10) {
  return Math.round((calculateTrackDistanceKm(fixes) * 1000) / precisionM) * precisionM;
}

test('measures nothing without fixes', () => {
  assert.equal(calculateTrackDistanceKm([]), 0);
});

test('measures a clean track to the metre', () => {
  assert.equal(measureM(buildFixes({ endSec: 333 }), 1), 999);
});

for (const [age, timestampMs] of [
  ['a second', -1000],
  ['ten minutes', -600_000],
]) {
  test(`drops a cached first fix that is 2 km away and ${age} old`, () => {
    const fixes = buildFixes({ endSec: 300 });
    const cachedFix = { ...moveFix(fixes[0], { eastM: 2000 }), timestampMs };

    assert.equal(measureM([cachedFix, ...fixes]), 900);
  });
}

test('adds nothing for one fix that jumps 120 m', () => {
  const fixes = buildFixes({ endSec: 300 });

  assert.equal(measureM(fixes.with(150, moveFix(fixes[150], { eastM: 120 }))), 900);
});

test('adds nothing for a lasting jump of 120 m', () => {
  const laterFixes = buildFixes({ startSec: 151, endSec: 300 }).map((fix) =>
    moveFix(fix, { eastM: 120 }),
  );

  assert.equal(measureM([...buildFixes({ endSec: 150 }), ...laterFixes]), 900);
});

for (const [kind, correlation] of [
  ['jitter', 0],
  ['drift', 0.95],
]) {
  test(`adds nothing for ten minutes of ${kind} while standing`, () => {
    const fixes = addNoise(buildFixes({ endSec: 600, speedMPerSec: 0 }), {
      deviationM: 4,
      correlation,
    });

    assert.equal(calculateTrackDistanceKm(fixes), 0);
  });
}

test('adds nothing for jitter during a stop in the middle of a run', () => {
  const stopFixes = buildFixes({ startSec: 151, endSec: 269, startM: 450, speedMPerSec: 0 });
  const fixes = [
    ...buildFixes({ endSec: 150 }),
    ...addNoise(stopFixes, { deviationM: 3 }),
    ...buildFixes({ startSec: 270, endSec: 420, startM: 450 }),
  ];

  assert.equal(measureM(fixes), 900);
});

test('counts the U-turns of ten lengths of a 90 m hill', () => {
  const getHillPosition = (distanceM) => [0, Math.abs((distanceM % 180) - 90)];

  assert.equal(measureM(buildFixes({ endSec: 300, course: getHillPosition })), 900);
});

test('bridges two minutes without a fix at a plausible speed', () => {
  const fixes = [...buildFixes({ endSec: 90 }), ...buildFixes({ startSec: 210, endSec: 300 })];

  assert.equal(measureM(fixes), 900);
});

test('does not bridge 2 km in two minutes without a fix', () => {
  const fixes = [
    ...buildFixes({ endSec: 90 }),
    ...buildFixes({ startSec: 210, endSec: 300, startM: 2270 }),
  ];

  assert.equal(measureM(fixes), 540);
});

test('ignores fixes of approximate location', () => {
  assert.equal(calculateTrackDistanceKm(buildFixes({ endSec: 300, accuracyM: 2000 })), 0);
});

test('measures a track that crosses the antimeridian', () => {
  const fixes = addNoise(
    buildFixes({ endSec: 300, longitude: 179.995, course: (distanceM) => [distanceM, 0] }),
    {
      deviationM: 2,
    },
  ).map((fix) => ({ ...fix, longitude: ((fix.longitude + 180) % 360) - 180 }));

  assert.equal(measureM(fixes, 50), 900);
});

/** Returns the relative errors on half-hour runs of each course and speed, in ascending order. */
function listNoisyTrackErrors({ noiseOptions, accuracyM, noisyIndexes = [0, Infinity] }) {
  const runs = noiseOptions.flatMap((noise) =>
    Object.values(COURSES).flatMap((course) =>
      [2.2, 3, 4.5].map((speedMPerSec) => ({ noise, course, speedMPerSec })),
    ),
  );
  return runs
    .map(({ noise, ...run }, index) => {
      const cleanFixes = buildFixes({ endSec: 1800, accuracyM, ...run });
      const noisyFixes = addNoise(cleanFixes.slice(...noisyIndexes), { ...noise, seed: index + 1 });
      const fixes = cleanFixes.toSpliced(noisyIndexes[0], noisyFixes.length, ...noisyFixes);
      return Math.abs(measureM(fixes, 1) / (1800 * run.speedMPerSec) - 1);
    })
    .sort((first, second) => first - second);
}

const SCATTER_OPTIONS = [1, 2, 3, 5, 8].map((deviationM) => ({ deviationM }));
const DRIFT_OPTIONS = [2, 3, 5].flatMap((deviationM) =>
  [0.9, 0.98].map((correlation) => ({ deviationM, correlation })),
);

for (const [kind, tracks] of [
  ['scatter', { noiseOptions: SCATTER_OPTIONS, accuracyM: 5 }],
  ['drift and report an accuracy of 5 m', { noiseOptions: DRIFT_OPTIONS, accuracyM: 5 }],
  [
    'drift for eight minutes',
    { noiseOptions: DRIFT_OPTIONS, accuracyM: 5, noisyIndexes: [900, 1380] },
  ],
  ['drift and report an accuracy of 10 m', { noiseOptions: DRIFT_OPTIONS, accuracyM: 10 }],
]) {
  test(`is within 1% at the median on tracks that ${kind}`, () => {
    const errors = listNoisyTrackErrors(tracks);
    const medianError = errors[Math.floor(errors.length / 2)];

    assert.ok(medianError <= 0.01, `the median error is ${medianError}`);
  });

  test(`is within 3.5% on all tracks that ${kind}`, () => {
    const maxError = listNoisyTrackErrors(tracks).at(-1);

    assert.ok(maxError <= 0.035, `the largest error is ${maxError}`);
  });
}
