import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildActiveWeek, buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { listMoveDates, listMoveOptions } from './moveOptions.js';

const WEEK = buildActiveWeek({ minutesPerDay: 60 });

function getFridayOption(session, otherSessions, week = WEEK) {
  const sessions = [session, ...otherSessions];
  return listMoveOptions({ session, sessions, week, today: DATES.friday })[0];
}

function getExchangeOption(date, session, otherSessions, week = WEEK) {
  const sessions = [session, ...otherSessions];
  const options = listMoveOptions({
    session,
    sessions,
    week,
    today: DATES.tuesday,
    exchangesDays: true,
  });
  return options.find((option) => option.date === date);
}

test('offers the other days of the week from today', () => {
  const session = buildDatedSession('easy', DATES.saturday);

  assert.deepEqual(listMoveDates(session, DATES.friday), ['2027-01-08', '2027-01-10']);
});

test('offers no day for a planned session of a past week', () => {
  assert.deepEqual(listMoveDates(buildDatedSession('easy', DATES.lastSunday), DATES.sunday), []);
});

test('offers the current week for an added session of a past week', () => {
  const session = buildDatedSession('easy', DATES.lastSunday, { weekId: null });

  assert.deepEqual(listMoveDates(session, DATES.sunday), ['2027-01-10']);
});

test('marks a free day as fine', () => {
  assert.equal(getFridayOption(buildDatedSession('easy', DATES.monday), []).status, 'fine');
});

test('names the rule that a day breaks', () => {
  const longRun = buildDatedSession('long', DATES.saturday);

  const { title } = getFridayOption(buildDatedSession('lower', DATES.monday), [longRun]);

  assert.equal(title, 'Heavy legs before a key run');
});

test('does not count missed leg work against a long run', () => {
  const missedLift = buildDatedSession('lower', DATES.thursday);

  const { status } = getFridayOption(buildDatedSession('long', DATES.saturday), [missedLift]);

  assert.equal(status, 'fine');
});

test('adds the minutes of the sessions already on the day', () => {
  const tempoRun = buildDatedSession('tempo', DATES.friday);

  assert.deepEqual(getFridayOption(buildDatedSession('easy', DATES.monday), [tempoRun]), {
    date: '2027-01-08',
    dayText: 'Same day as Tempo run',
    exchangedSession: null,
    status: 'exceedsMinutes',
    title: 'Too few minutes',
    message: 'Friday needs 80 min. You have 60.',
  });
});

test('uses the minutes of an overridden week', () => {
  const week = { ...WEEK, override: { minutesPerDay: 30 } };

  const { status } = getFridayOption(buildDatedSession('easy', DATES.monday), [], week);

  assert.equal(status, 'exceedsMinutes');
});

test('exchanges days with a planned session, without adding its minutes', () => {
  const tempoRun = buildDatedSession('tempo', DATES.friday);

  assert.deepEqual(
    getExchangeOption(DATES.friday, buildDatedSession('easy', DATES.tuesday), [tempoRun]),
    {
      date: '2027-01-08',
      dayText: 'Swap with Tempo run',
      exchangedSession: tempoRun,
      status: 'fine',
      title: 'Fine',
      message: null,
    },
  );
});

test('names the rule that the other session of an exchange breaks', () => {
  const otherSessions = [
    buildDatedSession('lower', DATES.tuesday),
    buildDatedSession('long', DATES.saturday),
  ];

  const { message } = getExchangeOption(
    DATES.tuesday,
    buildDatedSession('upper', DATES.friday),
    otherSessions,
  );

  assert.equal(message, 'Lower body on Friday leaves your legs tired for Long run on Saturday.');
});

test('checks the minutes of the day that the other session of an exchange gets', () => {
  const week = buildActiveWeek({ minutesPerDay: 60, minutesByDay: { 5: 120 } });
  const longRun = buildDatedSession('long', DATES.saturday, { durationMin: 90 });

  const { message } = getExchangeOption(
    DATES.saturday,
    buildDatedSession('easy', DATES.tuesday),
    [longRun],
    week,
  );

  assert.equal(message, 'Tuesday needs 90 min. You have 60.');
});

for (const [description, fromDate, otherSession] of [
  ['into a day that has passed', DATES.monday, buildDatedSession('upper', DATES.tuesday)],
  [
    'with a started session',
    DATES.friday,
    buildDatedSession('upper', DATES.tuesday, { state: 'inProgress' }),
  ],
  ['with a race', DATES.friday, buildDatedSession('long', DATES.tuesday, { focus: 'race' })],
]) {
  test(`offers no exchange ${description}`, () => {
    const option = getExchangeOption(DATES.tuesday, buildDatedSession('easy', fromDate), [
      otherSession,
    ]);

    assert.equal(option.exchangedSession, null);
  });
}

test('sets no limit on the minutes of a rest day', () => {
  const week = { ...WEEK, override: { availableDays: [0, 5] } };
  const longRun = buildDatedSession('long', DATES.saturday, { durationMin: 90 });

  assert.equal(getFridayOption(longRun, [], week).status, 'fine');
});

for (const [focus, otherFocus, expectedTitle] of [
  ['full', 'full', 'Same muscles twice'],
  ['upper', 'full', 'Same muscles twice'],
  ['upper', 'lower', 'Fine'],
]) {
  test(`marks ${focus} body on the day of ${otherFocus} body as "${expectedTitle}"`, () => {
    const otherLift = buildDatedSession(otherFocus, DATES.friday, { id: 'other' });

    const { title } = getFridayOption(buildDatedSession(focus, DATES.monday), [otherLift]);

    assert.equal(title, expectedTitle);
  });
}
