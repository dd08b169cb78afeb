import { WEEKDAY_NAMES, sortBy } from '@kilomile/domain';
import { parseCoachPhrase } from './fakeModelCoachPhrases.js';
import { parseEatenFoods, parseNutritionPhrase } from './fakeModelNutritionPhrases.js';
import { parseSchedulePhrase } from './fakeModelSchedulePhrases.js';

const DAYS = ['today', 'tomorrow', 'yesterday', ...WEEKDAY_NAMES];
const DAY_PHRASE = new RegExp(`\\b(?:on |for )?(?:${DAYS.join('|')})(?:'s)?`, 'gi');
const FILLER_WORD = /\b(?:please|can you|could you|the|my|some|an?|instead(?! of))\b|[.?!]/g;
const DAY_TARGETS_QUESTION = /\bwhy\b.*\b(?:calories|kcal|carbs|target|eat)/;

const FALLBACK_TEXTS = {
  coach:
    'I can explain a movement, tell you why your week changed, move or shorten a session, or swap exercises. Try “swap bench press for push-ups”.',
  nutrition:
    'I can log what you had, swap, add or remove foods, find another dish, or tell you what’s left today. Try “add avocado to lunch”.',
};

function parseSentence(assistant, sentence, days) {
  const phrase = sentence.replace(FILLER_WORD, '').replace(/\s+/g, ' ').trim();
  if (DAY_TARGETS_QUESTION.test(phrase)) return { type: 'explainDayTargets' };
  if (assistant === 'coach') return parseSchedulePhrase(phrase, days) ?? parseCoachPhrase(phrase);
  return parseEatenFoods(sentence) ?? parseNutritionPhrase(phrase);
}

/** Returns the `{ intent, text }` that a model would give for a common phrasing of `message`. */
export function interpretPhrase(assistant, message) {
  const plainMessage = message.toLowerCase().replaceAll('’', "'");
  const findIndex = (day) => plainMessage.indexOf(day.toLowerCase());
  const days = sortBy(
    DAYS.filter((day) => findIndex(day) !== -1),
    findIndex,
  );

  const intent = parseSentence(assistant, plainMessage.replace(DAY_PHRASE, ''), days);
  if (!intent) return { intent: { type: 'answer' }, text: FALLBACK_TEXTS[assistant] };
  return { intent: { day: days[0] ?? 'unspecified', ...intent }, text: '' };
}
