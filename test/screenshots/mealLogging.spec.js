import { test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

async function selectFirstResult(phone, query) {
  await phone.typeText('Search foods', query);
  await phone.page.getByRole('checkbox').first().click();
}

test.use({ now: '2027-01-08T12:00:00.000Z' });

test('something else for lunch', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.pressControl('Breakfast', 'checkbox');
  await phone.getControl('Add food to extras').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'meals-01-today');

  await phone.pressControl('I had something else for lunch');
  await captureScreen(phone, 'meals-02-choose');
  await selectFirstResult(phone, 'chicken burrito');
  await captureScreen(phone, 'meals-03-results');
  await selectFirstResult(phone, 'latte');
  await selectFirstResult(phone, 'cheesecake');
  await selectFirstResult(phone, 'fries');
  await phone.pressControl('Clear search');
  await captureScreen(phone, 'meals-04-selected');
  await phone.pressControl(/^Latte/);
  await captureScreen(phone, 'meals-05-amount');
  await phone.pressControl('Use this amount');
  await phone.pressControl('Log lunch');

  await phone.pressControl('Log something');
  await captureScreen(phone, 'meals-06-plus');
  await phone.pressControl(/^Latte/);
  await phone.openTab('Nutrition');
  await captureScreen(phone, 'meals-07-day');
  await phone.pressControl(/^Fit the rest of today/);
  await captureScreen(phone, 'meals-08-fit');
  await phone.pressControl('Use these portions');
  await phone.pressControl('Skip meal: snack');
  await phone.getControl('Add food to extras').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'meals-09-skipped');
  await phone.pressControl('Dinner', 'checkbox');
  await phone.getText('3 meals').waitFor();
  await phone.pressControl('Done');
  await phone.pressControl(/Extras · /);
  await captureScreen(phone, 'meals-10-extras');
});

test('words, labels and recipes', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.pressControl('I had something else for breakfast');
  await phone.pressControl('Say or type it');
  await phone.pressControl('Agree and continue');
  await captureScreen(phone, 'meals-11-words');
  await phone.typeText('What you had', 'Two eggs, a large latte and a zorblat');
  await phone.pressControl('Find foods');
  await phone.getText(/^Found 2 foods/).waitFor();
  await captureScreen(phone, 'meals-12-words-unresolved');
  await phone.pressControl('Close');

  await phone.pressControl('My foods', 'radio');
  await captureScreen(phone, 'meals-13-my-foods');
  await phone.pressControl(/^New food/);
  await phone.pressControl(/^Photograph the label/);
  await captureScreen(phone, 'meals-13-label');
  await phone.pressControl('Take a photo');
  await phone.getText('Check the figures below against it').waitFor();
  await phone.typeText('Carbs', '62');
  await phone.pressControl('Save food');
  await captureScreen(phone, 'meals-14-impossible-food');
  await phone.typeText('Carbs', '28');
  await phone.pressControl('Save food');
  await phone.pressControl(/^Oat bar/);
  await phone.pressControl('Edit this food');
  await phone.pressControl('Per 100 g', 'radio');
  await phone.pressControl('oz', 'radio');
  await captureScreen(phone, 'meals-14-saved-food');
  await phone.pressControl('Save food');
  await phone.pressControl('Oat bar', 'checkbox');
  await phone.pressControl('Log breakfast');

  await phone.pressControl(/Dinner · /);
  await phone.pressControl(/^Save as my recipe/);
  await phone.typeText('Servings', '2');
  await captureScreen(phone, 'meals-15-recipe');
  await phone.pressControl('Add an ingredient');
  await captureScreen(phone, 'meals-16-ingredient');
  await phone.pressControl('Close');
  await phone.pressControl('Save recipe');
  await phone.pressControl('I had something else for dinner');
  await phone.pressControl('My recipes', 'radio');
  await captureScreen(phone, 'meals-17-my-recipes');
  await phone.pressControl(/1 serving · /);
  await captureScreen(phone, 'meals-18-servings');
});
