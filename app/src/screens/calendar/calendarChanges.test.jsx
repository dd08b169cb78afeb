import {
  pressControl,
  renderApp,
  typeText,
  waitForIdleApp,
} from '@kilomile/test/app/renderApp.jsx';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';
import { fireEvent, screen } from '@testing-library/react-native';

// The plan is tempo, full body, easy run, lower body, upper body and long run, from Monday on.
async function openCalendar({ hasPlan = true } = {}) {
  const app = await renderApp({ hasPlan });
  await pressControl('Calendar', 'tab');
  return app;
}

async function skipLongRun() {
  await openCalendar();
  await pressControl('Options for Long run on Saturday');
  await pressControl('Skip this session');
}

async function previewRearrangedWeek() {
  const { setClock } = await openCalendar();
  await setClock({ now: '2027-01-05T09:00:00.000Z' });
  await pressControl('Rearrange my week');
}

async function markNextWeekSick() {
  await openCalendar();
  await pressControl('Next week');
  await pressControl(/^Next week is different/);
  fireEvent(screen.getByLabelText('I’m sick'), 'valueChange', true);
  await waitForIdleApp();
  await pressControl('Preview week');
  await pressControl('Apply');
}

test('marks a skipped session', async () => {
  await skipLongRun();

  expect(screen.getByLabelText('Saturday: Long run, Skipped')).toBeOnTheScreen();
});

test('restores a skipped session on Undo', async () => {
  await skipLongRun();

  await pressControl('Undo');

  expect(screen.getByLabelText('Saturday: Long run, Planned')).toBeOnTheScreen();
});

test('adds a free athlete’s lift on a later day', async () => {
  await openCalendar({ hasPlan: false });

  await pressControl('Nothing planned. Add a session on Thursday');
  await pressControl('Lift', 'radio');
  await pressControl('Add to my week');

  expect(screen.getByLabelText('Thursday: Full body, Planned')).toBeOnTheScreen();
});

test('adds a free athlete’s run to last week', async () => {
  await openCalendar({ hasPlan: false });
  await pressControl('Previous week');

  await pressControl('Nothing logged. Add a session on Sunday');
  await pressControl('Enter distance and time');
  await typeText('Distance', '8');
  await typeText('Time, minutes', '48');
  await pressControl('Effort 5', 'radio');
  await pressControl('Save run');
  await pressControl('Done');

  expect(screen.getByText(/8\skm · 48:00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday: Easy run, Done')).toBeOnTheScreen();
});

test('previews another day for a missed session', async () => {
  await previewRearrangedWeek();

  expect(screen.getByText('From Mon')).toBeOnTheScreen();
});

test('plans the missed session again within the recovery rules', async () => {
  await previewRearrangedWeek();

  await pressControl('Apply');

  expect(screen.getByLabelText(/: Tempo run, Planned$/)).toBeOnTheScreen();
  expect(screen.getByText('Recovery looks good this week')).toBeOnTheScreen();
});

test('empties a week that is marked as sick', async () => {
  await markNextWeekSick();

  expect(screen.getAllByLabelText(/^Rest day\./)).toHaveLength(7);
});

test('restores a sick week that goes back to normal', async () => {
  await markNextWeekSick();

  await pressControl('Back to normal');

  expect(screen.getAllByLabelText(/^Rest day\./)).toHaveLength(1);
});

test('counts walks in a different week of an athlete whose plan has walks', async () => {
  await renderApp({ hasPlan: true, profile: COACHING_PROFILES.beginner });
  await pressControl('Calendar', 'tab');

  await pressControl(/^This week is different/);

  expect(screen.getByLabelText('Room for 2 lifts, 3 walks')).toBeOnTheScreen();
});
