import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLift, buildRun, buildSetLogs } from '@kilomile/test/factories/reviewRecords.js';
import { METRIC_UNITS } from '../units/units.js';
import { listHeadlineStats } from './sessionStats.js';

const FINISHED_LIFT = buildLift({ state: 'done' });

const CASES = [
  {
    title: 'a planned lift',
    session: buildLift(),
    expected: ['1 exercise', '4 sets', '17 minutes'],
  },
  {
    title: 'a finished lift',
    session: FINISHED_LIFT,
    setLogs: buildSetLogs(FINISHED_LIFT, 3),
    expected: ['1 exercise', '3 sets', '1,440 kg lifted'],
  },
  {
    title: 'a planned run',
    session: buildRun(),
    expected: ['50 minutes', '8 km', '6:15 per km'],
  },
  {
    title: 'a planned run in miles',
    session: buildRun(),
    units: { distanceUnit: 'mi' },
    expected: ['50 minutes', '5 miles', '10:04 per mile'],
  },
  {
    title: 'a logged run in miles',
    session: buildRun({ state: 'done' }),
    runLog: { distanceKm: 8.04672, durationSec: 3000 },
    units: { distanceUnit: 'mi' },
    expected: ['5 miles', '50:00 time', '10:00 per mile'],
  },
  {
    title: 'a race',
    session: buildRun({ focus: 'race' }),
    expected: ['8 km', '50:00 target', '6:15 per km'],
  },
];

for (const { title, session, runLog, setLogs = [], units = METRIC_UNITS, expected } of CASES) {
  test(`lists the figures of ${title}`, () => {
    const stats = listHeadlineStats({
      session,
      setLogs,
      runLog,
      thresholdPaceSecPerKm: 318,
      units,
    });

    assert.deepEqual(
      stats.map(({ value, label }) => `${value} ${label}`),
      expected,
    );
  });
}
