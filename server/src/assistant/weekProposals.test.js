import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { createDecisionPayload, findExercise } from '@kilomile/domain';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const NEXT_WEEK_ID = '2027-01-11';
const MESSAGE_ID = 'away:1';

async function proposeDumbbellWeek() {
  const api = await createTestApi();
  const athlete = await api.createAthlete({ hasPlan: true });
  await athlete.callRoute('/assistant/coach', {
    requestId: 'away',
    text: 'I’m away next week with dumbbells',
  });
  return athlete;
}

function decideWeek(athlete, decision) {
  return athlete.callRoute('/assistant/week', { messageId: MESSAGE_ID, decision });
}

function listNextWeekEquipment({ records }) {
  const slots = Object.values(records.session)
    .filter(({ weekId }) => weekId === NEXT_WEEK_ID)
    .flatMap((session) => session.exerciseSlots);
  return [...new Set(slots.flatMap((slot) => findExercise(slot.exerciseId).equipment))];
}

test('replans the week and marks the proposal applied, also for a repeated request', async () => {
  const athlete = await proposeDumbbellWeek();

  await decideWeek(athlete, 'applied');
  await decideWeek(athlete, 'applied');

  assert.deepEqual(listNextWeekEquipment(athlete), ['dumbbells']);
  assert.equal(athlete.records.chatMessage[MESSAGE_ID].decision, 'applied');
});

test('returns the week to normal on Undo', async () => {
  const athlete = await proposeDumbbellWeek();
  await decideWeek(athlete, 'applied');

  await decideWeek(athlete, 'undone');

  assert.ok(listNextWeekEquipment(athlete).includes('barbell'));
});

test('refuses a proposal for a week that another phone has changed', async () => {
  const athlete = await proposeDumbbellWeek();
  await athlete.callRoute('/plan/override', { weekId: NEXT_WEEK_ID, override: { isIll: true } });

  const body = { messageId: MESSAGE_ID, decision: 'applied' };
  const response = await athlete.sendRequest('POST', '/assistant/week', body);

  assert.equal(response.json().error.code, 'proposal_outdated');
});

test('does not mark a week applied through the offline operation', async () => {
  const athlete = await proposeDumbbellWeek();
  const payload = createDecisionPayload(athlete.records.chatMessage[MESSAGE_ID]);

  const [result] = await athlete.syncOperations([createOperation('applyProposal', payload)]);

  assert.equal(result.status, 'refused');
});
