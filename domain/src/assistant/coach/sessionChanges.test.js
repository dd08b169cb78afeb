import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import {
  addChatExchange,
  buildChatRecords,
  decideProposal,
  findPlannedSession,
  readProposalStatus,
} from '@kilomile/test/factories/chats.js';
import { buildActivityPlan } from '@kilomile/test/factories/ownTraining.js';
import { applyRestPreferences, estimateSessionMinutes } from '../../index.js';

const MOVE_LONG_RUN = { type: 'moveSession', sessionType: 'long', toDay: 'Sunday' };
const SKIP_LONG_RUN = { type: 'skipSession', sessionType: 'long' };
const SHORTEN_LONG_RUN = { type: 'limitMinutes', sessionType: 'long', minutes: 30 };
const LOG_SWIM = { type: 'logActivity', activity: 'swim', minutes: 40, effort: 6 };

function askCoach(intent, { records = buildChatRecords({ meals: [] }), ...options } = {}) {
  return { records, message: addChatExchange(records, { assistant: 'coach', intent, ...options }) };
}

function applyIntent(intent, options) {
  const { records, message } = askCoach(intent, options);
  decideProposal(records, message);
  return { records, message, getSession: (focus) => findPlannedSession(records, focus) };
}

test('moves a session to a free day', () => {
  assert.equal(applyIntent(MOVE_LONG_RUN).getSession('long').date, '2027-01-10');
});

test('exchanges days with the session of the requested day', () => {
  const { getSession } = applyIntent({ type: 'moveSession', day: 'Friday', toDay: 'Wednesday' });

  assert.deepEqual(
    [getSession('upper').date, getSession('easy').date],
    ['2027-01-06', '2027-01-08'],
  );
});

test('offers to do both sessions on one day', () => {
  const { message } = askCoach({ type: 'moveSession', day: 'Friday', toDay: 'Wednesday' });

  const { getSession } = applyIntent(message.suggestions[0].intent);

  assert.deepEqual(
    [getSession('upper').date, getSession('easy').date],
    ['2027-01-06', '2027-01-06'],
  );
});

test('warns of a move that puts the long run after heavy legs', () => {
  const { message } = askCoach({ ...MOVE_LONG_RUN, toDay: 'Friday' });

  assert.match(message.proposal.moveSessions[0].warning, /Lower body/i);
});

test('moves next week’s session within next week', () => {
  const { message } = askCoach({ ...MOVE_LONG_RUN, week: 'next' });

  assert.equal(message.proposal.moveSessions[0].after.date, '2027-01-17');
});

test('does not move a session out of its week', () => {
  const { message } = askCoach({ ...MOVE_LONG_RUN, toDay: 'Monday' }, { today: '2027-01-08' });

  assert.match(message.text, /only to another day that is left in its own week/);
});

test('asks whether a weekday means the missed session or the next one', () => {
  const { message } = askCoach({ type: 'skipSession', day: 'Tuesday' }, { today: '2027-01-08' });

  assert.deepEqual(
    message.suggestions.map(({ text }) => text),
    ['Tue 12 Jan: Full body', 'Tue 5 Jan: Full body'],
  );
});

test('skips a session', () => {
  assert.equal(applyIntent(SKIP_LONG_RUN).getSession('long').state, 'skipped');
});

test('shortens today’s session when none is named', () => {
  const { getSession } = applyIntent(
    { type: 'limitMinutes', minutes: 30 },
    { today: '2027-01-05' },
  );

  assert.ok(estimateSessionMinutes(getSession('full')) <= 30);
});

test('shortens a workout to fit with the athlete’s longer rests', () => {
  const records = buildChatRecords({ meals: [] });
  const { exerciseSlots } = findPlannedSession(records, 'full');
  records.exercisePreference = Object.fromEntries(
    exerciseSlots.map(({ exerciseId }) => [exerciseId, { id: exerciseId, restSec: 300 }]),
  );

  const { getSession } = applyIntent(
    { type: 'limitMinutes', minutes: 45 },
    { records, today: '2027-01-05' },
  );

  const workout = applyRestPreferences(getSession('full'), records.exercisePreference);
  assert.ok(estimateSessionMinutes(workout) <= 45);
});

test('does not shorten another session in place of the started one on screen', () => {
  const records = buildChatRecords({ meals: [] });
  const session = Object.assign(findPlannedSession(records, 'full'), { state: 'inProgress' });

  const { message } = askCoach(
    { type: 'limitMinutes', minutes: 20 },
    { records, sessionId: session.id },
  );

  assert.equal(
    message.text,
    'You’ve already started tomorrow’s full body, so nothing has changed.',
  );
});

const UNUSABLE_MINUTES = [
  [0, /^How many minutes/],
  [-30, /^How many minutes/],
  [5, /^I can’t fit Saturday’s long run into 5 min/],
  [1e9, /already fits/],
];
for (const [minutes, expectedText] of UNUSABLE_MINUTES) {
  test(`proposes nothing for ${minutes} minutes`, () => {
    const { message } = askCoach({ ...SHORTEN_LONG_RUN, minutes });

    assert.equal(message.proposal, null);
    assert.match(message.text, expectedText);
  });
}

for (const intent of [MOVE_LONG_RUN, SKIP_LONG_RUN, SHORTEN_LONG_RUN]) {
  test(`Undo of ${intent.type} restores the session`, () => {
    const { records, message, getSession } = applyIntent(intent);

    decideProposal(records, message, 'undoProposal');

    assert.deepEqual(
      getSession('long'),
      findPlannedSession(buildChatRecords({ meals: [] }), 'long'),
    );
  });

  for (const changes of [{ state: 'done' }, { focus: 'easy' }, { date: '2027-01-07' }]) {
    test(`refuses ${intent.type} once the session has ${JSON.stringify(changes)}`, () => {
      const { records, message } = askCoach(intent);

      Object.assign(findPlannedSession(records, 'long'), changes);

      assert.throws(() => decideProposal(records, message), { code: 'proposal_outdated' });
    });
  }
}

test('outdates a move once its day has passed', () => {
  const { records, message } = askCoach({
    ...MOVE_LONG_RUN,
    toDay: 'Wednesday',
    exchangesDays: false,
  });

  assert.deepEqual(
    ['2027-01-06', '2027-01-07'].map((today) => readProposalStatus(records, message, today)),
    ['open', 'outdated'],
  );
});

test('logs an activity once, however often it is applied', () => {
  const { records, message } = applyIntent(LOG_SWIM);

  decideProposal(records, message);

  assert.deepEqual(
    Object.values(records.activityLog).map((log) => [
      log.date,
      log.type,
      log.durationMin,
      log.effort,
    ]),
    [[TODAY, 'swim', 40, 6]],
  );
});

test('logs an activity of a named weekday in the past', () => {
  const { message } = askCoach({ ...LOG_SWIM, day: 'Saturday' });

  assert.equal(message.proposal.logActivities[0].after.date, '2027-01-02');
});

test('deletes the activity on Undo', () => {
  const { records, message } = applyIntent(LOG_SWIM);

  decideProposal(records, message, 'undoProposal');

  assert.deepEqual(Object.keys(records.activityLog), []);
});

test('logs a planned activity with its own minutes and effort', () => {
  const records = buildChatRecords({ meals: [] });
  records.activityPlan.match = buildActivityPlan();

  applyIntent({ type: 'logActivity', activity: 'match' }, { records, today: '2027-01-06' });

  const { durationMin, effort } = records.activityLog['match:2027-01-06'];
  assert.deepEqual([durationMin, effort], [90, 8]);
});

test('says when the day already has that activity', () => {
  const { records } = applyIntent(LOG_SWIM);

  assert.match(askCoach(LOG_SWIM, { records }).message.text, /already has a logged swim/);
});

for (const fields of [
  { minutes: 0 },
  { minutes: 5000 },
  { day: 'tomorrow' },
  { activity: 'run' },
]) {
  test(`proposes no activity with ${JSON.stringify(fields)}`, () => {
    assert.equal(askCoach({ ...LOG_SWIM, ...fields }).message.proposal, null);
  });
}

const WEEK_OVERRIDES = [
  [{ type: 'planAwayWeek', equipment: ['dumbbells'] }, { equipment: ['dumbbells'] }],
  [{ type: 'planAwayWeek' }, { equipment: [] }],
  [
    { type: 'limitMinutes', minutes: 30 },
    { minutesPerDay: 30, minutesByDay: {} },
  ],
];
for (const [intent, expectedOverride] of WEEK_OVERRIDES) {
  test(`proposes an override of next week for ${JSON.stringify(intent)}`, () => {
    const { message } = askCoach({ ...intent, week: 'next' });

    const [{ weekId, after }] = message.proposal.overrideWeeks;
    assert.deepEqual([weekId, after.override], ['2027-01-11', expectedOverride]);
  });
}

test('outdates the preview of a week once its first day has passed', () => {
  const { records, message } = askCoach({ type: 'planAwayWeek', week: 'this' });

  assert.deepEqual(
    [TODAY, '2027-01-05'].map((today) => readProposalStatus(records, message, today)),
    ['open', 'outdated'],
  );
});
