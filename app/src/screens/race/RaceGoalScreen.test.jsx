import { pressControl, renderApp } from '@kilomile/test/app/renderApp.jsx';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { screen } from '@testing-library/react-native';

async function openForm() {
  await renderApp();
  await pressControl('Train for a race');
}

async function openGoal() {
  const raceGoal = { distance: 'fiveK', date: '2027-01-09' };
  const app = await renderApp({ hasPlan: true, profile: buildProfile({ raceGoal }) });
  await pressControl('5K');
  return app;
}

test('offers only future dates', async () => {
  await openForm();

  expect(screen.getByRole('radio', { name: 'Monday 4 January' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Tuesday 5 January' })).toBeEnabled();
});

test('says that a date is too soon before the goal is saved', async () => {
  await openForm();

  await pressControl('Marathon', 'radio');
  await pressControl('Sunday 31 January', 'radio');

  expect(screen.getByText('That date is too soon')).toBeOnTheScreen();
});

test('changes the date without a connection', async () => {
  const { setIsOnline } = await openGoal();
  await setIsOnline(false);

  await pressControl('Change race');
  await pressControl('Sunday 24 January', 'radio');
  await pressControl('Save race goal');

  expect(screen.getByLabelText('20 days to go')).toBeOnTheScreen();
});

test('removes the goal after a confirmation', async () => {
  const { server } = await openGoal();

  await pressControl('Remove race goal');
  await pressControl('Remove race');

  expect(server.records.profile.profile.raceGoal).toBeNull();
});

test('opens the result form after race day', async () => {
  const { setClock } = await openGoal();

  await setClock({ now: '2027-01-10T09:00:00.000Z' });

  await pressControl('Log your result');

  expect(screen.getByRole('button', { name: /^Save/ })).toBeOnTheScreen();
});
