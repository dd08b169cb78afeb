import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChatExchange, buildChatRecords } from '@kilomile/test/factories/chats.js';
import { buildCustomExercise } from '@kilomile/test/factories/ownTraining.js';
import { buildSlot, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { assignChanges, createUpserts } from '../../records/records.js';

for (const [exerciseId, name, replacement, expectedId] of [
  ['custom-press', 'viking press', 'overhead press', 'overhead-press'],
  ['overhead-press', 'overhead press', 'viking press', 'custom-press'],
]) {
  test(`swaps ${name} for ${replacement}, one of which is a custom exercise`, () => {
    const session = buildWorkout({ exerciseSlots: [buildSlot({ exerciseId })] });
    const records = assignChanges(
      buildChatRecords({ meals: [] }),
      createUpserts({ session: [session], customExercise: [buildCustomExercise()] }),
    );
    const intent = { type: 'swapExercises', exercises: [{ name, replacement }] };

    const { proposal } = addChatExchange(records, { assistant: 'coach', intent });

    assert.equal(proposal.swapExercises[0].after.exerciseId, expectedId);
  });
}

test('offers dumbbell rows for “rows” to an athlete without a barbell', () => {
  const session = buildWorkout({ exerciseSlots: [buildSlot({ exerciseId: 'pull-up' })] });
  const records = assignChanges(
    buildChatRecords({ profile: { equipment: ['dumbbells', 'pullUpBar'] }, meals: [] }),
    createUpserts({ session: [session] }),
  );
  const intent = { type: 'swapExercises', exercises: [{ name: 'pull-ups', replacement: 'rows' }] };

  const { text } = addChatExchange(records, { assistant: 'coach', intent });

  assert.match(text, /^Which “rows” do you mean: .*One-arm dumbbell row/);
});
