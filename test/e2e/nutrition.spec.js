import { getMealId } from '@kilomile/domain';
import { TODAY } from '../factories/athletes.js';
import { expect, test } from './support/e2eTest.js';

async function fetchNutritionState(athlete) {
  await athlete.syncOperations();
  const lunch = athlete.records.meal[getMealId(TODAY, 'lunch')];
  return {
    chickenGrams: lunch.items[0].grams,
    isLunchChecked: lunch.checked,
    boughtFoodIds: Object.values(athlete.records.shoppingCheck).map(({ foodId }) => foodId),
  };
}

test('a shopping check, edited grams and a checked meal sync after being offline', async ({
  phone,
}) => {
  const athlete = await phone.openDemoAccount('streak');
  const { chickenGrams: plannedGrams } = await fetchNutritionState(athlete);
  await phone.openTab('Nutrition');
  await phone.getControl('Edit breakfast').waitFor();
  await phone.updateSettings({ isOffline: true });

  await phone.pressControl('Shopping', 'radio');
  await phone.pressControl(/^Broccoli/, 'checkbox');
  await phone.pressControl('Day', 'radio');
  await phone.pressControl(/Lunch · /);
  await phone.pressControl('Edit lunch');
  await phone.pressControl(/^Chicken breast/);
  await phone.typeText('Amount', '200');
  await phone.pressControl('Save');
  await phone.pressControl('Back');
  await phone.pressControl('Lunch', 'checkbox');

  await expect(phone.getControl('Lunch', 'checkbox')).toBeChecked();
  expect(await fetchNutritionState(athlete)).toEqual({
    chickenGrams: plannedGrams,
    isLunchChecked: false,
    boughtFoodIds: [],
  });

  await phone.updateSettings({ isOffline: false });

  await expect
    .poll(() => fetchNutritionState(athlete))
    .toEqual({ chickenGrams: 200, isLunchChecked: true, boughtFoodIds: ['broccoli'] });
});

test('a restaurant lunch replaces the planned one in five taps from Today', async ({ phone }) => {
  const athlete = await phone.openDemoAccount('streak');
  const fetchLunch = async () => {
    await athlete.syncOperations();
    return athlete.records.meal[getMealId(TODAY, 'lunch')];
  };

  await phone.pressControl(/Lunch · /);
  await phone.pressControl('I had something else for lunch');
  await phone.typeText('Search foods', 'chicken burrito');
  await phone.pressControl('Chicken burrito', 'checkbox');
  await phone.pressControl('Log lunch');

  await expect
    .poll(fetchLunch)
    .toMatchObject({ checked: true, items: [{ food: 'Chicken burrito' }] });
});
