import { pressControl, renderApp, typeText } from '@kilomile/test/app/renderApp.jsx';
import { screen } from '@testing-library/react-native';

const TUESDAY_NIGHT = '2027-01-05T23:50:00.000Z';
const WEDNESDAY_START = '2027-01-06T00:01:00.000Z';

// The plan is tempo, full body, easy run, lower body, upper body and long run, from Monday on.
async function typeWorkoutNoteOverMidnight() {
  const { setClock } = await renderApp({ hasPlan: true });
  await setClock({ now: TUESDAY_NIGHT });
  await pressControl('Workout', 'tab');
  await pressControl(/^Workout note/);
  await typeText('Note', 'Felt strong');
  await setClock({ now: WEDNESDAY_START });
}

test('keeps a weigh-in that is being typed on Today', async () => {
  const { setClock } = await renderApp({ now: TUESDAY_NIGHT });
  await pressControl('Log something');
  await pressControl(/^Weigh-in/);
  await typeText(/^Weight/, '81.4');

  await setClock({ now: WEDNESDAY_START });

  expect(screen.getByDisplayValue('81.4')).toBeOnTheScreen();
});

test('keeps a note that is being typed on Workout', async () => {
  await typeWorkoutNoteOverMidnight();

  expect(screen.getByDisplayValue('Felt strong')).toBeOnTheScreen();
});

test('shows the next workout once that note is saved', async () => {
  await typeWorkoutNoteOverMidnight();

  await pressControl('Save note');

  expect(await screen.findByRole('heading', { name: 'Lower body' })).toBeOnTheScreen();
});

test('keeps a ride that is being typed on Run', async () => {
  const { setClock } = await renderApp({ hasPlan: true });
  await pressControl('Calendar', 'tab');
  await pressControl(/^Options for Easy run.* on Wednesday/);
  await pressControl('Make it shorter or easier');
  await pressControl('Ride', 'radio');
  await pressControl('Apply');
  await setClock({ now: '2027-01-06T23:50:00.000Z' });
  await pressControl('Run', 'tab');
  await pressControl('Log this ride');
  await typeText('Minutes', '137');

  await setClock({ now: '2027-01-07T00:01:00.000Z' });

  expect(screen.getByDisplayValue('137')).toBeOnTheScreen();
});
