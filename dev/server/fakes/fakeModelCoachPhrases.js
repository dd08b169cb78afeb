export const EQUIPMENT_WORDS = {
  barbell: /barbell|\brack\b/,
  dumbbells: /dumb?bell/,
  kettlebell: /kettlebell/,
  bench: /\bbench(?! press)/,
  pullUpBar: /(?:pull|chin).?up bar/,
  cable: /cable/,
  machine: /machine/,
  bands: /\bbands?\b/,
};
const AREA_WORDS = {
  knee: /knee/,
  hip: /\bhips?\b/,
  ankle: /ankle/,
  lowerBack: /\bback\b(?! squat)/,
  shoulder: /shoulder/,
  elbow: /elbow/,
  wrist: /wrist/,
};
const PLAN_QUESTIONS = {
  explainLighterWeek: /lighter|deload|(?:recovery|easy) week/,
  explainRace: /\brace|marathon|taper|phase|\b(?:5|10) ?k\b/,
  explainRampLimit: /\bramp|\brun.*(?:longer|further|farther|short|limit|capped)|longer run/,
  explainWeekChanges: /\bwhy\b.*(?:week|plan|volume|load|heavier|chang)|what(?: has|'s)? changed/,
  compareWithPlan:
    /how(?: am|'m| did| have) i\b|how(?:'s| is| was| did) .*(?:week|training)|compare|progress|on track|so far/,
};

const PAIN = /\b(?:pain|hurt|ach(?:e|ing)|sore|injur|swollen)/;
const STALLED_LIFT =
  /^(?:why (?:is|has|are|have) )?(.{1,80}?) (?:is |has |are )?(?:stuck|stalled|not going up)/;
const SWAP =
  /^(?:.*\b(?:swap|replace|switch|substitute)(?: out)?|change|.*alternatives? (?:to|for)) (.+)/;
const REVERSED_SWAP = /^(?:.*\b(?:do|use|prefer) )?(.{1,80}) instead of (.{1,80})$/;
const TECHNIQUE =
  /how (?:do (?:i|you)|to|should i) (?:do |perform )?(.{1,80}?)(?: properly| correctly)?$|(?:explain|teach me|show me) (.{1,80})$|^(.{1,80}) (?:form|technique)$/;

export function listMentionedKeys(patternsByKey, phrase) {
  return Object.keys(patternsByKey).filter((key) => patternsByKey[key].test(phrase));
}

function parseSwap(phrase) {
  const reversedMatch = phrase.match(REVERSED_SWAP);
  if (reversedMatch) {
    const [, replacement, name] = reversedMatch;
    return { type: 'swapExercises', exercises: [{ name, replacement }] };
  }

  const clauses = phrase.match(SWAP)?.[1].split(/, (?:and )?| and /);
  if (!clauses) return null;
  const exercises = clauses
    .map((clause) => clause.split(/ (?:for|with|to) /).map((name) => name.slice(0, 80)))
    .map(([name, replacement = '']) => ({ name, replacement }))
    .filter(({ name }) => !/^exercises?$/.test(name));
  return { type: 'swapExercises', exercises };
}

function parseEquipment(phrase) {
  if (/no (?:equipment|gym)|body ?weight only|only (?:have )?body ?weight/.test(phrase))
    return { type: 'limitEquipment', equipment: [] };

  const equipment = listMentionedKeys(EQUIPMENT_WORDS, phrase);
  if (equipment.length === 0) return null;
  if (/\b(?:only|just)\b/.test(phrase)) return { type: 'limitEquipment', equipment };
  const isMissing = /\b(?:no|without|don't have|taken|busy|broken)\b/.test(phrase);
  return isMissing ? { type: 'avoidEquipment', equipment } : null;
}

function parsePain(phrase) {
  const [bodyArea = 'unspecified'] = listMentionedKeys(AREA_WORDS, phrase);
  if (/\b(?:spare|easy on|protect)\b/.test(phrase)) return { type: 'spareArea', bodyArea };
  return PAIN.test(phrase) ? { type: 'reportPain', bodyArea } : null;
}

function parseQuestion(phrase) {
  const stalledName = phrase.match(STALLED_LIFT)?.[1];
  if (stalledName) return { type: 'explainStalledLift', exercises: [{ name: stalledName }] };
  const [type] = listMentionedKeys(PLAN_QUESTIONS, phrase);
  if (type) return { type };
  const name = phrase.match(TECHNIQUE)?.slice(1).find(Boolean);
  return name ? { type: 'explainExercise', exercises: [{ name }] } : null;
}

/** Returns the intent of a lower-case `phrase` without filler words, or null. */
export function parseCoachPhrase(phrase) {
  return parseEquipment(phrase) ?? parseSwap(phrase) ?? parsePain(phrase) ?? parseQuestion(phrase);
}
