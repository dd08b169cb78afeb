import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRecoveryChanges, buildSessionChanges } from '@kilomile/test/factories/activity.js';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { DATES, buildActiveWeek } from '@kilomile/test/factories/calendar.js';
import { buildEasyRun, buildLifterRecords } from '@kilomile/test/factories/workouts.js';
import { createUpsert, mergeChanges } from '../records/records.js';
import { createStreakCheckpoint } from '../streak/streak.js';
import { listWidgetEntries } from './widgetEntries.js';

const WEEK = createUpsert('week', buildActiveWeek());
const MONDAY_RUN = createUpsert('session', buildEasyRun());
const TWO_ACTIVE_DAYS = buildRecoveryChanges([DATES.lastSunday, DATES.monday]);

function listEntries(...changes) {
  return listWidgetEntries({
    records: mergeChanges(buildLifterRecords(), changes.flat()),
    today: TODAY,
    checkpoint: createStreakCheckpoint({ activeDates: [], date: '2026-12-21' }),
  });
}

const listTexts = ({ overline, title, detail }) => [overline, title, detail];

test('shows today’s run', () => {
  const [entry] = listEntries(WEEK, MONDAY_RUN);

  assert.deepEqual(listTexts(entry), ['Monday', 'Easy run', '5 km · Zone 2']);
});

test('shows a rest day with the next session', () => {
  const [entry] = listEntries(WEEK, buildSessionChanges({ date: DATES.tuesday }));

  assert.deepEqual(listTexts(entry), ['Monday', 'Rest day', 'Tomorrow: Upper body']);
});

test('holds tomorrow’s session in the entry for tomorrow', () => {
  const [, entry] = listEntries(WEEK, MONDAY_RUN, buildSessionChanges({ date: DATES.tuesday }));

  assert.deepEqual([entry.date, entry.title], ['2027-01-05', 'Upper body']);
});

test('moves to the second session of a day once the first is done', () => {
  const [entry] = listEntries(
    WEEK,
    MONDAY_RUN,
    buildSessionChanges({ date: TODAY, state: 'done' }),
  );

  assert.deepEqual([entry.overline, entry.title], ['Monday · 2 of 2', 'Easy run']);
});

test('marks a day whose sessions are done', () => {
  const [entry] = listEntries(WEEK, buildSessionChanges({ date: TODAY, state: 'done' }));

  assert.deepEqual([entry.tone, entry.overline], ['done', 'Monday · Done']);
});

test('leaves out a skipped session', () => {
  const [entry] = listEntries(WEEK, buildSessionChanges({ date: TODAY, state: 'skipped' }));

  assert.equal(entry.title, 'Rest day');
});

test('calls no day a rest day without a plan', () => {
  assert.equal(listEntries()[0].title, 'Nothing planned');
});

test('holds the streak through two freezes, and ends it after the third missed day', () => {
  const streakTexts = listEntries(TWO_ACTIVE_DAYS).map((entry) => entry.streakText);

  assert.deepEqual(streakTexts.slice(0, 5), ['2 days', '2 days', '2 days', '2 days', '0 days']);
});

test('counts today as active, and tomorrow not yet', () => {
  const [todayEntry, tomorrowEntry] = listEntries(TWO_ACTIVE_DAYS);

  assert.deepEqual([todayEntry.isDayActive, tomorrowEntry.isDayActive], [true, false]);
});

test('marks each day of the week', () => {
  const [{ days }] = listEntries(WEEK, MONDAY_RUN, buildSessionChanges({ date: DATES.wednesday }));

  assert.deepEqual(
    days.map(({ icon }) => icon),
    ['run', 'rest', 'lift', 'rest', 'rest', 'rest', 'rest'],
  );
});

test('asks for the app to be opened after a week', () => {
  const { date, title, streakText } = listEntries(WEEK, TWO_ACTIVE_DAYS).at(-1);

  assert.deepEqual([date, title, streakText], ['2027-01-11', 'Open Kilomile', '']);
});

test('holds no null or undefined, which iOS cannot store', () => {
  const json = JSON.stringify(listEntries(WEEK, MONDAY_RUN), (key, value) => value ?? null);

  assert.doesNotMatch(json, /null/);
});
