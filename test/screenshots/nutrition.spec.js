import { DIET_EXCLUSIONS } from '@kilomile/domain';
import { createApiAthlete } from '@kilomile/dev/server/apiAthlete.js';
import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { test } from '../e2e/support/fixtures.js';
import { buildProfile } from '../factories/athletes.js';
import { captureScreen } from './captureScreen.js';

async function openNewPlan({ phone, api }, { profile = buildProfile(), isLapsed = false }) {
  const athlete = await createApiAthlete(api);
  const { userId } = athlete.credentials;
  await athlete.sendRequest('PUT', '/profile', profile);
  await setPremium(api, { userId, isPremium: true });
  await athlete.callRoute('/plan/generate');
  await setPremium(api, { userId, isPremium: !isLapsed });
  await phone.openSignedIn(athlete.credentials);
  return athlete;
}

async function scrollToEnd(phone) {
  await phone.page.mouse.move(180, 300);
  await phone.page.mouse.wheel(0, 10_000);
}

function pressRow(phone, name) {
  return phone.page.getByRole('button', { name }).first().click();
}

test.use({ now: '2027-01-08T09:00:00.000Z' });

test('nutrition with a menu', async ({ phone }) => {
  await phone.openDemoAccount('premium');
  await phone.openTab('Nutrition');
  await phone.pressControl('Breakfast', 'checkbox');
  await captureScreen(phone, 'nutrition-day');

  await phone.pressControl('Recipe for lunch');
  await captureScreen(phone, 'nutrition-recipe');
  await scrollToEnd(phone);
  await captureScreen(phone, 'nutrition-recipe-method');
  await phone.pressControl('Back');

  await phone.pressControl('Edit lunch');
  await captureScreen(phone, 'nutrition-meal');
  await pressRow(phone, /kcal \d+ g$/);
  await captureScreen(phone, 'nutrition-meal-item');
  await phone.pressControl('Close');
  await phone.pressControl(/^Add to plan/);
  await phone.pressControl(/^Copy a meal/);
  await phone.pressControl('Dinner', 'radio');
  await captureScreen(phone, 'nutrition-meal-copy');
  await phone.pressControl('Close');
  await phone.pressControl('Back');
  await phone.pressControl('Back');

  await scrollToEnd(phone);
  await captureScreen(phone, 'nutrition-day-end');

  await pressRow(phone, /Breakfast · /);
  await phone.pressControl('Edit breakfast');
  await captureScreen(phone, 'nutrition-meal-eaten');
  await phone.pressControl(/^Move to another meal/);
  await captureScreen(phone, 'nutrition-meal-move');
  await phone.pressControl(/^Snack/);
  await captureScreen(phone, 'nutrition-meal-moved');

  await phone.pressControl('Week', 'radio');
  await captureScreen(phone, 'nutrition-week');
  await scrollToEnd(phone);
  await captureScreen(phone, 'nutrition-week-end');
  await phone.pressControl('Next week');
  await captureScreen(phone, 'nutrition-week-next');
  await phone.pressControl('Back to today');

  await phone.pressControl('Shopping', 'radio');
  await phone.page.getByRole('checkbox').first().click();
  await captureScreen(phone, 'nutrition-shopping');
  await scrollToEnd(phone);
  await captureScreen(phone, 'nutrition-shopping-staples');
});

test('nutrition by hand', async ({ phone }) => {
  await phone.openDemoAccount('free', { dietExclusions: ['egg'] });
  await phone.openTab('Nutrition');
  await captureScreen(phone, 'nutrition-free');
  await scrollToEnd(phone);
  await captureScreen(phone, 'nutrition-free-locked');
  await phone.pressControl('Shopping', 'radio');
  await captureScreen(phone, 'nutrition-free-shopping');
  await phone.pressControl('Day', 'radio');

  await phone.pressControl('Add food to lunch');
  await captureScreen(phone, 'nutrition-add');
  await phone.typeText('Search foods', 'noodles');
  await captureScreen(phone, 'nutrition-add-results');
  await pressRow(phone, /^Egg noodles, cooked/);
  await captureScreen(phone, 'nutrition-add-portion');
  await phone.pressControl('Use this amount');
  await phone.pressControl('Log lunch');

  await pressRow(phone, /Lunch · /);
  await phone.pressControl('Add to lunch');
  await phone.pressControl('Banana', 'checkbox');
  await captureScreen(phone, 'nutrition-add-more');
  await phone.pressControl('Banana', 'checkbox');
  await phone.pressControl('Quick kcal');
  await phone.typeText('Calories', '7a');
  await phone.pressControl('Log lunch');
  await captureScreen(phone, 'nutrition-add-quick');
  await phone.typeText('Calories', '3200');
  await phone.typeText(
    'Name (optional)',
    'The seven-course tasting menu at Aunt Wilhelmina’s eightieth birthday party',
  );
  await phone.pressControl('Log lunch');

  await phone.pressControl('Add food to snack');
  await phone.typeText('Search foods', 'Kletskoppen');
  await captureScreen(phone, 'nutrition-add-unknown');
  await phone.pressControl(/^New food/);
  await phone.pressControl('Save food');
  await captureScreen(phone, 'nutrition-custom-food');
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await phone.updateSettings({ isOffline: true });
  await phone.getText('kcal over').waitFor();
  await pressRow(phone, /Lunch · /);
  await captureScreen(phone, 'nutrition-free-offline-long-text');

  await pressRow(phone, /^Foods you dislike/);
  await captureScreen(phone, 'nutrition-dislikes-empty');
  await phone.typeText('Search foods', 'mush');
  await phone.pressControl('Mushrooms', 'switch');
  await captureScreen(phone, 'nutrition-dislikes');
});

test('a menu that misses its protein', async ({ phone, api }) => {
  await openNewPlan(
    { phone, api },
    {
      profile: buildProfile({
        dietExclusions: DIET_EXCLUSIONS,
        customTargets: { kcal: 2300, proteinG: 200 },
      }),
    },
  );
  await phone.openTab('Nutrition');
  await phone.getText('Day total, as planned').waitFor();
  await scrollToEnd(phone);
  await captureScreen(phone, 'nutrition-shortfall');
  await phone.updateSettings({ isOffline: true });
  await phone.pressControl('New menu');
  await captureScreen(phone, 'nutrition-new-menu-offline');
});

test('a lapsed menu that breaks a new exclusion', async ({ phone, api }) => {
  const athlete = await openNewPlan({ phone, api }, { isLapsed: true });
  await athlete.sendRequest('PUT', '/profile', { dietExclusions: ['dairy', 'gluten'] });
  await phone.restartApp();
  await phone.openTab('Nutrition');
  await captureScreen(phone, 'nutrition-lapsed-exclusion');
});

test('a recipe after a swap', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Nutrition');
  await phone.pressControl('Open nutrition assistant');
  await phone.pressControl('Agree and continue');
  await phone.typeText('Message', 'swap chicken at lunch for tofu');
  await phone.pressControl('Send');
  await phone.pressControl('Apply');
  await phone.pressControl('Close');
  await pressRow(phone, /Lunch · /);
  await phone.pressControl('Recipe for lunch');
  await captureScreen(phone, 'nutrition-recipe-swapped');
});
