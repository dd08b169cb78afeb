/** Routes whose reply a screen test replaces when it matters to that test. */
export const CANNED_ROUTES = {
  'POST /auth/request-code': () => ({}),
  'POST /auth/sign-out': () => ({}),
  'POST /support': () => ({}),
  'DELETE /account': () => ({}),
};
