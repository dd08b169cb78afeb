import { createUpsert } from '@kilomile/domain';
import { pressControl, renderApp, waitForIdleApp } from '@kilomile/test/app/renderApp.jsx';
import { buildMealChanges } from '@kilomile/test/factories/activity.js';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { screen } from '@testing-library/react-native';

const ANIMATION_DURATION_MS = 1200;

function renderMeals({ checkedCount = 3, changes = [] } = {}) {
  return renderApp({
    setUp: ({ server }) =>
      server.saveChanges([...buildMealChanges({ date: TODAY, checkedCount }), ...changes]),
  });
}

async function renderCelebration() {
  const app = await renderMeals();
  await pressControl('Dinner', 'checkbox');
  return app;
}

// The first pulse belongs to the checkbox.
function listCelebrationPulses({ haptics }) {
  return haptics.playPulse.mock.calls.flat().slice(1);
}

test('shows the streak that the completed day earned', async () => {
  await renderCelebration();

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

test('does not celebrate while a meal is unchecked', async () => {
  await renderMeals({ checkedCount: 2 });

  await pressControl('Dinner', 'checkbox');

  expect(screen.queryByText('Menu complete')).toBeNull();
});

test('does not celebrate again after unchecking and checking', async () => {
  await renderCelebration();
  await pressControl('Done');

  await pressControl('Dinner', 'checkbox');
  await pressControl('Dinner', 'checkbox');

  expect(screen.queryByText('Menu complete')).toBeNull();
});

test('tells the account that the day was celebrated', async () => {
  const { server } = await renderCelebration();

  expect(Object.keys(server.records.notice)).toEqual(['meal-day:2027-01-04']);
});

test('does not celebrate a day that another phone has celebrated', async () => {
  await renderMeals({
    changes: [createUpsert('notice', { id: 'meal-day:2027-01-04', date: TODAY })],
  });

  await pressControl('Dinner', 'checkbox');

  expect(screen.queryByText('Menu complete')).toBeNull();
});

test('plays four pulses of rising intensity', async () => {
  const { services } = await renderCelebration();

  await waitForIdleApp(ANIMATION_DURATION_MS);

  expect(listCelebrationPulses(services)).toEqual([1, 2, 3, 4]);
});

test('stops the pulses when the athlete leaves early', async () => {
  const { services } = await renderCelebration();

  await pressControl('Done');
  await waitForIdleApp(ANIMATION_DURATION_MS);

  expect(listCelebrationPulses(services)).not.toContain(4);
});

test('hands the card to the share sheet at 1080 × 1920', async () => {
  const { services } = await renderCelebration();
  await pressControl('Share');

  await pressControl('Share card');

  const [{ view, ...picture }] = services.shareService.shareView.mock.lastCall;
  expect(picture).toEqual({
    fileName: 'kilomile-meals-2027-01-04.png',
    widthPx: 1080,
    heightPx: 1920,
  });
});

test('reports a failed capture in the Error sheet', async () => {
  const { services } = await renderCelebration();
  services.shareService.shareView.mockRejectedValue(new Error('Failed to snapshot view'));
  await pressControl('Share');

  await pressControl('Share card');

  expect(screen.getByText('This phone couldn’t share the card.')).toBeOnTheScreen();
});
