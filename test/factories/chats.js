import {
  assignChanges,
  calculateOperationChanges,
  createAssistantReply,
  createChatExchange,
  createRecordSet,
  createUpsert,
  planMenus,
  startPlan,
} from '@kilomile/domain';
import { TODAY, buildProfile } from './athletes.js';
import { buildMeal, buildMealItems } from './meals.js';

/** 822 kcal: within 1 % of lunch's share of the default athlete's 2,759 kcal. */
const CHICKEN_LUNCH_GRAMS = {
  'chicken-breast-cooked': 110,
  'white-rice-cooked': 375,
  broccoli: 140,
  'olive-oil': 12,
};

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
  return assignChanges(
    plannedRecords,
    menu.map((meal) => createUpsert('meal', meal)),
  );
}

/** Answers `intent`, adds the exchange to `records`, and returns the reply's message. */
export function addChatExchange(
  records,
  { assistant, intent, question = 'A question', modelText, today = TODAY },
) {
  const reply = createAssistantReply({ assistant, question, intent, modelText, records, today });
  const messageCount = Object.keys(records.chatMessage).length;
  const messages = createChatExchange({
    assistant,
    request: { requestId: `request-${messageCount}`, text: question },
    reply,
    date: today,
    createdAt: new Date(Date.parse(today) + messageCount).toISOString(),
  });
  assignChanges(
    records,
    messages.map((message) => createUpsert('chatMessage', message)),
  );
  return messages[1];
}
