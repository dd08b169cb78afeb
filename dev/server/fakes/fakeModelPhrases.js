import { WEEKDAY_NAMES } from '@kilomile/domain';
import { parseCoachPhrase } from './fakeModelCoachPhrases.js';
import { parseNutritionPhrase } from './fakeModelNutritionPhrases.js';

const DAYS = ['today', 'tomorrow', ...WEEKDAY_NAMES];
const DAY_PHRASE = new RegExp(`\\b(?:on |for )?(?:${DAYS.join('|')})(?:'s)?`, 'gi');
const FILLER_WORD = /\b(?:please|can you|could you|the|my|some|an?|instead(?! of))\b|[.?!]/g;
const DAY_TARGETS_QUESTION = /\bwhy\b.*\b(?:calories|kcal|carbs|target|eat)/;

const FALLBACK_TEXTS = {
  coach:
    'I can explain a movement, tell you why your week changed, compare your work with the plan, or swap exercises. Try “swap bench press for push-ups”.',
  nutrition:
    'I can swap, add or remove foods, find another dish, or tell you what’s left today. Try “add avocado to lunch”.',
};

function parsePhrase(assistant, phrase) {
  if (DAY_TARGETS_QUESTION.test(phrase)) return { type: 'explainDayTargets' };
  return assistant === 'coach' ? parseCoachPhrase(phrase) : parseNutritionPhrase(phrase);
}

/** Returns the `{ intent, text }` that a model would give for a common phrasing of `message`. */
export function interpretPhrase(assistant, message) {
  const plainMessage = message.toLowerCase().replaceAll('’', "'");
  const day = DAYS.find((name) => plainMessage.includes(name.toLowerCase())) ?? 'unspecified';
  const phrase = plainMessage
    .replace(DAY_PHRASE, '')
    .replace(FILLER_WORD, '')
    .replace(/\s+/g, ' ')
    .trim();

  const intent = parsePhrase(assistant, phrase);
  if (!intent) return { intent: { type: 'answer' }, text: FALLBACK_TEXTS[assistant] };
  return { intent: { ...intent, day }, text: '' };
}
