import { expect } from './fixtures.js';

export async function checkOffMeals(phone, labels) {
  for (const label of labels) {
    await phone.pressControl(label, 'checkbox');
    await expect(phone.getControl(label, 'checkbox')).toBeChecked();
  }
}

/** Checks off all four of today's meals, which opens the celebration. */
export async function completeMenu(phone) {
  await phone.openTab('Nutrition');
  await checkOffMeals(phone, ['Breakfast', 'Lunch', 'Snack']);
  await phone.pressControl('Dinner', 'checkbox');
}

/** Presses Share card, and returns the download that the browser preview makes of the picture. */
export async function downloadShareCard(phone) {
  const download = phone.page.waitForEvent('download', { timeout: 60_000 });
  await phone.pressControl('Share card');
  return download;
}
