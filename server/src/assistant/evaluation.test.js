import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseModelReply } from '@kilomile/domain/src/serverRules.js';
import { PHRASINGS, evaluatePhrasing } from '@kilomile/test/eval/evaluation.js';
import { buildCompletion, startModelServer } from '@kilomile/test/server/modelServer.js';
import { createModelClient } from '../adapters/modelClient.js';

const PHRASING = {
  assistant: 'nutrition',
  question: 'Add an egg',
  expectedIntent: { type: 'addFood', food: 'egg' },
};

async function evaluateResponse(context, response) {
  const { url } = await startModelServer(context, [response]);
  return evaluatePhrasing(createModelClient({ url, chatModel: 'chat' }), PHRASING);
}

test('has at least 150 phrasings', () => {
  assert.ok(PHRASINGS.length >= 150, `received ${PHRASINGS.length}`);
});

test('expects only intents that a model may return', () => {
  const invalidPhrasings = PHRASINGS.filter(
    ({ assistant, expectedIntent }) =>
      !parseModelReply(assistant, { intent: expectedIntent, text: 'Hi' }),
  );

  assert.deepEqual(invalidPhrasings, []);
});

const EXPECTED_FAILURES = [
  [{ type: 'addFood', food: 'Boiled Eggs' }, null],
  [{ type: 'addFood', food: 'ham' }, 'food must be "egg", received "ham"'],
  [{ type: 'removeFood', food: 'egg' }, 'type must be "addFood", received "removeFood"'],
  [{ type: 'cook' }, 'model_invalid_reply'],
];
for (const [intent, expectedFailure] of EXPECTED_FAILURES) {
  test(`scores the intent ${JSON.stringify(intent)}`, async (context) => {
    const response = buildCompletion(JSON.stringify({ intent, text: '' }));

    assert.equal(await evaluateResponse(context, response), expectedFailure);
  });
}

test('gives no score when the model server fails', async (context) => {
  await assert.rejects(evaluateResponse(context, { status: 404, body: {} }), {
    code: 'model_unavailable',
  });
});
