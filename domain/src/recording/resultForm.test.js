import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildRunLog } from '@kilomile/test/factories/calendar.js';
import { buildGuidedSession, buildOpenRun } from '@kilomile/test/factories/recordedRuns.js';
import {
  createRecordSet,
  createRecordedRunOperation,
  createUpsert,
  findSimilarRunLog,
  getRecordedRunDefaults,
} from '../index.js';

const session = buildGuidedSession();
const VALUES = { actualKm: 2.5, actualSec: 900, date: session.date, focus: session.focus };

/** Saves a run that started at timestamp 0, while its session has a log with `logFields`. */
function getSavedLogId(logFields) {
  const records = createRecordSet([createUpsert('runLog', buildRunLog(session, logFields))]);
  const { payload } = createRecordedRunOperation(VALUES, {
    openRun: buildOpenRun({ session }),
    measurements: { recording: null, route: null },
    loggedAt: NOW,
    records,
  });
  return payload.session?.id ?? payload.id;
}

test('saves a free run if a run from another time has filled the session meanwhile', () => {
  assert.equal(getSavedLogId({ startedAt: '1970-01-01T06:00:00.000Z' }), 'recorded-run');
});

for (const [logName, logFields] of [
  ['a watch’s copy of the run', { startedAt: '1970-01-01T00:01:00.000Z' }],
  ['the same run typed on another phone', { distanceKm: 2.6 }],
  ['the assumed figures of a session marked done', { isAssumed: true, distanceKm: 8 }],
]) {
  test(`replaces ${logName}`, () => {
    assert.equal(getSavedLogId(logFields), 'guided-run');
  });
}

test('calls a free run of 90 minutes a long run', () => {
  const { focus } = getRecordedRunDefaults(buildOpenRun(), { durationSec: 5400, recording: null });

  assert.equal(focus, 'long');
});

for (const [title, logFields, typedSession, expectedId] of [
  ['finds a run of that day within 10%', { distanceKm: 2.7 }, undefined, 'guided-run'],
  ['ignores a longer run', { distanceKm: 2.8 }, undefined, undefined],
  ['ignores a run that was only marked done', { isAssumed: true }, undefined, undefined],
  ['ignores the log of another planned run', { distanceKm: 2.5 }, { id: 'other' }, undefined],
]) {
  test(`findSimilarRunLog ${title}`, () => {
    const runLogs = [buildRunLog(session, logFields)];

    assert.equal(findSimilarRunLog(VALUES, { session: typedSession, runLogs })?.id, expectedId);
  });
}
