import {
  MODEL_CONSENT_NOTICE_ID,
  assignChanges,
  calculateOperationChanges,
  createChatExchange,
  createDecisionPayload,
  createRecordSet,
  createUpsert,
  getProposalStatus,
  planMenus,
  prepareOperation,
  startPlan,
} from '@kilomile/domain';
import { createAssistantReply } from '@kilomile/domain/src/serverRules.js';
import { TODAY, buildProfile } from './athletes.js';
import { buildMeal, buildMealItems } from './meals.js';

/** 822 kcal: within 1 % of lunch's share of the default athlete's 2,759 kcal. */
const CHICKEN_LUNCH_GRAMS = {
  'chicken-breast-cooked': 110,
  'white-rice-cooked': 375,
  broccoli: 140,
  'olive-oil': 12,
};

export const CONSENT = createUpsert('notice', { id: MODEL_CONSENT_NOTICE_ID, date: null });

export function buildPlannedMeal({
  slot = 'lunch',
  gramsByFoodId = CHICKEN_LUNCH_GRAMS,
  ...overrides
} = {}) {
  return { ...buildMeal({ slot, items: buildMealItems(gramsByFoodId) }), ...overrides };
}

/** Returns the records of an athlete with a first week and level days. `meals` default to a generated menu. */
export function buildChatRecords({ profile: profileOverrides, meals } = {}) {
  const records = createRecordSet();
  const payload = {
    date: TODAY,
    changes: buildProfile({ hasLevelDays: true, ...profileOverrides }),
  };
  assignChanges(records, calculateOperationChanges({ op: 'updateProfile', payload }, records));

  const plannedRecords = startPlan(records, { today: TODAY });
  const menu =
    meals ??
    planMenus({
      profile: records.profile.profile,
      targetsList: Object.values(records.targets),
      sessions: Object.values(plannedRecords.session),
      meals: [],
      startDate: TODAY,
      endDate: TODAY,
    });
  return assignChanges(plannedRecords, [
    CONSENT,
    ...menu.map((meal) => createUpsert('meal', meal)),
  ]);
}

/** Answers `intent`, adds the exchange to `records`, and returns the reply's message. */
export function addChatExchange(
  records,
  { assistant, intent, question = 'A question', modelText, sessionId, today = TODAY },
) {
  const messageCount = Object.keys(records.chatMessage).length;
  const request = { requestId: `request-${messageCount}`, text: question, sessionId };
  const now = new Date(Date.parse(today) + messageCount);
  const reply = createAssistantReply({
    assistant,
    request,
    intent,
    modelText,
    records,
    today,
    now,
  });
  const messages = createChatExchange({
    assistant,
    request,
    // A stored reply shares no object with the records.
    reply: JSON.parse(JSON.stringify(reply)),
    date: today,
    createdAt: now.toISOString(),
  });
  assignChanges(
    records,
    messages.map((message) => createUpsert('chatMessage', message)),
  );
  return messages[1];
}

/** Runs `op`, 'applyProposal' or 'undoProposal', for `message` on `records` in place. */
export function decideProposal(records, message, op = 'applyProposal') {
  const operation = prepareOperation({ op, payload: createDecisionPayload(message) });
  assignChanges(records, calculateOperationChanges(operation, records));
}

export function readProposalStatus(records, message, today = TODAY) {
  return getProposalStatus(records.chatMessage[message.id], records, today);
}

/** The default week is Mon tempo, Tue full, Wed easy, Thu lower, Fri upper and Sat long. */
export function findPlannedSession(records, focus, weekId = TODAY) {
  return Object.values(records.session).find(
    (session) => session.weekId === weekId && session.focus === focus,
  );
}
