import { createApiAthlete } from '@kilomile/dev/server/apiAthlete.js';
import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { test } from '../e2e/support/fixtures.js';
import { buildProfile } from '../factories/athletes.js';
import { captureScreen } from './captureScreen.js';
import { scrollToCenter } from './scrollSteps.js';

const TODAY = '2027-01-07';

/** Tonight's dinner is a batch of chili, unless `profile` has a race. */
async function openMenu({ phone, api }, profile = {}) {
  const athlete = await createApiAthlete(api);
  await athlete.sendRequest('PUT', '/profile', buildProfile(profile));
  await setPremium(api, { userId: athlete.credentials.userId, isPremium: true });
  await athlete.callRoute('/plan/generate');
  if (!profile.raceGoal) {
    const dinner = { date: TODAY, slot: 'dinner', recipeId: 'beef-chili-with-rice', isBatch: true };
    await athlete.callRoute('/menu/dish', dinner);
  }
  await athlete.applyOperation('checkShoppingItem', {
    startDate: '2027-01-04',
    foodId: 'red-bell-pepper',
    grams: 120,
    checked: true,
  });
  await phone.openSignedIn(athlete.credentials);
  await phone.openTab('Nutrition');
}

async function expandMeal(phone, label) {
  const heading = phone.page.getByRole('button', { name: new RegExp(`${label} · `) });
  if ((await heading.getAttribute('aria-expanded')) === 'false') await heading.click();
}

test.use({ now: `${TODAY}T09:00:00.000Z` });

test('a batch and its recipe', async ({ phone, api }) => {
  await openMenu({ phone, api });
  await expandMeal(phone, 'Dinner');
  await scrollToCenter(phone.page.getByText('Cook 3 portions').last());
  await captureScreen(phone, 'menus-batch');

  await phone.pressControl('Recipe for dinner');
  await captureScreen(phone, 'menus-recipe');
  await scrollToCenter(phone.page.getByText('Divide it').last());
  await captureScreen(phone, 'menus-recipe-end');
  await phone.pressControl('Back');

  await phone.pressControl('Another dish for dinner');
  await captureScreen(phone, 'menus-choices');
  await phone.typeText('Dish or ingredient', 'salmon');
  await captureScreen(phone, 'menus-choices-search');
  await phone.pressControl('Close');

  await phone.pressControl('Next day');
  await expandMeal(phone, 'Lunch');
  await scrollToCenter(phone.page.getByText(/^Leftovers from/).last());
  await captureScreen(phone, 'menus-leftovers');

  await phone.pressControl('Week', 'radio');
  await scrollToCenter(phone.page.getByText(/^Friday$/).last());
  await captureScreen(phone, 'menus-week');
  await phone.pressControl('Shopping', 'radio');
  await phone.page.getByRole('checkbox').first().click();
  await captureScreen(phone, 'menus-shopping');
});

test('menu settings', async ({ phone, api }) => {
  await openMenu({ phone, api });
  await phone.pressControl(/^Menu settings/);
  await captureScreen(phone, 'menus-settings');
  await phone.pressControl(/^Quick/, 'radio');
  await captureScreen(phone, 'menus-settings-confirm');
  await phone.pressControl('Switch');
  await phone.pressControl(/^Pin a breakfast/);
  await captureScreen(phone, 'menus-settings-pin');
  await phone.pressControl(/^Berry oats/);
  await phone.pressControl('Back');

  await phone.page.getByRole('button', { name: /^Berry oats/ }).waitFor();
  await phone.pressControl('Recipe for breakfast');
  await phone.pressControl('Add Berry oats to favorites');
  await captureScreen(phone, 'menus-recipe-pinned');
  await phone.pressControl('Back');
  await phone.pressControl(/^Menu settings/);
  await captureScreen(phone, 'menus-settings-filled');
});

test('the menus of race eve and race day', async ({ phone, api }) => {
  await openMenu({ phone, api }, { raceGoal: { distance: 'marathon', date: '2027-01-08' } });
  await captureScreen(phone, 'menus-race-eve');
  await phone.advanceDays(1);
  await scrollToCenter(phone.page.getByText('Race fuel').last());
  await captureScreen(phone, 'menus-race-day');
});
