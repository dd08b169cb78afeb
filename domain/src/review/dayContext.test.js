import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLift, buildRun } from '@kilomile/test/factories/reviewRecords.js';
import { describeRestContext, describeSessionContext } from './dayContext.js';

const [TUESDAY, WEDNESDAY, THURSDAY, SATURDAY] = [
  '2027-01-05',
  '2027-01-06',
  '2027-01-07',
  '2027-01-09',
];
const DEFAULT_WEEK = { phase: null };

const MATCH = { id: 'match', type: 'match', effort: 8, state: 'done' };

const SESSION_CASES = [
  {
    title: 'a hard session after a match',
    session: buildRun({ focus: 'tempo', date: WEDNESDAY }),
    activities: [{ ...MATCH, date: TUESDAY }],
    expected: 'Warm up well after yesterday’s match.',
  },
  {
    title: 'a hard session before a planned easy ride',
    session: buildRun({ focus: 'tempo', date: WEDNESDAY }),
    activities: [{ id: 'ride', type: 'ride', effort: 4, state: 'planned', date: THURSDAY }],
    expected: 'Make it count: yesterday was a day off.',
  },
  {
    title: 'heavy legs on the first day of the plan',
    session: buildLift({ focus: 'lower', date: WEDNESDAY }),
    others: [buildRun({ date: THURSDAY })],
    week: { ...DEFAULT_WEEK, index: 1, firstDate: WEDNESDAY },
    expected: 'Day one: start steady.',
  },
  {
    title: 'an upper-body lift before the long run',
    session: buildLift({ date: WEDNESDAY }),
    others: [buildRun({ focus: 'long', date: THURSDAY })],
    expected: 'Your legs rest before tomorrow’s long run.',
  },
  {
    title: 'an upper-body lift before a skipped run',
    session: buildLift({ date: WEDNESDAY }),
    others: [buildRun({ focus: 'long', date: THURSDAY, state: 'skipped' })],
    expected: 'Session 1 of 1 this week.',
  },
  {
    title: 'an easy run after heavy legs',
    session: buildRun({ date: WEDNESDAY }),
    others: [buildLift({ focus: 'lower', date: TUESDAY, state: 'done' })],
    expected: 'Keep it relaxed after yesterday’s lower-body lift.',
  },
  {
    title: 'an easy run after a missed lift',
    session: buildRun({ date: WEDNESDAY }),
    others: [buildLift({ focus: 'lower', date: TUESDAY })],
    expected: 'Session 2 of 2 this week.',
  },
  {
    title: 'heavy legs with a tempo run before the long run',
    session: buildLift({ focus: 'lower', date: WEDNESDAY }),
    others: [
      buildRun({ focus: 'tempo', date: THURSDAY }),
      buildRun({ focus: 'long', date: SATURDAY }),
    ],
    expected: 'Make it count: yesterday was a day off.',
  },
  {
    title: 'a time trial',
    session: { ...buildRun({ focus: 'interval', date: WEDNESDAY }), workoutType: 'timeTrial' },
    expected: 'Run it hard and even: it sets your next paces.',
  },
  {
    title: 'heavy legs well before the long run',
    session: buildLift({ focus: 'lower', date: WEDNESDAY }),
    others: [buildRun({ focus: 'long', date: SATURDAY })],
    expected: 'Your legs get 3 days before Saturday’s long run.',
  },
  {
    title: 'heavy legs moved to the day before intervals',
    session: buildLift({ focus: 'lower', date: WEDNESDAY }),
    others: [buildRun({ focus: 'interval', date: THURSDAY })],
    expected: 'Go easy on your legs before tomorrow’s intervals.',
  },
  {
    title: 'a long run before a rest day',
    session: buildRun({ focus: 'long', date: SATURDAY }),
    expected: 'Take your time: tomorrow is a rest day.',
  },
  {
    title: 'a session on the day before a race',
    session: buildRun({ date: WEDNESDAY }),
    others: [buildRun({ focus: 'race', date: THURSDAY })],
    expected: 'Keep it light: you race tomorrow.',
  },
  {
    title: 'a hard session in a lighter week',
    session: buildRun({ focus: 'tempo', date: WEDNESDAY }),
    week: { ...DEFAULT_WEEK, trainingState: { isLighter: true } },
    expected: 'A lighter week: finish with plenty left.',
  },
  {
    title: 'the second session of a day',
    session: buildRun({ focus: 'interval', date: WEDNESDAY }),
    others: [buildLift({ focus: 'full', date: WEDNESDAY, state: 'done' })],
    expected: 'Go by feel after today’s full-body lift.',
  },
  {
    title: 'a finished session',
    session: buildLift({ date: WEDNESDAY, state: 'done' }),
    others: [buildRun({ focus: 'tempo', date: '2027-01-13' })],
    expected: 'Nice work. Coming up: next Wednesday’s tempo run.',
  },
];

for (const {
  title,
  session,
  others = [],
  activities,
  week = DEFAULT_WEEK,
  expected,
} of SESSION_CASES) {
  test(`describes ${title}`, () => {
    const context = describeSessionContext({
      session,
      sessions: [session, ...others],
      activities,
      week,
    });

    assert.equal(context, expected);
  });
}

test('promises no rest day to an athlete without a plan', () => {
  const session = buildRun({ focus: 'tempo', date: WEDNESDAY, weekId: null });

  assert.equal(
    describeSessionContext({ session, sessions: [session] }),
    'Session 1 of 1 this week.',
  );
});

const REST_CASES = [
  {
    title: 'after the long run',
    session: buildRun({ focus: 'long', date: TUESDAY, state: 'done' }),
    expected: 'Your legs recover from yesterday’s long run.',
  },
  {
    title: 'before a race',
    session: buildRun({ focus: 'race', date: THURSDAY }),
    expected: 'Feet up and gear ready: you race tomorrow.',
  },
  {
    title: 'whose session was skipped',
    session: buildRun({ date: WEDNESDAY, state: 'skipped' }),
    expected: 'You skipped today’s easy run. Enjoy the break.',
  },
];

for (const { title, session, expected } of REST_CASES) {
  test(`describes a rest day ${title}`, () => {
    assert.equal(describeRestContext({ date: WEDNESDAY, sessions: [session] }), expected);
  });
}

test('does not call a day with a match rest', () => {
  const activities = [{ ...MATCH, date: WEDNESDAY }];

  assert.equal(
    describeRestContext({ date: WEDNESDAY, sessions: [], activities }),
    'Your match is enough for today.',
  );
});
