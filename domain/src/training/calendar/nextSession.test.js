import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { findNextSession } from './nextSession.js';

const LAST_WEEK = buildDatedSession('full', DATES.lastSunday, { id: 'lastWeek' });
const MISSED_MONDAY = buildDatedSession('full', DATES.monday, { id: 'monday' });
const MISSED_TUESDAY = buildDatedSession('full', DATES.tuesday, { id: 'tuesday' });
const SKIPPED = buildDatedSession('full', DATES.tuesday, { id: 'skipped', state: 'skipped' });
const UPCOMING = buildDatedSession('full', DATES.sunday, { id: 'upcoming' });
const NEXT_WEEK = buildDatedSession('full', DATES.nextMonday, { id: 'nextWeek' });

for (const [title, sessions, expectedId] of [
  ['this week’s upcoming session to a missed one', [MISSED_MONDAY, UPCOMING], 'upcoming'],
  ['this week’s missed session to next week’s', [MISSED_MONDAY, NEXT_WEEK], 'monday'],
  ['the later of two missed sessions', [MISSED_MONDAY, MISSED_TUESDAY], 'tuesday'],
  ['next week’s session to a skipped one', [SKIPPED, NEXT_WEEK], 'nextWeek'],
  ['next week’s session to one missed last week', [LAST_WEEK, NEXT_WEEK], 'nextWeek'],
]) {
  test(`prefers ${title}`, () => {
    assert.equal(findNextSession(sessions, DATES.friday).id, expectedId);
  });
}
