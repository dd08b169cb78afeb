import { createApiAthlete } from '@kilomile/dev/server/apiAthlete.js';
import { createDemoAccount } from '@kilomile/dev/server/demo/demoAccounts.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 3_600_000;

/** Opens a page of the app's origin that does not run the app. */
export async function openBlankPage(page, api) {
  const url = `${api.url}/metadata.json`;
  if (page.url() !== url) await page.goto(url);
}

/** Drives the app in `page` against `api`, a running preview server. */
export function createPhone(page, api) {
  const callDevControl = (name, argument) =>
    page.evaluate((call) => globalThis.kilomileDev[call.name](call.argument), { name, argument });
  const appUrl = `${api.url}/#no-panel`;
  const openApp = () => page.goto(appUrl);

  async function openSignedIn(credentials) {
    await openBlankPage(page, api);
    await page.evaluate(
      (json) => localStorage.setItem('credentials', json),
      JSON.stringify(credentials),
    );
    await openApp();
  }

  // Covered screens stay in the DOM, hidden from assistive technology.
  const shownElements = page.locator(':visible:not([aria-hidden="true"] *)');
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const getField = (label) => page.getByRole('textbox', { name: label, exact: true });

  return {
    page,
    appUrl,
    openApp,
    openSignedIn,
    getControl,
    getField,
    getText: (text) => page.getByText(text, { exact: true }).and(shownElements),
    pressControl: (name, role) => getControl(name, role).click(),
    typeText: (label, text) => getField(label).fill(text),
    openTab: (name) => getControl(name, 'tab').click(),
    restartApp: () => page.reload(),
    advanceMinutes: (minuteCount) => callDevControl('advanceClock', minuteCount * MINUTE_MS),
    advanceDays: (dayCount) => callDevControl('advanceClock', dayCount * DAY_MS),

    /** `settings` may hold `isOffline`, `purchaseOutcome` and `permissionOutcome`. */
    updateSettings: (settings) => callDevControl('updateSettings', settings),

    /** Opens a fresh demo account, and returns an API athlete on it that shows the server's side. */
    async openDemoAccount(name, { weekCount, ...profileChanges } = {}) {
      const credentials = await createDemoAccount({
        pool: api.pool,
        now: api.clock.getNow(),
        timeZone: 'UTC',
        name,
        profileChanges,
        weekCount,
      });
      await openSignedIn(credentials);
      return createApiAthlete(api, { email: credentials.email });
    },
  };
}
