import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRepeatedEvents, pairDuplicateEvents } from './duplicateEvents.js';

const DATE = '2026-12-01';
const RUN = {
  sport: 'run',
  date: DATE,
  startedAt: `${DATE}T07:00:00Z`,
  durationSec: 1800,
  distanceKm: 5,
  exerciseIds: [],
};
const TYPED_RUN = { ...RUN, startedAt: null };
const EVENING_RUN = { ...RUN, startedAt: `${DATE}T19:00:00Z` };
const WORKOUT = { ...RUN, sport: 'lift', exerciseIds: ['back-squat', 'bench-press', 'pull-up'] };
const EVENING_WORKOUT = { ...WORKOUT, startedAt: `${DATE}T19:00:00Z` };

const PAIR_CASES = [
  ['one run on two watches', RUN, { ...RUN, startedAt: `${DATE}T07:00:03Z`, distanceKm: 5.1 }, 1],
  ['one run dated in two time zones', RUN, { ...RUN, date: '2026-11-30' }, 1],
  ['two equal runs on one day', RUN, EVENING_RUN, 0],
  ['a run and the next one a minute later', RUN, { ...RUN, startedAt: `${DATE}T07:31:00Z` }, 0],
  ['a recorded and a typed run within 10 %', RUN, { ...TYPED_RUN, distanceKm: 5.5 }, 1],
  ['a recorded run and a longer typed one', RUN, { ...TYPED_RUN, distanceKm: 5.6 }, 0],
  ['a recorded run and one typed for the next day', RUN, { ...TYPED_RUN, date: '2026-12-02' }, 0],
  ['a recorded run and one marked done', RUN, { ...TYPED_RUN, distanceKm: 8, isAssumed: true }, 1],
  ['a run during a workout', RUN, WORKOUT, 0],
  ['a workout and its activity on a watch', WORKOUT, { ...RUN, sport: 'other' }, 1],
  [
    'a workout and its copy typed that evening',
    WORKOUT,
    { ...EVENING_WORKOUT, exerciseIds: ['back-squat', 'bench-press'] },
    1,
  ],
  [
    'two workouts that share one exercise',
    WORKOUT,
    { ...EVENING_WORKOUT, exerciseIds: ['pull-up'] },
    0,
  ],
  [
    'a recorded and a typed ride',
    { ...RUN, sport: 'ride' },
    { ...TYPED_RUN, sport: 'ride', durationSec: 2100 },
    1,
  ],
];

for (const [description, newEvent, storedEvent, expectedCount] of PAIR_CASES) {
  test(`finds ${expectedCount} duplicates in ${description}`, () => {
    const pairs = pairDuplicateEvents(
      [{ ...newEvent, id: 'new' }],
      [{ ...storedEvent, id: 'stored' }],
    );

    assert.equal(pairs.size, expectedCount);
  });
}

test('pairs one typed run with only one of two recorded runs', () => {
  const newEvents = [
    { ...RUN, id: 'morning' },
    { ...EVENING_RUN, id: 'evening' },
  ];

  assert.equal(pairDuplicateEvents(newEvents, [{ ...TYPED_RUN, id: 'typed' }]).size, 1);
});

test('pairs a stored workout by its id before its exercises', () => {
  const morning = { ...WORKOUT, id: 'morning' };

  const pairs = pairDuplicateEvents([{ ...EVENING_WORKOUT, id: 'evening' }, morning], [morning]);

  assert.deepEqual([...pairs.keys()], [morning]);
});

test('lists the shorter of two simultaneous runs as repeated', () => {
  const longerRun = { ...RUN, startedAt: `${DATE}T07:00:03Z`, durationSec: 3600 };

  assert.deepEqual(listRepeatedEvents([longerRun, EVENING_RUN, RUN]), [RUN]);
});
