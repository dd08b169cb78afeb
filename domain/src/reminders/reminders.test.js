import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { listDates } from '../dates/dates.js';
import { calculateStreak } from '../streak/streak.js';
import {
  formatTimeOfDay,
  listCheckInReminders,
  listSessionReminders,
  listStreakReminders,
  parseReminderId,
} from './reminders.js';

const TODAY = '2027-01-06';
const WEEK = { id: '2027-01-04', startDate: '2027-01-04', state: 'active' };

function listMorningReminders(sessions) {
  return listSessionReminders({ sessions, today: TODAY, minuteOfDay: 450, distanceUnit: 'mi' });
}

function listDueTimes(reminders) {
  return reminders.map((reminder) => reminder.dueAt);
}

test('describes a planned session at the chosen time, in the athlete’s units', () => {
  const longRun = buildDatedSession('long', TODAY);
  longRun.runTarget.distanceKm = 8;

  const reminders = listMorningReminders([longRun]);

  assert.deepEqual(reminders, [
    {
      id: 'session:long',
      kind: 'session',
      dueAt: '2027-01-06T07:30:00',
      text: { title: 'Today: Long run', body: '5 mi · Zone 2' },
    },
  ]);
});

for (const state of ['inProgress', 'done', 'skipped']) {
  test(`has no reminder for a session that is ${state}`, () => {
    assert.deepEqual(listMorningReminders([buildDatedSession('upper', TODAY, { state })]), []);
  });
}

test('has one reminder for two sessions on one day', () => {
  const sessions = ['upper', 'easy'].map((focus) => buildDatedSession(focus, TODAY));

  assert.equal(listMorningReminders(sessions).length, 1);
});

test('keeps only the next 28 session reminders', () => {
  const sessions = listDates(TODAY, 70).map((date) => buildDatedSession('upper', date));

  assert.equal(listMorningReminders(sessions).at(-1).dueAt, '2027-02-02T07:30:00');
});

for (const [title, week, dates, expected] of [
  ['on the evening of the last session', WEEK, ['2027-01-08', TODAY], ['2027-01-08T19:00:00']],
  ['on Sunday in a week without sessions', WEEK, [], ['2027-01-10T19:00:00']],
  ['at no time once the week is closed', { ...WEEK, state: 'closed' }, [TODAY], []],
]) {
  test(`asks for the check-in ${title}`, () => {
    const sessions = dates.map((date) => buildDatedSession('upper', date));

    const reminders = listCheckInReminders({ weeks: [week], sessions, today: TODAY });

    assert.deepEqual(listDueTimes(reminders), expected);
  });
}

for (const [title, activeDates, expected] of [
  ['has no streak reminder without a streak', [], []],
  ['reminds only tomorrow once today counts', [TODAY], ['2027-01-07T20:00:00']],
  [
    'reminds today and tomorrow while a freeze can cover today',
    ['2027-01-05'],
    ['2027-01-06T20:00:00', '2027-01-07T20:00:00'],
  ],
  ['reminds only today when no freeze is left', ['2027-01-03'], ['2027-01-06T20:00:00']],
]) {
  test(title, () => {
    const streak = calculateStreak({ activeDates, today: TODAY });

    assert.deepEqual(listDueTimes(listStreakReminders({ streak, today: TODAY })), expected);
  });
}

test('parses a subject id that contains colons', () => {
  assert.deepEqual(parseReminderId('session:2027-01-04:2'), {
    kind: 'session',
    subjectId: '2027-01-04:2',
  });
});

for (const [minuteOfDay, expected] of [
  [0, '12:00 am'],
  [450, '7:30 am'],
  [1425, '11:45 pm'],
]) {
  test(`formats minute ${minuteOfDay} of the day as ${expected}`, () => {
    assert.equal(formatTimeOfDay(minuteOfDay), expected);
  });
}
