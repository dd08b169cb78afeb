import { createMealItem, createUpsert, findFood } from '@kilomile/domain';
import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { NOW, buildProfile } from '@kilomile/test/factories/athletes.js';
import { CONSENT, buildPlannedMeal } from '@kilomile/test/factories/chats.js';
import { buildCustomFood } from '@kilomile/test/factories/meals.js';
import { screen } from '@testing-library/react-native';

async function renderPlatePhoto({ profile, ...mealFields } = {}) {
  const changes = [
    createUpsert('customFood', buildCustomFood()),
    CONSENT,
    createUpsert(
      'meal',
      buildPlannedMeal({ slot: 'breakfast', gramsByFoodId: { banana: 120 }, ...mealFields }),
    ),
  ];
  const app = await renderApp({
    profile,
    isPremium: true,
    setUp: ({ server }) => server.saveChanges(changes),
  });
  await pressControl('Nutrition', 'tab');
  await pressControl('Open nutrition assistant');
  await pressControl('Add a plate photo');

  const listItems = () => app.server.records.meal['2027-01-04/breakfast'].items;
  return { ...app, listItems, listFoods: () => listItems().map((item) => item.food) };
}

test('replaces an edited plan with the confirmed plate', async () => {
  const { listFoods } = await renderPlatePhoto({ isEdited: true });
  await pressControl('Take a photo');

  await pressControl('Log breakfast');

  expect(listFoods()).toEqual(['Salmon, cooked', 'White rice, cooked', 'Broccoli', 'Herb sauce']);
});

test('counts a saved plate as eaten', async () => {
  const { server } = await renderPlatePhoto();
  await pressControl('Take a photo');

  await pressControl('Log breakfast');

  expect(server.records.meal['2027-01-04/breakfast'].checked).toBe(true);
});

test('keeps what the athlete has already logged', async () => {
  const { listFoods } = await renderPlatePhoto({ checked: true, checkedAt: NOW });
  await pressControl('Choose from library');
  await pressControl('Breakfast', 'radio');

  await pressControl('Log breakfast');

  expect(listFoods().slice(0, 2)).toEqual(['Banana', 'Salmon, cooked']);
});

test('saves a corrected amount with its nutrients', async () => {
  const { listItems } = await renderPlatePhoto();
  await pressControl('Take a photo');
  await pressControl(/Herb sauce/);

  await typeText('Amount', '50');
  await pressControl('Use this amount');
  await pressControl('Log breakfast');

  expect(listItems()[3]).toMatchObject({ grams: 50, kcal: 170, source: 'photo' });
});

test('saves a corrected food at the same amount', async () => {
  const { listItems } = await renderPlatePhoto();
  await pressControl('Take a photo');
  await pressControl(/Salmon/);

  await pressControl('It’s a different food');
  await typeText('Search foods', 'trout');
  await pressControl(/Trout, cooked/);
  await pressControl('Log breakfast');

  expect(listItems()[0]).toMatchObject({ food: 'Trout, cooked', grams: 150 });
});

test('leaves out a removed item', async () => {
  const { listFoods } = await renderPlatePhoto();
  await pressControl('Take a photo');
  await pressControl(/Herb sauce/);

  await pressControl('Remove from the plate');
  await pressControl('Log breakfast');

  expect(listFoods()).toEqual(['Salmon, cooked', 'White rice, cooked', 'Broccoli']);
});

test('flags a recognised food that the athlete excludes', async () => {
  await renderPlatePhoto({ profile: buildProfile({ dietExclusions: ['fish'] }) });

  await pressControl('Take a photo');

  expect(screen.getByText('Contains fish')).toBeOnTheScreen();
});

test('says when no food is found', async () => {
  const { server } = await renderPlatePhoto();
  server.setRoutes({ 'POST /photo/analyze': () => ({ status: 'done', items: [] }) });

  await pressControl('Take a photo');

  expect(screen.getByText('No food found, add manually')).toBeOnTheScreen();
});

test('polls for the items of a slow analysis', async () => {
  const { server } = await renderPlatePhoto();
  const items = [createMealItem(findFood('avocado'), 70, 'photo')];
  server.setRoutes({
    'POST /photo/analyze': () => ({ status: 'pending' }),
    'GET /model-requests/:requestId': () => ({ status: 'done', items }),
  });
  await pressControl('Take a photo');

  await waitForIdleApp(1500);

  expect(screen.getByText('Avocado')).toBeOnTheScreen();
});

test('analyses the same photo on Retry after being offline', async () => {
  const { setIsOnline } = await renderPlatePhoto();
  await setIsOnline(false);
  await pressControl('Take a photo');
  await setIsOnline(true);

  await pressControl('Retry');

  expect(screen.getByText('Herb sauce')).toBeOnTheScreen();
});

test('offers Settings when the camera is denied', async () => {
  const { services } = await renderPlatePhoto();
  services.camera.status = 'denied';
  await pressControl('Take a photo');

  await pressControl('Open Settings');

  expect(services.device.openSettings).toHaveBeenCalledTimes(1);
});

test('replaces the plan by manual entry when the camera is denied', async () => {
  const { services, listFoods } = await renderPlatePhoto();
  services.camera.status = 'denied';
  await pressControl('Take a photo');

  await pressControl('Add manually');
  await pressControl('Egg', 'checkbox');
  await pressControl('Log breakfast');

  expect(listFoods()).toEqual(['Egg']);
});

test('adds one of the athlete’s own foods that the photo missed', async () => {
  const { listFoods } = await renderPlatePhoto();
  await pressControl('Take a photo');

  await pressControl('Add a missed food');
  await pressControl(/^Stroopwafel/);
  await pressControl('Use this amount');
  await pressControl('Log breakfast');

  expect(listFoods()[4]).toBe('Stroopwafel');
});

test('asks before an unsaved plate is discarded', async () => {
  await renderPlatePhoto();
  await pressControl('Take a photo');

  await pressControl('Back');

  expect(screen.getByText('Discard this plate?')).toBeOnTheScreen();
});
