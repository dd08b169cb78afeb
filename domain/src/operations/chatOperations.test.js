import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addChatExchange,
  buildChatRecords,
  buildPlannedMeal,
  readProposalStatus,
} from '@kilomile/test/factories/chats.js';
import { assignChanges, calculateOperationChanges, createDecisionPayload } from '../index.js';

const LUNCH_ID = '2027-01-04/lunch';
const INTENTS = {
  nutrition: { type: 'swapFood', food: 'chicken', replacement: 'tofu' },
  coach: { type: 'avoidEquipment', equipment: ['barbell'] },
};

function createProposal(assistant) {
  const records = buildChatRecords({ meals: [buildPlannedMeal()] });
  const message = addChatExchange(records, { assistant, intent: INTENTS[assistant] });
  const payload = createDecisionPayload(message);
  return {
    records,
    getSession: () => records.session[payload.sessionIds[0]],
    getStatus: () => readProposalStatus(records, message),
    runOperation: (op) =>
      assignChanges(records, calculateOperationChanges({ op, payload }, records)),
  };
}

test('changes the meal and the message together', () => {
  const { records, runOperation, getStatus } = createProposal('nutrition');

  runOperation('applyProposal');

  assert.deepEqual([records.meal[LUNCH_ID].items[0].food, getStatus()], ['Firm tofu', 'undoable']);
});

test('applies every swap of one workout', () => {
  const { runOperation, getSession } = createProposal('coach');

  runOperation('applyProposal');

  const slots = getSession().exerciseSlots.filter(({ origin }) => origin === 'swap');
  assert.deepEqual(
    slots.map((slot) => slot.exerciseId),
    ['dumbbell-romanian-deadlift', 'goblet-squat'],
  );
});

test('accepts a second Apply', () => {
  const { runOperation } = createProposal('nutrition');
  runOperation('applyProposal');

  assert.doesNotThrow(() => runOperation('applyProposal'));
});

test('restores the meal exactly on Undo', () => {
  const { records, runOperation } = createProposal('nutrition');
  runOperation('applyProposal');

  runOperation('undoProposal');

  assert.deepEqual(records.meal[LUNCH_ID], buildPlannedMeal());
});

test('restores the workout exactly on Undo', () => {
  const { runOperation, getSession } = createProposal('coach');
  const originalSession = getSession();
  runOperation('applyProposal');

  runOperation('undoProposal');

  assert.deepEqual(getSession().exerciseSlots, originalSession.exerciseSlots);
});

test('refuses Apply after Dismiss', () => {
  const { runOperation } = createProposal('nutrition');
  runOperation('dismissProposal');

  assert.throws(() => runOperation('applyProposal'), { code: 'proposal_decided' });
});

test('refuses Apply for a message that the server did not write', () => {
  const { records, runOperation } = createProposal('nutrition');
  records.chatMessage = {};

  assert.throws(() => runOperation('applyProposal'), { code: 'proposal_not_found' });
});

test('refuses Apply after the meal has changed', () => {
  const { records, runOperation } = createProposal('nutrition');
  records.meal[LUNCH_ID] = buildPlannedMeal({ gramsByFoodId: { banana: 120 } });

  assert.throws(() => runOperation('applyProposal'), { code: 'proposal_outdated' });
});

test('refuses Apply after an exercise has changed', () => {
  const { runOperation, getSession } = createProposal('coach');
  const { exerciseSlots } = getSession();
  exerciseSlots[0] = { ...exerciseSlots[0], exerciseId: 'leg-press' };

  assert.throws(() => runOperation('applyProposal'), { code: 'proposal_outdated' });
});

test('refuses Undo after the meal is checked off', () => {
  const { records, runOperation } = createProposal('nutrition');
  runOperation('applyProposal');
  records.meal[LUNCH_ID].checked = true;

  assert.throws(() => runOperation('undoProposal'), { code: 'proposal_outdated' });
});

const OUTDATING_PROFILE_CHANGES = [
  ['nutrition', { dietExclusions: ['soy'] }],
  ['coach', { equipment: [] }],
  ['coach', { injuries: ['knee'] }],
];
for (const [assistant, changes] of OUTDATING_PROFILE_CHANGES) {
  test(`marks a proposal outdated after the profile changes to ${JSON.stringify(changes)}`, () => {
    const { records, getStatus } = createProposal(assistant);

    Object.assign(records.profile.profile, changes);

    assert.equal(getStatus(), 'outdated');
  });
}
