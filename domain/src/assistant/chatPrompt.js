import { MEAL_SLOTS } from '../nutrition/meals.js';
import { BODY_AREAS, EQUIPMENT } from '../profile/profileOptions.js';
import { createAthleteContext } from './athleteContext.js';
import { summarizeAthlete, truncateText } from './athleteSummary.js';
import { listChatMessages } from './chatMessages.js';
import { INTENT_DEFAULTS, INTENT_TYPES, UNSPECIFIED, createReplyJsonSchema } from './intents.js';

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
  ],
  nutrition: [
    `slot: ${MEAL_SLOTS.join(', ')} or ${UNSPECIFIED}.`,
    'food, replacement: plain English food names. If the athlete leaves the choice to you, name one.',
    'grams: the amount of the new food if the athlete gave one, otherwise 0.',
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
    `day: today, tomorrow, a weekday such as Friday, or ${UNSPECIFIED}.`,
    ...FIELD_INSTRUCTIONS[assistant],
    'The app answers every type but "answer" itself, so leave text empty for those.',
    'For "answer", write text in at most 80 plain words, without Markdown, in the athlete’s language and units. Keep to training, recovery and food, and to the facts below.',
    'You cannot change anything, so never say that you did. Do not diagnose: refer pain, illness and disordered eating to a professional.',
  ].join('\n');
}

/** Returns the `{ messages, jsonSchema }` that ask the model for the intent of `question`. */
export function buildChatPrompt({ assistant, question, records, today }) {
  const summary = summarizeAthlete(createAthleteContext({ records, today }));
  const history = listChatMessages(records, assistant)
    .slice(-PROMPT_MESSAGE_COUNT)
    .map(({ role, text, decision }) => {
      const content = truncateText(text, MAX_HISTORY_TEXT_LENGTH);
      return { role, content: decision ? `${content} (${decision})` : content };
    });

  return {
    messages: [
      { role: 'system', content: `${writeInstructions(assistant)}\n\n${summary}` },
      ...history,
      { role: 'user', content: question },
    ],
    jsonSchema: createReplyJsonSchema(assistant),
  };
}
