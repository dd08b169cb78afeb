import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReplyJsonSchema, parseModelReply } from './intentSchemas.js';

const UNUSABLE_OUTPUTS = {
  null: null,
  'a string': 'Sure!',
  'no intent': { text: 'Sure!' },
  'an unknown type': { intent: { type: 'deleteAccount' }, text: '' },
  'the other assistant’s type': { intent: { type: 'swapExercises' }, text: '' },
  'grams as text': { intent: { type: 'addFood', food: 'rice', grams: '50' }, text: '' },
  'its own proposal': {
    intent: { type: 'answer' },
    text: 'Done',
    proposal: { replaceMealItems: [] },
  },
  'an empty answer': { intent: { type: 'answer' }, text: ' ' },
  'raw JSON as its answer': { intent: { type: 'answer' }, text: '{"intent": {"type": "sw' },
  'a NUL character': { intent: { type: 'addFood', food: 'ri\0ce' }, text: '' },
};
for (const [name, output] of Object.entries(UNUSABLE_OUTPUTS)) {
  test(`rejects a model reply with ${name}`, () => {
    assert.equal(parseModelReply('nutrition', output), null);
  });
}

test('limits a model to the 12 exercises and 80 characters that a reply may have', () => {
  const { exercises } = createReplyJsonSchema('coach').properties.intent.properties;

  assert.deepEqual([exercises.maxItems, exercises.items.properties.name.maxLength], [12, 80]);
});
