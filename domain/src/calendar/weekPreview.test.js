import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildActiveWeek, buildDatedSession } from '@kilomile/test/factories/calendar.js';
import { canRestDaysFitMore, compareProposedSessions } from './weekPreview.js';

const RUN = buildDatedSession('easy', DATES.thursday);

function compareWith(proposedSessions) {
  return compareProposedSessions({ sessions: [RUN], proposedSessions, today: DATES.tuesday });
}

for (const [title, session, expectedLabel] of [
  ['an unchanged session', RUN, null],
  ['a moved session', buildDatedSession('easy', DATES.friday), 'From Thu'],
  ['a shorter session', buildDatedSession('easy', DATES.thursday, { durationMin: 20 }), 'Changed'],
  ['another focus under the same id', buildDatedSession('tempo', RUN.date, { id: 'easy' }), 'New'],
]) {
  test(`labels ${title} as ${expectedLabel}`, () => {
    assert.equal(compareWith([session]).entries[0].changeLabel, expectedLabel);
  });
}

test('lists a session that the proposal skips as dropped', () => {
  assert.deepEqual(compareWith([{ ...RUN, state: 'skipped' }]), {
    entries: [],
    droppedSessions: [RUN],
  });
});

for (const [title, availableDays, expected] of [
  ['suggests rest days when no training day is left for a missed run', [0], true],
  ['suggests no rest days when a training day is free', [0, 5], false],
]) {
  test(title, () => {
    const week = buildActiveWeek({ availableDays });
    const sessions = [buildDatedSession('easy', DATES.monday)];

    assert.equal(canRestDaysFitMore({ week, sessions, today: DATES.friday }), expected);
  });
}
