import { expect, test } from './support/e2eTest.js';
import { openTechniqueSheet } from './support/technique.js';

// Longer than the figure rests at either end of a repetition.
const OBSERVATION_MS = 700;

async function isFigureMoving({ page }) {
  const figure = page.getByRole('img', { name: 'A figure showing Back squat' });
  const earlierMarkup = await figure.innerHTML();
  await page.waitForTimeout(OBSERVATION_MS);
  return (await figure.innerHTML()) !== earlierMarkup;
}

test('the figure moves until it is paused', async ({ phone }) => {
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });
  await openTechniqueSheet(phone, 'Back squat');
  await expect.poll(() => isFigureMoving(phone)).toBe(true);

  await phone.pressControl('Pause the movement');

  await expect.poll(() => isFigureMoving(phone)).toBe(false);
});

test('with Reduce Motion, the figure stands still until it is played', async ({ phone }) => {
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await openTechniqueSheet(phone, 'Back squat');
  expect(await isFigureMoving(phone)).toBe(false);

  await phone.pressControl('Play the movement');

  await expect.poll(() => isFigureMoving(phone)).toBe(true);
});
