import { createCatalogSearch } from '../../search/catalogSearch.js';
import { getWordStem, splitWords } from '../../search/words.js';
import { MUSCLE_LABELS } from './exerciseLabels.js';

// Abbreviations, compounds and misspellings that spelling correction does not reach.
const REPLACEMENTS_BY_WORD = new Map(
  Object.entries({
    1: 'one',
    alt: 'alternating',
    bb: 'barbell',
    bp: 'bench press',
    bss: 'bulgarian split squat',
    bw: 'bodyweight',
    cg: 'close grip',
    chinup: 'chin up',
    db: 'dumbbell',
    dl: 'deadlift',
    ext: 'extension',
    kb: 'kettlebell',
    laterals: 'lateral raise',
    ng: 'neutral grip',
    oh: 'overhead',
    ohp: 'overhead press',
    ohs: 'overhead squat',
    peck: 'pec',
    pressup: 'push up',
    pullup: 'pull up',
    pushup: 'push up',
    rdl: 'romanian deadlift',
    situp: 'sit up',
    stepup: 'step up',
    trust: 'thrust',
  }),
);

const SEARCH_OPTIONS = {
  synonymGroups: [
    ['one', 'single'],
    ['fly', 'flye'],
    ['band', 'banded'],
    ['pause', 'paused'],
    ['leg', 'legged'],
    ['lying', 'laying'],
    ['seated', 'sitting'],
    ['incline', 'inclined'],
    ['decline', 'declined'],
    ['close', 'narrow'],
    ['pushdown', 'pressdown'],
    ['abduction', 'abductor'],
    ['adduction', 'adductor'],
    ['hamstring', 'ham'],
    ['delt', 'deltoid'],
  ],
  // These qualify a movement and do not name another.
  optionalWords: [
    'weighted',
    'assisted',
    'alternating',
    'strict',
    'heavy',
    'standing',
    'seated',
    'flat',
    'resistance',
    'exercise',
    'regular',
    'degree',
  ],
};

const IMPLEMENTS = ['barbell', 'dumbbells', 'kettlebell', 'cable', 'machine', 'bands'];

function replaceWords(text) {
  return splitWords(text)
    .map(
      (word) =>
        REPLACEMENTS_BY_WORD.get(word) ?? REPLACEMENTS_BY_WORD.get(getWordStem(word)) ?? word,
    )
    .join(' ');
}

/** Ignores word order and plurals. */
function getPhraseKey(text) {
  return splitWords(text).map(getWordStem).sort().join(' ');
}

function describeImplement({ equipment, equipmentLabel, loadType }) {
  if (loadType === 'bodyweight') return 'bodyweight';
  return equipmentLabel ?? equipment.find((item) => IMPLEMENTS.includes(item));
}

/** The implement and muscle join the name, so "dumbbell hammer curl" finds "Hammer curl". */
function createSearchEntry(exercise) {
  const muscleLabel = MUSCLE_LABELS[exercise.primaryMuscles[0]];
  return {
    exercise,
    name: `${exercise.name}, ${describeImplement(exercise)} ${muscleLabel}`,
    aliases: [...exercise.aliases, ...exercise.aliases.map(replaceWords)],
  };
}

function createSearchIndex(exercises) {
  const entries = exercises.map(createSearchEntry);
  const exercisesByPhraseKey = new Map(
    entries.flatMap(({ exercise, aliases }) =>
      [exercise.name, ...aliases].map((phrase) => [getPhraseKey(phrase), exercise]),
    ),
  );
  return { exercisesByPhraseKey, searchEntries: createCatalogSearch(entries, SEARCH_OPTIONS) };
}

/** Returns `searchExercises(query)`, which lists the matching `exercises`, best first. */
export function createExerciseSearch(exercises) {
  let index;

  return function searchExercises(query) {
    index ??= createSearchIndex(exercises);
    const expandedQuery = replaceWords(query);
    const matches = index.searchEntries(expandedQuery).map((entry) => entry.exercise);
    // Without this, "curl dumbbell" would rank "Dumbbell leg curl" above "Dumbbell curl".
    const exactMatch = index.exercisesByPhraseKey.get(getPhraseKey(expandedQuery));
    return exactMatch ? [...new Set([exactMatch, ...matches])] : matches;
  };
}
