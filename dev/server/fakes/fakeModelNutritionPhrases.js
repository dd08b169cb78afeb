const SLOT_PHRASE = / ?\b(?:(?:at|in|from|for|to|with) )?(breakfast|lunch|snack|dinner)(?:'s)?\b/;
const GRAMS_PHRASE = /\b(\d[\d,]*) ?(?:g|grams?)\b(?: of)? ?/;
const EATEN_FOODS = /^(?:i(?:'ve| have)?(?: just)? (?:had|ate|drank|eaten)|log) (.+)/;
const DESCRIBED_FOOD =
  /^(?:I (?:had|ate) )?(?:(.+) of |((?:[\d.]+ ?(?:g|oz|ml)?|half an?|an?|one|two|three|four)(?: large| small)?) )?(.+)$/i;

// The named groups of a pattern become fields of the intent.
const PHRASE_PATTERNS = [
  ['fitRestOfDay', /\b(?:fit|resize|adjust|rebalance)\b.*\b(?:rest|remaining|meals|day)\b/],
  ['showRemaining', /\b(?:left|remaining)\b|how (?:much|many) more|how am i doing/],
  [
    'chooseAnotherDish',
    /\b(?:another|different|new|other)(?: (?:dish|meal|recipe|option))?$|^(?:i want |give me )?something else$|^(?:change|swap|replace)$/,
  ],
  [
    'swapFood',
    /\b(?:swap|replace|switch|change)(?: out)? (?<food>.{1,80}?)(?: (?:for|with|to) (?:something else|(?<replacement>.{1,80})))?$/,
  ],
  [
    'swapFood',
    /^(?:.*\b(?:have|use|want|like|eat) )?(?<replacement>.{1,80}) instead of (?<food>.{1,80})$/,
  ],
  ['swapFood', /\b(?:don't (?:have|like|want)|out of)(?: any)? (?<food>.{1,80})$/],
  ['removeFood', /\b(?:remove|drop|skip|without|no|(?:take|leave) out) (?<food>.{1,80})$/],
  ['addFood', /\b(?:add|include|more) (?<food>.{1,80})$/],
];

export function listDescribedFoods(text) {
  return text
    .split(/,|\n| and | with /)
    .map((phrase) => phrase.trim().match(DESCRIBED_FOOD))
    .filter(Boolean)
    .map(([, measure, count, food]) => ({ food, amount: measure ?? count ?? '' }));
}

/** Returns the intent of a lower-case `sentence` that says what was eaten, or null. Its articles are amounts. */
export function parseEatenFoods(sentence) {
  const description = sentence.replace(SLOT_PHRASE, '').trim().match(EATEN_FOODS)?.[1];
  if (!description) return null;
  const slot = sentence.match(SLOT_PHRASE)?.[1] ?? 'unspecified';
  return { type: 'logFoods', slot, foods: listDescribedFoods(description.replace(/[.!]$/, '')) };
}

/** Returns the intent of a lower-case `phrase` without filler words, or null. */
export function parseNutritionPhrase(phrase) {
  const slot = phrase.match(SLOT_PHRASE)?.[1] ?? 'unspecified';
  const grams = Number(phrase.match(GRAMS_PHRASE)?.[1].replaceAll(',', '') ?? 0);
  const request = phrase.replace(SLOT_PHRASE, '').replace(GRAMS_PHRASE, '').trim();

  const [type, pattern] = PHRASE_PATTERNS.find(([, candidate]) => candidate.test(request)) ?? [];
  if (!type) return null;
  const { food = '', replacement = '' } = request.match(pattern).groups ?? {};
  return { type, slot, food, replacement, grams };
}
