import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

async function answerBody() {
  await pressControl('Male', 'radio');
  await typeText('Birth year', '1997');
  await typeText('Height', '180');
  await typeText('Weight', '80');
  await pressControl('Continue');
}

async function selectAndContinue(name) {
  await pressControl(name, 'radio');
  await pressControl('Continue');
}

async function completeIntake() {
  await typeText('Name (optional)', ' Sam ');
  await answerBody();
  await selectAndContinue(/^Maintain/);
  await selectAndContinue(/^Moderately active/);
  await pressControl('Home', 'radio');
  await selectAndContinue(/^Intermediate/);
  await selectAndContinue(/I can’t run five minutes yet/);
  await pressControl('Saturday', 'checkbox');
  await pressControl('Monday', 'checkbox');
  await pressControl('Increase Saturday minutes');
  await pressControl('Continue');
  await pressControl('Knee', 'checkbox');
  await pressControl('Continue');
  await pressControl(/^Pescatarian/, 'radio');
  await pressControl('See my targets');
}

test('saves every answer in one operation', async () => {
  const { server } = await renderApp({
    profile: null,
    setUp: ({ services }) => services.clock.setClock({ timeZone: 'Europe/Dublin' }),
  });

  await completeIntake();

  const operations = server.listSyncedOperations();
  expect(operations.map((operation) => operation.payload.changes)).toMatchObject([
    {
      displayName: 'Sam',
      sex: 'male',
      birthYear: 1997,
      heightCm: 180,
      weightKg: 80,
      goal: 'maintain',
      trainingPriority: 'balanced',
      activity: 'moderate',
      liftLevel: 'intermediate',
      equipment: ['dumbbells', 'bands'],
      runLevel: 'beginner',
      weeklyRunKm: 0,
      longestRunKm: 0,
      fiveKSeconds: null,
      availableDays: [0, 5],
      minutesPerDay: 60,
      minutesByDay: { 5: 75 },
      injuries: ['knee'],
      dietPreset: 'pescatarian',
      ownExclusions: [],
      timeZone: 'Europe/Dublin',
    },
  ]);
});

test('shows the daily kcal target after the last step', async () => {
  await renderApp({ profile: null });

  await completeIntake();

  expect(screen.getByText('2,759')).toBeOnTheScreen();
});

test('stays on a step with a missing answer and says what is missing', async () => {
  await renderApp({ profile: null });

  await pressControl('Continue');

  expect(screen.getByText('Choose male or female.')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter weight as a number.'],
  ['-5', 'Enter weight as a number.'],
  ['1e9', 'Enter weight as a number.'],
  ['7a', 'Enter weight as a number.'],
  ['301', 'Weight can be 30 kg to 300 kg.'],
])('rejects the weight "%s" inline', async (text, expectedMessage) => {
  await renderApp({ profile: null });
  await typeText('Weight', text);

  await pressControl('Continue');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('leaves a cleared number field empty', async () => {
  await renderApp({ profile: null });
  await typeText('Weight', '80');

  await typeText('Weight', '');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
});

test('asks in pounds on a phone set to US units', async () => {
  await renderApp({
    profile: null,
    setUp: ({ services }) =>
      jest.spyOn(services.device, 'getMeasurementSystem').mockReturnValue('us'),
  });
  await typeText('Weight', '20');

  await pressControl('Continue');

  expect(screen.getByText('Weight can be 67 lb to 661 lb.')).toBeOnTheScreen();
});

test('rewords a range message after a change of unit', async () => {
  await renderApp({ profile: null });
  await typeText('Weight', '20');
  await pressControl('Continue');

  await pressControl('lb', 'radio');

  expect(screen.getByText('Weight can be 67 lb to 661 lb.')).toBeOnTheScreen();
});

test('keeps the typed number when its unit is corrected', async () => {
  await renderApp({ profile: null });
  await pressControl('lb', 'radio');
  await typeText('Weight', '80');

  await pressControl('kg', 'radio');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');
});

test('keeps an unsubmitted answer after going back a step', async () => {
  await renderApp({ profile: null });
  await answerBody();
  await pressControl(/^Build muscle/, 'radio');

  await pressControl('Back');
  await pressControl('Continue');

  expect(screen.getByRole('radio', { name: /^Build muscle/ })).toBeChecked();
});

test('keeps typed answers across a restart', async () => {
  const { restartApp } = await renderApp({ profile: null });
  await typeText('Birth year', '1988');

  await restartApp();

  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1988');
});

test('goes one step back on Android back', async () => {
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ profile: null });
  await answerBody();
  const listenersNewestFirst = listenerSpy.mock.calls.map(([, listener]) => listener).reverse();

  act(() => listenersNewestFirst.some((listener) => listener()));
  await waitForIdleApp();

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');
});

test('leaves for Today when another phone has finished the intake', async () => {
  const { services, setIsOnline } = await renderApp({ profile: null });
  await answerBody();
  await services.api.sendRequest({ method: 'PUT', url: '/profile', data: buildProfile() });
  await setIsOnline(false);

  await setIsOnline(true);

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});
