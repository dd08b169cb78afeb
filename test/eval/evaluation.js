import { buildChatPrompt, parseModelReply } from '@kilomile/domain/src/serverRules.js';
import { TODAY } from '../factories/athletes.js';
import { buildChatRecords } from '../factories/chats.js';
import { COACH_PHRASINGS } from './coachPhrasings.js';
import { NUTRITION_PHRASINGS } from './nutritionPhrasings.js';

// Any other error, such as an unreachable server, ends the run.
const SCORED_ERROR_CODES = ['model_invalid_reply', 'model_timeout'];

const records = buildChatRecords();

function listPhrasings(assistant, phrasingsByType) {
  return Object.entries(phrasingsByType).flatMap(([type, fieldsByQuestion]) =>
    Object.entries(fieldsByQuestion).map(([question, fields]) => ({
      assistant,
      question,
      expectedIntent: { type, ...fields },
    })),
  );
}

export const PHRASINGS = [
  ...listPhrasings('coach', COACH_PHRASINGS),
  ...listPhrasings('nutrition', NUTRITION_PHRASINGS),
];

function normalizeName(name) {
  return name.toLowerCase().replace(/\W/g, '');
}

/** Lists match in any order, and a name matches if it contains a non-empty `expected` one. */
function isMatch(actual, expected) {
  if (actual === undefined) return false;
  if (Array.isArray(expected)) {
    const hasItem = (expectedItem) => actual.some((item) => isMatch(item, expectedItem));
    return actual.length === expected.length && expected.every(hasItem);
  }
  if (typeof expected === 'object')
    return Object.keys(expected).every((field) => isMatch(actual[field], expected[field]));
  if (typeof expected === 'string' && expected !== '')
    return normalizeName(actual).includes(normalizeName(expected));
  return actual === expected;
}

function describeMismatch(intent, expectedIntent) {
  const field = Object.keys(expectedIntent).find(
    (name) => !isMatch(intent[name], expectedIntent[name]),
  );
  if (!field) return null;
  return `${field} must be ${JSON.stringify(expectedIntent[field])}, received ${JSON.stringify(intent[field])}`;
}

/** Sends the server's own prompt for one of `PHRASINGS`. Resolves to what is wrong with the reply, or null. */
export async function evaluatePhrasing(modelClient, { assistant, question, expectedIntent }) {
  const prompt = buildChatPrompt({ assistant, question, records, today: TODAY });
  try {
    const reply = parseModelReply(assistant, await modelClient.completeChat(prompt));
    return reply ? describeMismatch(reply.intent, expectedIntent) : 'model_invalid_reply';
  } catch (error) {
    if (SCORED_ERROR_CODES.includes(error.code)) return error.code;
    throw error;
  }
}
