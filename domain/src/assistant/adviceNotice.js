export const ADVICE_NOTICE = 'Advice only. Nothing has changed.';

// The notice is part of the reply's text, so that every client of the API shows it.
export const ADVICE_SUFFIX = `\n\n${ADVICE_NOTICE}`;

/** Returns whether a reply's `text` is the model's own, and its `body` without the notice. */
export function parseAdvice(text) {
  const isAdvice = text.includes(ADVICE_SUFFIX);
  return { isAdvice, body: text.replaceAll(ADVICE_SUFFIX, '') };
}
