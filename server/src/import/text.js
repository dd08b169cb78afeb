const MAX_NAME_LENGTH = 80;
const MAX_NOTE_LENGTH = 500;

// Every control character except the line break.
const CONTROL_CHARACTERS = /[^\P{Cc}\n]/gu;

/** Returns `text` in a form that PostgreSQL stores, cut to `maxLength`, or null if it is blank. */
function cleanText(text, maxLength) {
  const storableText = text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, ' ')
    .trim();
  return storableText.slice(0, maxLength).toWellFormed().trim() || null;
}

export function cleanName(text) {
  return cleanText(text.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
}

export function cleanNote(text) {
  return cleanText(text, MAX_NOTE_LENGTH);
}

/** Keeps only the letters and digits of a column name or keyword, in lower case and without accents. */
export function normalizeKeyword(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a function that finds the key under which `keywordsByKey` lists a text, or undefined. */
export function createKeywordLookup(keywordsByKey) {
  const keysByKeyword = new Map(
    Object.entries(keywordsByKey).flatMap(([key, keywords]) =>
      keywords.map((keyword) => [normalizeKeyword(keyword), key]),
    ),
  );
  return (text) => keysByKeyword.get(normalizeKeyword(text));
}
