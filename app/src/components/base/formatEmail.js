/** Adds a zero-width space, so that `email` wraps at its @ instead of inside a word. */
export function formatEmail(email) {
  return email.replace('@', '\u200b@');
}
