import { createUpsert } from '@kilomile/domain';
import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildMeal, buildMealItems, buildTargets } from '@kilomile/test/factories/meals.js';
import { fireEvent, screen } from '@testing-library/react-native';

const LUNCH_ID = '2027-01-04/lunch';

async function openNutrition({ meals = [], changes = [], ...options } = {}) {
  const app = await renderApp({
    ...options,
    setUp: ({ server }) =>
      server.saveChanges([...meals.map((meal) => createUpsert('meal', meal)), ...changes]),
  });
  await pressControl('Nutrition', 'tab');
  return app;
}

async function chooseLunchFood(query, rowName) {
  await pressControl('Add food to lunch');
  await typeText('Search foods', query);
  await pressControl(rowName);
}

async function openChickenPortion() {
  await pressControl('Edit lunch');
  await pressControl(/^Chicken breast/);
}

test('counts a checked meal against the day', async () => {
  await openNutrition({ meals: [buildMeal()] });

  await pressControl('Lunch', 'checkbox');

  expect(screen.getByLabelText('1,935 kcal left')).toBeOnTheScreen();
});

test('collapses a checked meal', async () => {
  await openNutrition({ meals: [buildMeal()] });

  await pressControl('Lunch', 'checkbox');

  expect(screen.queryByText('Broccoli')).toBeNull();
});

test('celebrates when the day’s last meal is checked', async () => {
  const checkedMeals = ['breakfast', 'snack', 'dinner'].map((slot) =>
    buildMeal({ slot, checked: true }),
  );
  await openNutrition({ meals: [...checkedMeals, buildMeal()] });

  await pressControl('Lunch', 'checkbox');

  expect(screen.getByText('4 meals')).toBeOnTheScreen();
});

test('updates the meal and day totals when an item goes from 100 g to 200 g offline', async () => {
  const app = await openNutrition({ meals: [buildMeal()] });
  await app.setIsOnline(false);
  await openChickenPortion();

  await typeText('Amount', '200');
  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByText('Lunch · 989 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('989 kcal')).toBeOnTheScreen();
});

test('checks a meal from its own screen', async () => {
  await openNutrition({ meals: [buildMeal()] });
  await pressControl('Recipe for lunch');

  await pressControl('I ate this');

  expect(screen.getByRole('checkbox', { name: 'Lunch' })).toBeChecked();
});

test('moves a logged lunch to dinner', async () => {
  const { server } = await openNutrition({ meals: [buildMeal({ checked: true })] });
  await pressControl(/Lunch · /);
  await pressControl('Edit lunch');
  await pressControl(/^Move to another meal/);

  await pressControl(/^Dinner/);

  expect(server.records.meal).toMatchObject({
    [LUNCH_ID]: { checked: false, items: [] },
    '2027-01-04/dinner': { checked: true, recipeId: 'chicken-rice-bowl' },
  });
});

test('brings back a removed item on Undo', async () => {
  const { server } = await openNutrition({ meals: [buildMeal()] });
  await openChickenPortion();
  await pressControl('Remove from this meal');

  await pressControl('Undo');

  expect(server.records.meal[LUNCH_ID]).toEqual(buildMeal());
});

test('adds 72,5 g of a food as 72.5 g', async () => {
  const { server } = await openNutrition();
  await chooseLunchFood('yoghurt', /^Yogurt, plain/);

  await typeText('Amount', '72,5');
  await pressControl('Use this amount');
  await pressControl('Log lunch');

  expect(server.records.meal[LUNCH_ID].items).toMatchObject([{ foodId: 'yogurt', grams: 72.5 }]);
});

test.each(['', '-5', '1e9', '7a'])('refuses the amount "%s" inline', async (text) => {
  await openNutrition({ meals: [buildMeal()] });
  await openChickenPortion();

  await typeText('Amount', text);
  await pressControl('Save');

  expect(screen.getByText('Enter 1 to 2,000 g.')).toBeOnTheScreen();
});

test('writes a quick entry to the new day after midnight', async () => {
  const app = await openNutrition({ now: '2027-01-04T23:50:00.000Z' });
  await app.setClock({ now: '2027-01-05T07:00:00.000Z' });
  await pressControl('Add food to breakfast');
  await pressControl('Quick kcal');

  await typeText('Calories', '450');
  await pressControl('Log breakfast');

  expect(app.server.records.meal['2027-01-05/breakfast'].items).toMatchObject([{ kcal: 450 }]);
});

test('finds a custom food once it is saved', async () => {
  await openNutrition();
  await chooseLunchFood('Speculoos bar', /^New food/);

  await typeText('Serving size', '120');
  await typeText('Calories', '450');
  await typeText('Protein', '4');
  await typeText('Carbs', '65');
  await typeText('Fat', '19');
  await pressControl('Save food');

  expect(screen.getByText('1 serving · 450 kcal')).toBeOnTheScreen();
});

test('logs the same lunch as yesterday', async () => {
  const { server } = await openNutrition({
    meals: [buildMeal({ date: '2027-01-03', checked: true })],
  });
  await pressControl('Add food to lunch');

  await pressControl(/^Same as yesterday/, 'checkbox');
  await pressControl('Log lunch');

  expect(server.records.meal[LUNCH_ID]).toMatchObject({
    recipeId: 'chicken-rice-bowl',
    checked: true,
  });
});

test('logs the foods of a description in place of the plan', async () => {
  const { server } = await openNutrition({ meals: [buildMeal()], isPremium: true });
  await pressControl('I had something else for lunch');
  await pressControl('Say or type it');
  await pressControl('Agree and continue');

  await typeText('What you had', 'Two eggs and 200 g of rice');
  await pressControl('Find foods');
  await pressControl('Log lunch');

  expect(server.records.meal[LUNCH_ID].items).toMatchObject([
    { foodId: 'egg', grams: 100 },
    { foodId: 'white-rice-cooked', grams: 200 },
  ]);
});

test('counts a recent food from the plus at once', async () => {
  const items = buildMealItems({ banana: 100 }, 'manual');
  await openNutrition({ meals: [buildMeal({ date: '2027-01-03', items, checked: true })] });
  await pressControl('Log something');

  await pressControl(/^Banana/);

  expect(screen.getByLabelText('2,670 kcal left')).toBeOnTheScreen();
});

test('celebrates a day that a hand-logged dinner completes', async () => {
  await openNutrition({ meals: [buildMeal({ checked: true })] });
  await pressControl('Add food to dinner');
  await pressControl('Banana', 'checkbox');

  await pressControl('Log dinner');

  expect(screen.getByText('Lunch and dinner, logged.')).toBeOnTheScreen();
});

test('shows yesterday with its own target', async () => {
  const earlierTargets = buildTargets({
    id: '2027-01-01',
    effectiveDate: '2027-01-01',
    kcal: 2345,
  });
  await openNutrition({ changes: [createUpsert('targets', earlierTargets)] });

  await pressControl('Previous day');

  expect(screen.getByLabelText('2,345 kcal left')).toBeOnTheScreen();
});

test('flags an item that breaks a current exclusion', async () => {
  await openNutrition({
    meals: [buildMeal()],
    profile: buildProfile({ dietExclusions: ['meat'] }),
  });

  expect(screen.getByText('Contains meat')).toBeOnTheScreen();
});

test('saves a disliked food to the profile', async () => {
  const { server } = await openNutrition({ meals: [buildMeal()] });
  await openChickenPortion();

  fireEvent(screen.getByLabelText('I dislike this food'), 'valueChange', true);
  await waitForIdleApp();

  expect(server.records.profile.profile.dislikedFoodIds).toEqual(['chicken-breast-cooked']);
});

test('leaves staples out of the count of things to buy', async () => {
  const items = buildMealItems({ broccoli: 150, 'olive-oil': 10 });
  await openNutrition({ meals: [buildMeal({ items })] });

  await pressControl('Shopping', 'radio');

  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});

test('keeps a shopping check across a restart', async () => {
  const app = await openNutrition({ meals: [buildMeal()] });
  await pressControl('Shopping', 'radio');
  await pressControl(/^White rice, dry/, 'checkbox');

  await app.restartApp();
  await pressControl('Nutrition', 'tab');
  await pressControl('Shopping', 'radio');

  expect(screen.getByRole('checkbox', { name: /^White rice, dry/ })).toBeChecked();
});

test('shares the shopping list as text', async () => {
  const { services } = await openNutrition({ meals: [buildMeal()] });
  await pressControl('Shopping', 'radio');

  await pressControl('Share the list');

  expect(services.shareService.shareText).toHaveBeenCalledWith(
    expect.stringContaining('- Broccoli: 150 g'),
  );
});

test('replaces a meal with the dish that the athlete chooses', async () => {
  const profile = buildProfile({ favoriteRecipeIds: ['red-lentil-dal'] });
  const { server } = await openNutrition({ meals: [buildMeal()], profile, isPremium: true });
  const items = buildMealItems({ 'red-lentils-dry': 90 });
  server.setRoutes({
    'POST /menu/dish': ({ recipeId }) =>
      server.saveChanges([createUpsert('meal', buildMeal({ recipeId, items }))]),
  });
  await pressControl('Another dish for lunch');

  await pressControl(/^Red lentil dal, 30 min/);
  await waitForIdleApp();

  expect(screen.getByText('Red lentils, dry')).toBeOnTheScreen();
});

test('shows the raw chicken for both portions of a batch', async () => {
  const batch = { id: LUNCH_ID };

  await openNutrition({ meals: [buildMeal({ batch }), buildMeal({ date: '2027-01-05', batch })] });

  expect(screen.getByText(/276 g raw chicken breast/)).toBeOnTheScreen();
});

test('saves a menu style after a confirmation', async () => {
  await openNutrition();
  await pressControl(/^Menu settings/);
  await pressControl(/^Quick/, 'radio');

  await pressControl('Switch');

  expect(screen.getByRole('radio', { name: /^Quick/ })).toBeChecked();
});

test('sends a free athlete who wants a menu to the Paywall', async () => {
  await openNutrition();

  await pressControl('Unlock daily menus');

  expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});
