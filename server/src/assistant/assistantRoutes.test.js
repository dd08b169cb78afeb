import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { saveChickenLunch } from '@kilomile/dev/server/demo/chickenLunch.js';
import {
  addDays,
  createDecisionPayload,
  getProposalStatus,
  listChatMessages,
} from '@kilomile/domain';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildUnplannedRun } from '@kilomile/test/factories/ownTraining.js';
import { buildLogSetPayload } from '@kilomile/test/factories/plans.js';
import { buildWorkout } from '@kilomile/test/factories/workouts.js';
import { repeatInSequence } from '@kilomile/test/server/repeatInSequence.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const MEGABYTE = 1024 * 1024;
const LUNCH_ID = `${TODAY}/lunch`;

function buildJpegBase64(byteCount) {
  return Buffer.alloc(byteCount, Buffer.from([0xff, 0xd8, 0xff])).toString('base64');
}

async function createChatApi(athleteOptions = { isPremium: true }) {
  const api = await createTestApi({ config: { logLevel: 'silent' } });
  const athlete = await api.createAthlete(athleteOptions);
  const postRequest = async (url, body) =>
    (await athlete.sendRequest('POST', url, { requestId: 'first', ...body })).json();
  return { ...api, athlete, postRequest };
}

async function proposeTofuLunch() {
  const { athlete } = await createChatApi({ hasPlan: true });
  await saveChickenLunch(athlete, TODAY);
  await athlete.callRoute('/assistant/nutrition', {
    requestId: 'first',
    text: 'swap chicken at lunch for tofu',
  });
  return {
    athlete,
    payload: createDecisionPayload(listChatMessages(athlete.records, 'nutrition')[1]),
  };
}

test('saves the question and its reply as records', async () => {
  const { athlete } = await createChatApi();

  await athlete.callRoute('/assistant/coach', { requestId: 'first', text: 'How do I squat?' });

  const [question, reply] = listChatMessages(athlete.records, 'coach');
  assert.equal(question.text, 'How do I squat?');
  assert.match(reply.text, /^Back squat/);
});

test('leaves the meal unchanged until Apply', async () => {
  const { athlete } = await proposeTofuLunch();

  assert.equal(athlete.records.meal[LUNCH_ID].items[0].food, 'Chicken breast, cooked');
});

test('applies a stored proposal through sync', async () => {
  const { athlete, payload } = await proposeTofuLunch();

  await athlete.applyOperation('applyProposal', payload);

  assert.equal(athlete.records.meal[LUNCH_ID].items[0].food, 'Firm tofu');
  assert.equal(athlete.records.chatMessage[payload.messageId].decision, 'applied');
});

test('refuses Apply after another phone has edited the meal', async () => {
  const { athlete, payload } = await proposeTofuLunch();
  await athlete.applyOperation('saveMealItems', { date: TODAY, slot: 'lunch', items: [] });

  const [result] = await athlete.syncOperations([createOperation('applyProposal', payload)]);

  assert.equal(result.error.code, 'proposal_outdated');
});

test('refuses an Apply that names a meal outside its proposal', async () => {
  const { athlete, payload } = await proposeTofuLunch();
  const mealIds = [...payload.mealIds, '2030-01-01/lunch'];

  const [result] = await athlete.syncOperations([
    createOperation('applyProposal', { ...payload, mealIds }),
  ]);

  assert.equal(result.error.code, 'invalid_input');
});

test('answers a suggestion while the model is down', async () => {
  const { modelClient, postRequest } = await createChatApi();
  modelClient.behavior = 'unavailable';

  const body = await postRequest('/assistant/nutrition', {
    text: 'What’s left today?',
    intent: { type: 'showRemaining' },
  });

  assert.match(body.text, /2,759 of 2,759 kcal/);
});

test('saves nothing for a model reply that is off-schema', async () => {
  const { athlete, modelClient, postRequest } = await createChatApi();
  modelClient.completeChat = async () => ({ reply: 'Done!' });

  const body = await postRequest('/assistant/coach', { text: 'Hello' });

  await athlete.syncOperations();
  assert.equal(body.error.code, 'model_invalid_reply');
  assert.deepEqual(listChatMessages(athlete.records, 'coach'), []);
});

for (const url of [
  '/assistant/coach',
  '/assistant/nutrition',
  '/assistant/transcribe',
  '/photo/analyze',
]) {
  test(`requires premium for ${url}`, async () => {
    const { postRequest } = await createChatApi({ isPremium: false });

    assert.equal((await postRequest(url, {})).error.code, 'premium_required');
  });
}

test('refuses a message of 1,001 characters', async () => {
  const { postRequest } = await createChatApi();

  const body = await postRequest('/assistant/coach', { text: 'a'.repeat(1001) });

  assert.equal(body.error.message, 'A message can be up to 1000 characters.');
});

test('refuses the 61st request in an hour', async () => {
  const { postRequest } = await createChatApi();
  const postRecording = () => postRequest('/assistant/transcribe', { audioBase64: 'AAAA' });
  await repeatInSequence(60, postRecording);

  assert.equal((await postRecording()).error.code, 'rate_limited');
});

test('transcribes a recording', async () => {
  const { modelClient, postRequest } = await createChatApi();
  modelClient.transcribeAudio = async () => ' Another dinner\n';

  assert.deepEqual(await postRequest('/assistant/transcribe', { audioBase64: 'AAAA' }), {
    status: 'done',
    text: 'Another dinner',
  });
});

test('reports a recording without words', async () => {
  const { modelClient, postRequest } = await createChatApi();
  modelClient.behavior = 'empty';

  assert.equal(
    (await postRequest('/assistant/transcribe', { audioBase64: 'AAAA' })).error.code,
    'no_speech',
  );
});

test('refuses a 1.5 MB recording', async () => {
  const { postRequest } = await createChatApi();

  const body = await postRequest('/assistant/transcribe', {
    audioBase64: 'A'.repeat(2 * MEGABYTE),
  });

  assert.equal(body.error.code, 'too_large');
});

test('analyses a 1 MB JPEG', async () => {
  const { postRequest } = await createChatApi();

  const { items } = await postRequest('/photo/analyze', { imageBase64: buildJpegBase64(MEGABYTE) });

  assert.equal(items[0].food, 'Salmon, cooked');
});

test('refuses a 30 MB photo', async () => {
  const { postRequest } = await createChatApi();

  const body = await postRequest('/photo/analyze', { imageBase64: buildJpegBase64(30 * MEGABYTE) });

  assert.equal(body.error.code, 'too_large');
});

test('refuses a photo that is not a JPEG', async () => {
  const { postRequest } = await createChatApi();

  assert.equal(
    (await postRequest('/photo/analyze', { imageBase64: 'iVBORw0K' })).error.code,
    'invalid_input',
  );
});

test('returns no items for a photo without food', async () => {
  const { modelClient, postRequest } = await createChatApi();
  modelClient.behavior = 'empty';

  assert.deepEqual(await postRequest('/photo/analyze', { imageBase64: buildJpegBase64(30) }), {
    status: 'done',
    items: [],
  });
});

test('does not store the photo with its request', async () => {
  const { pool, postRequest } = await createChatApi();

  await postRequest('/photo/analyze', { imageBase64: buildJpegBase64(30) });

  const { rows } = await pool.query('SELECT * FROM model_requests');
  assert.doesNotMatch(JSON.stringify(rows), /\/9j\//);
});

test('returns the foods and amounts of a described meal', async () => {
  const { postRequest } = await createChatApi();

  const { foods } = await postRequest('/assistant/meal-description', { text: 'Two eggs' });

  assert.deepEqual(foods, [{ food: 'eggs', amount: 'Two' }]);
});

test('returns the figures of a photographed label', async () => {
  const { postRequest } = await createChatApi();

  const { label } = await postRequest('/photo/label', { imageBase64: buildJpegBase64(30) });

  assert.deepEqual([label.servingGrams, label.kcal], [45, 190]);
});

const SYNCED_PROPOSALS = [
  ['coach', 'Move my long run to Sunday'],
  ['coach', 'I only have 30 minutes tomorrow'],
  ['coach', 'I swam for 40 minutes'],
  ['nutrition', 'I had a latte and two eggs for breakfast'],
];
for (const [assistant, text] of SYNCED_PROPOSALS) {
  test(`still holds the result of "${text}" after the plan is refreshed`, async () => {
    const { athlete } = await createChatApi({ hasPlan: true });
    await athlete.callRoute(`/assistant/${assistant}`, { requestId: 'first', text });
    const getReply = () => athlete.records.chatMessage['first:1'];

    await athlete.applyOperation('applyProposal', createDecisionPayload(getReply()));

    assert.equal(getProposalStatus(getReply(), athlete.records, TODAY), 'undoable');
  });
}

test('explains a stuck lift from eight weeks of sets and runs', async () => {
  const { athlete, postRequest } = await createChatApi({ hasPlan: true });
  const logBench = (date) =>
    createOperation('logSet', buildLogSetPayload(buildWorkout({ id: date, date })));
  const logRun = (date) =>
    createOperation(
      'saveRunLog',
      buildUnplannedRun({ id: date, date, distanceKm: 20, durationSec: 7200 }),
    );
  const getDate = (dayCount) => addDays(TODAY, -dayCount);
  await athlete.syncOperations([
    ...[54, 47, 40, 20, 13, 6].map(getDate).map(logBench),
    ...[53, 19, 5].map(getDate).map(logRun),
  ]);

  const { text } = await postRequest('/assistant/coach', { text: 'Why is my bench stuck?' });

  assert.match(text, /Bench press stalled while running rose:\n.*running 5 km to 10 km a week/);
});

for (const [language, expectedDate] of [
  ['en-US', /on Sunday, April 11/],
  ['en-GB,en-US;q=0.8', /on Sunday 11 April/],
]) {
  test(`writes a reply's dates for the region of ${language}`, async () => {
    const profile = buildProfile({ raceGoal: { distance: 'tenK', date: '2027-04-11' } });
    const { server, athlete } = await createChatApi({ profile, hasPlan: true });

    const response = await server.inject({
      method: 'POST',
      url: '/assistant/coach',
      headers: {
        authorization: `Bearer ${athlete.credentials.token}`,
        'accept-language': language,
      },
      payload: { requestId: 'first', text: 'My race?', intent: { type: 'explainRace' } },
    });

    assert.match(response.json().text, expectedDate);
  });
}
