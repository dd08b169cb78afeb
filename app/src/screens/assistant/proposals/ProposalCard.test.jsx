import { createUpsert } from '@kilomile/domain';
import { pressControl, renderApp } from '@kilomile/test/app/renderApp.jsx';
import { openChat, renderChat, sendMessage } from '@kilomile/test/app/renderChat.js';
import { CONSENT, buildPlannedMeal } from '@kilomile/test/factories/chats.js';
import { fireEvent, screen } from '@testing-library/react-native';

const BEHIND_ERROR_SHEET = { includeHiddenElements: true };
const LUNCH_ID = '2027-01-04/lunch';

function renderPlannedApp() {
  return renderApp({ hasPlan: true, setUp: ({ server }) => server.saveChanges([CONSENT]) });
}

test('applies a proposal once for a double tap', async () => {
  const { server } = await renderChat();
  await sendMessage();

  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  await pressControl('Apply');

  const operations = server.listSyncedOperations();
  expect(operations.filter(({ op }) => op === 'applyProposal')).toHaveLength(1);
});

test('shows an applied swap on the Nutrition tab', async () => {
  await renderChat();
  await sendMessage();
  await pressControl('Apply');

  await pressControl('Close');

  expect(screen.getByText('Firm tofu rice bowl')).toBeOnTheScreen();
});

test('applies a proposal offline', async () => {
  const { setIsOnline } = await renderChat();
  await sendMessage();
  await setIsOnline(false);

  await pressControl('Apply');

  expect(screen.getByText('Applied')).toBeOnTheScreen();
});

test('takes back an offline "Applied" if another phone had changed the meal', async () => {
  const { server, setIsOnline } = await renderChat();
  await sendMessage();
  await setIsOnline(false);
  await pressControl('Apply');
  server.saveChanges([createUpsert('meal', buildPlannedMeal({ gramsByFoodId: { banana: 120 } }))]);

  await setIsOnline(true);

  expect(screen.getByText(/This is out of date/, BEHIND_ERROR_SHEET)).toBeOnTheScreen();
});

test('proposes a swap for the missed workout on screen, with its date', async () => {
  const { setClock } = await renderPlannedApp();
  await setClock({ now: '2027-01-10T09:00:00.000Z' });
  await pressControl('Workout', 'tab');
  await pressControl('Open coach');

  await sendMessage('swap bench press for push-ups');

  expect(screen.getByText('Friday 8 Jan · Upper body')).toBeOnTheScreen();
});

test.each([
  ['I only have 20 minutes', 'Monday 4 Jan · Tempo run'],
  ['I only have 30 minutes tomorrow', 'Tuesday 5 Jan · Full body'],
  ['Move my long run to Sunday', 'From Sat 9 Jan to Sun 10 Jan'],
  ['Skip my long run', 'Skip · Saturday 9 Jan'],
  ['I swam for 40 minutes yesterday', 'Log · Sunday 3 Jan'],
])('dates the card for "%s"', async (message, expectedText) => {
  await renderPlannedApp();
  await pressControl('Open coach');

  await sendMessage(message);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('does not apply a week away while offline', async () => {
  const { setIsOnline } = await renderPlannedApp();
  await pressControl('Open coach');
  await sendMessage('I’m away next week with dumbbells');
  await setIsOnline(false);

  await pressControl('Apply');

  expect(screen.getByText('Apply', BEHIND_ERROR_SHEET)).toBeOnTheScreen();
});

test('restores the meal on Undo', async () => {
  const { server } = await renderChat();
  await sendMessage();
  await pressControl('Apply');

  await pressControl('Undo');

  expect(server.records.meal[LUNCH_ID]).toEqual(buildPlannedMeal());
});

test('keeps a proposal dismissed after a restart', async () => {
  const { restartApp } = await renderChat();
  await sendMessage();
  await pressControl('Dismiss');

  await restartApp();
  await openChat();

  expect(screen.getByText('Dismissed')).toBeOnTheScreen();
});

test('marks a proposal out of date after its meal has changed', async () => {
  const { server } = await renderChat();
  await sendMessage();

  server.saveChanges([createUpsert('meal', buildPlannedMeal({ gramsByFoodId: { banana: 120 } }))]);
  await pressControl('What’s left today?');

  expect(screen.getByText(/This is out of date/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});
