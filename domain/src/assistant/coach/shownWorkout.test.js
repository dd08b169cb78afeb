import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChatExchange,
  buildChatRecords,
  decideProposal,
  findPlannedSession,
  readProposalStatus,
} from '@kilomile/test/factories/chats.js';
import { buildCustomExercise } from '@kilomile/test/factories/ownTraining.js';
import { buildRowSlot, buildSetLog, buildSlot } from '@kilomile/test/factories/workouts.js';

const SUNDAY = '2027-01-10';
const NEXT_MONDAY = '2027-01-11';
const SWAP_BENCH = { type: 'swapExercises', exercises: [{ name: 'bench press' }] };
const BENCH_TAKEN = { type: 'avoidEquipment', equipment: ['bench'] };

/** Puts Friday's workout on screen, with three sets of bench press and then rows. */
function showWorkout(fields) {
  const records = buildChatRecords({ meals: [] });
  const session = findPlannedSession(records, 'upper');
  Object.assign(session, { exerciseSlots: [buildSlot({ sets: 3 }), buildRowSlot()], ...fields });
  const sessionId = session.id;
  return {
    records,
    sessionId,
    askCoach: (intent, today) =>
      addChatExchange(records, { assistant: 'coach', intent, sessionId, today }),
    logBenchSet(setIndex) {
      const setLog = buildSetLog({ sessionId, setIndex });
      records.setLog[setLog.id] = setLog;
    },
  };
}

function listSwapDates({ proposal }) {
  return proposal.swapExercises.map((swap) => swap.date);
}

test('swaps in the missed workout on screen, not in next week’s', () => {
  const { askCoach } = showWorkout();

  assert.deepEqual(listSwapDates(askCoach(SWAP_BENCH, SUNDAY)), ['2027-01-08']);
});

test('takes "today" for the missed workout on screen', () => {
  const { askCoach } = showWorkout();

  const reply = askCoach({ ...BENCH_TAKEN, day: 'today' }, SUNDAY);

  assert.deepEqual(listSwapDates(reply), ['2027-01-08']);
});

test('swaps in a workout that began before midnight, also from another screen', () => {
  const { records } = showWorkout({ state: 'inProgress', date: SUNDAY });

  const reply = addChatExchange(records, {
    assistant: 'coach',
    intent: SWAP_BENCH,
    today: NEXT_MONDAY,
  });

  assert.deepEqual(listSwapDates(reply), [SUNDAY]);
});

test('passes over a workout that was left unfinished days ago', () => {
  const { records } = showWorkout({ state: 'inProgress' });

  const reply = addChatExchange(records, {
    assistant: 'coach',
    intent: SWAP_BENCH,
    today: NEXT_MONDAY,
  });

  assert.deepEqual(listSwapDates(reply), ['2027-01-15']);
});

for (const intent of [BENCH_TAKEN, SWAP_BENCH]) {
  test(`${intent.type} swaps the remaining sets and keeps the logged one`, () => {
    const { records, sessionId, askCoach, logBenchSet } = showWorkout({ state: 'inProgress' });
    logBenchSet(0);

    decideProposal(records, askCoach(intent));

    const [kept, swapped, row] = records.session[sessionId].exerciseSlots;
    assert.deepEqual(
      [kept.exerciseId, kept.sets, swapped.origin, swapped.sets, row],
      ['bench-press', 1, 'swap', 2, buildRowSlot()],
    );
  });
}

test('outdates a swap of the remaining sets once another set is logged', () => {
  const { records, askCoach, logBenchSet } = showWorkout({ state: 'inProgress' });
  logBenchSet(0);
  const message = askCoach(BENCH_TAKEN);

  logBenchSet(1);

  assert.equal(readProposalStatus(records, message), 'outdated');
});

test('offers no Undo for a swap of the remaining sets', () => {
  const { records, askCoach, logBenchSet } = showWorkout({ state: 'inProgress' });
  logBenchSet(0);
  const message = askCoach(BENCH_TAKEN);

  decideProposal(records, message);

  assert.equal(readProposalStatus(records, message), 'applied');
});

test('refuses to swap a finished exercise', () => {
  const { askCoach, logBenchSet } = showWorkout({ state: 'inProgress' });
  [0, 1, 2].forEach(logBenchSet);

  assert.equal(
    askCoach(SWAP_BENCH).text,
    'You’ve already logged every set of Bench press. Nothing has changed.',
  );
});

test('names an exercise that nothing can replace', () => {
  const { records, askCoach } = showWorkout();
  records.profile.profile.injuries = [
    'shoulder',
    'elbow',
    'wrist',
    'lowerBack',
    'hip',
    'knee',
    'ankle',
  ];

  assert.match(askCoach(BENCH_TAKEN).text, /I found nothing suitable to replace Barbell row/);
});

test('names a custom exercise, whose equipment it cannot know', () => {
  const { records, askCoach } = showWorkout({
    exerciseSlots: [buildSlot({ exerciseId: 'custom-press' })],
  });
  records.customExercise['custom-press'] = buildCustomExercise();

  assert.match(askCoach(BENCH_TAKEN).text, /^I can’t check your own Viking press\./);
});

test('swaps a routine’s exercise for a custom one', () => {
  const { records, sessionId, askCoach } = showWorkout({
    name: 'Push day',
    exerciseSlots: [buildSlot({ origin: 'routine' })],
  });
  records.customExercise['custom-press'] = buildCustomExercise();
  const exercises = [{ name: 'bench press', replacement: 'viking press' }];

  decideProposal(records, askCoach({ type: 'swapExercises', exercises }));

  assert.equal(records.session[sessionId].exerciseSlots[0].exerciseId, 'custom-press');
});

test('applies a swap that release 1.0.0 stored, without a name or a set count', () => {
  const { records, sessionId } = showWorkout();
  const before = buildSlot({ sets: 3 });
  const after = { ...before, exerciseId: 'push-up', loadKg: null };
  const swap = { sessionId, date: '2027-01-08', focus: 'upper', before, after };
  const message = { id: 'old:1', proposal: { swapExercises: [swap] }, decision: null };
  records.chatMessage[message.id] = message;

  decideProposal(records, message);

  assert.deepEqual(records.session[sessionId].exerciseSlots[0], after);
});
