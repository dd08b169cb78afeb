/** Routes whose reply a screen test replaces when it matters to that test. */
export const CANNED_ROUTES = {
  'POST /auth/request-code': () => ({}),
  'POST /auth/sign-out': () => ({}),
  'POST /assistant/coach': () => ({ status: 'done' }),
  'POST /assistant/nutrition': () => ({ status: 'done' }),
  'POST /photo/analyze': () => ({ status: 'done', items: [] }),
  'POST /support': () => ({}),
  'DELETE /account': () => ({}),
};
