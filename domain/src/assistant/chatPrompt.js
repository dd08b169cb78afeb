import { MEAL_SLOTS } from '../nutrition/meals.js';
import { BODY_AREAS, EQUIPMENT } from '../profile/profileOptions.js';
import { parseAdvice } from './adviceNotice.js';
import { createAthleteContext } from './athleteContext.js';
import { summarizeAthlete, truncateText } from './athleteSummary.js';
import { listChatMessages } from './chatMessages.js';
import { hasModelConsent } from './consent.js';
import {
  ACTIVITY_NAMES,
  INTENT_TYPES,
  SESSION_TYPE_NAMES,
  createReplyJsonSchema,
} from './intentSchemas.js';
import { INTENT_DEFAULTS, UNSPECIFIED } from './intents.js';
import { joinParagraphs } from './replyText.js';

// A 4,096-token context less a 700-token reply holds about 10,000 characters, at three a token.
// The instructions, the summary, the history and the longest message stay below that together.

export const PROMPT_MESSAGE_COUNT = 6;
const MAX_HISTORY_TEXT_LENGTH = 240;

const ROLES = {
  coach: 'strength and running coach',
  nutrition: 'nutrition assistant',
};

const FIELD_INSTRUCTIONS = {
  coach: [
    'exercises: a list of {"name","replacement"} with English exercise names; replacement is "" if none was named.',
    `equipment: any of ${EQUIPMENT.join(', ')}.`,
    `bodyArea: ${BODY_AREAS.join(', ')} or ${UNSPECIFIED}.`,
    `sessionType: ${SESSION_TYPE_NAMES.join(', ')}.`,
    `activity: ${ACTIVITY_NAMES.join(', ')}.`,
    `toDay: like day. week: this, next or ${UNSPECIFIED}.`,
  ],
  nutrition: [
    `slot: ${MEAL_SLOTS.join(', ')} or ${UNSPECIFIED}.`,
    'food, replacement: plain English food names. If the athlete leaves the choice to you, name one.',
    'grams: the amount of the new food if the athlete gave one, otherwise 0.',
    'foods: a list of {"food","amount"}; amount is as said, such as "2", "1 large" or "200 g", or "".',
  ],
};

function writeInstructions(assistant) {
  const example = { intent: { type: 'answer', ...INTENT_DEFAULTS[assistant] }, text: '' };
  return [
    `You are the ${ROLES[assistant]} in the Kilomile app. Reply with one JSON object of this shape, and keep these values for fields that do not apply:`,
    JSON.stringify(example),
    'intent.type is what the athlete’s last message asks for:',
    ...Object.entries(INTENT_TYPES[assistant]).map(
      ([type, description]) => `- ${type}: ${description}`,
    ),
    `day: today, tomorrow, yesterday, a weekday such as Friday, or ${UNSPECIFIED}.`,
    ...FIELD_INSTRUCTIONS[assistant],
    'The app answers every type but "answer" itself, so leave text empty for those.',
    'For "answer", write text in at most 80 plain words, without Markdown, in the athlete’s language and units. Keep to training, recovery and food, and to the facts below.',
    'You cannot change anything, so never say that you did. Do not diagnose: refer pain, illness and disordered eating to a professional.',
  ].join('\n');
}

function listHistory(records, assistant) {
  return listChatMessages(records, assistant)
    .slice(-PROMPT_MESSAGE_COUNT)
    .map(({ role, text, decision }) => {
      const content = truncateText(parseAdvice(text).body, MAX_HISTORY_TEXT_LENGTH);
      return { role, content: decision ? `${content} (${decision})` : content };
    });
}

/**
 * Returns the `{ messages, jsonSchema }` that ask the model for the intent of `question`. Without
 * consent they hold nothing about the athlete, because Health data shapes nearly every figure.
 */
export function buildChatPrompt({ assistant, question, records, today }) {
  const hasConsent = hasModelConsent(records);
  const summary = hasConsent && summarizeAthlete(createAthleteContext({ records, today }));
  return {
    messages: [
      { role: 'system', content: joinParagraphs([writeInstructions(assistant), summary]) },
      ...(hasConsent ? listHistory(records, assistant) : []),
      { role: 'user', content: question },
    ],
    jsonSchema: createReplyJsonSchema(assistant),
  };
}
