import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { DATES, buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { findCurrentSession } from './currentSession.js';

function buildNamedLift(id, date, overrides) {
  return buildDatedSession('full', date, { id, ...overrides });
}

const LAST_WEEK = buildNamedLift('lastWeek', DATES.lastSunday);
const MISSED_MONDAY = buildNamedLift('monday', DATES.monday);
const MISSED_TUESDAY = buildNamedLift('tuesday', DATES.tuesday);
const STARTED = buildNamedLift('started', DATES.thursday, { state: 'inProgress', startedAt: NOW });
const PLANNED = buildNamedLift('planned', DATES.friday);
const DONE = buildNamedLift('done', DATES.friday, { state: 'done', startedAt: NOW });
const SKIPPED = buildNamedLift('skipped', DATES.friday, { state: 'skipped' });
const UPCOMING = buildNamedLift('upcoming', DATES.sunday);
const NEXT_WEEK = buildNamedLift('nextWeek', DATES.nextMonday);
const RUN = buildDatedSession('easy', DATES.friday);

for (const [title, sessions, expectedId] of [
  ['a workout in progress to today’s', [PLANNED, STARTED], 'started'],
  ['today’s planned session to today’s finished one', [DONE, PLANNED], 'planned'],
  ['today’s finished session to the next', [UPCOMING, DONE], 'done'],
  ['a later session of the requested kind to another kind', [RUN, UPCOMING], 'upcoming'],
  ['this week’s upcoming session to a missed one', [MISSED_MONDAY, UPCOMING], 'upcoming'],
  ['this week’s missed session to next week’s', [MISSED_MONDAY, NEXT_WEEK], 'monday'],
  ['the later of two missed sessions', [MISSED_MONDAY, MISSED_TUESDAY], 'tuesday'],
  ['next week’s session to a skipped one', [SKIPPED, NEXT_WEEK], 'nextWeek'],
  ['nothing to a session missed last week', [LAST_WEEK], undefined],
]) {
  test(`prefers ${title}`, () => {
    assert.equal(
      findCurrentSession(sessions, { today: DATES.friday, kind: 'lift' })?.id,
      expectedId,
    );
  });
}
