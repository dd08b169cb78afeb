import { pressControl, renderApp } from '@kilomile/test/app/renderApp.jsx';
import { screen } from '@testing-library/react-native';

async function openCalendar(options) {
  const app = await renderApp({ hasPlan: true, ...options });
  await pressControl('Calendar', 'tab');
  return app;
}

test('opens a run from the grid', async () => {
  await openCalendar();

  await pressControl('Saturday: Long run, Planned');

  expect(screen.getByRole('heading', { name: 'Long run' })).toBeOnTheScreen();
});

test('opens the check-in on the first day of the week', async () => {
  await openCalendar();

  await pressControl(/^Weekly check-in/);

  expect(screen.getByRole('radio', { name: 'Effort 6' })).toBeOnTheScreen();
});

test('browses no further than next week', async () => {
  await openCalendar();

  await pressControl('Next week');

  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('warns before an added session breaks a rule', async () => {
  await openCalendar();

  await pressControl('Rest day. Add a session on Sunday');

  expect(screen.getByText('No rest day')).toBeOnTheScreen();
});

test('points to next week when the plan starts on Monday', async () => {
  await openCalendar({ now: '2027-01-10T09:00:00.000Z' });

  expect(screen.getByText('Your plan starts on Monday')).toBeOnTheScreen();
});

test('restores a removed session on Undo', async () => {
  await openCalendar({ hasPlan: false });
  await pressControl('Add a lift, run or activity');
  await pressControl('Add to my week');
  await pressControl('Options for Easy run on Monday');
  await pressControl('Remove');

  await pressControl('Undo');

  expect(screen.getByLabelText('Monday: Easy run, Planned')).toBeOnTheScreen();
});

test('previews a different week on Retry after being offline', async () => {
  const { setIsOnline } = await openCalendar();
  await pressControl(/^This week is different/);
  await pressControl('30 min', 'radio');
  await setIsOnline(false);
  await pressControl('Preview week');
  await setIsOnline(true);

  await pressControl('Retry');

  expect(screen.getByText('Preview of 4 – 10 Jan')).toBeOnTheScreen();
});
