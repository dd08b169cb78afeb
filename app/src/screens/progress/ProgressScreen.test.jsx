import { createUpserts } from '@kilomile/domain';
import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildRunChanges, buildWorkoutChanges } from '@kilomile/test/factories/progressHistory.js';
import { fireEvent, screen } from '@testing-library/react-native';

const HISTORY = [
  ...buildWorkoutChanges({ date: '2026-11-02', sets: [{ loadKg: 80, reps: 6 }] }),
  ...buildWorkoutChanges({ date: '2026-12-14', sets: [{ loadKg: 90, reps: 6 }] }),
  ...buildWorkoutChanges({ date: '2026-12-28', sets: [{ loadKg: 100, reps: 6 }] }),
  ...buildWorkoutChanges({
    date: '2026-12-30',
    exerciseId: 'plank',
    sets: [{ loadKg: null, reps: 45 }],
  }),
  // Dated yesterday, so that no lost-streak screen covers the tabs.
  ...buildRunChanges({ date: '2027-01-03', distanceKm: 10, durationSec: 3600 }),
];

async function openProgress() {
  await pressControl('Profile', 'tab');
  await pressControl('Progress');
}

async function renderProgress({ history = HISTORY, profile } = {}) {
  const app = await renderApp({ profile, setUp: ({ server }) => server.saveChanges(history) });
  await openProgress();
  return app;
}

function spyOnQueries({ database }) {
  const [sqlite] = database.filesByName.values();
  return jest.spyOn(sqlite, 'exec');
}

test('invites an athlete without history to log a session', async () => {
  await renderProgress({ history: [] });

  expect(screen.getByText('Your charts start here')).toBeOnTheScreen();
});

test('includes history older than the preloaded weeks in the headline change', async () => {
  await renderProgress();

  expect(screen.getByText('+24 kg')).toBeOnTheScreen();
});

test('measures the change within the chosen period', async () => {
  await renderProgress();

  await pressControl('4 weeks', 'radio');

  expect(screen.getByText('+12 kg')).toBeOnTheScreen();
});

test('opens the whole history of a lift from its record', async () => {
  await renderProgress();

  await pressControl(/^Back squat, 100 kg × 6/);

  expect(screen.getByText('Mon 2 Nov 2026')).toBeOnTheScreen();
});

test('lets a screen reader step to an earlier value', async () => {
  await renderProgress();

  fireEvent(screen.getByLabelText('Strength chart'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await waitForIdleApp(0);

  expect(screen.getByLabelText('Strength chart')).toHaveAccessibilityValue({
    text: '108 kg, Estimated 1RM · 90 kg × 6 · 14 Dec 2026',
  });
});

test('shows the lift that the athlete chooses', async () => {
  await renderProgress();
  await pressControl('All lifts');

  await pressControl(/^Plank/, 'radio');

  expect(screen.getByText('Longest hold · 30 Dec 2026')).toBeOnTheScreen();
});

test('shows no kg or km to an athlete who chose pounds and miles', async () => {
  await renderProgress({ profile: buildProfile({ weightUnit: 'lb', distanceUnit: 'mi' }) });

  expect(screen.getByText('265 lb')).toBeOnTheScreen();
  expect(screen.queryAllByText(/\b(kg|km)\b/)).toEqual([]);
});

test('adds a weigh-in to the chart while offline', async () => {
  const { setClock, setIsOnline } = await renderProgress({ history: [] });
  await setIsOnline(false);
  await setClock({ now: '2027-01-05T09:00:00.000Z' });
  await pressControl('Weigh in');
  await typeText('Weight', '78,5');

  await pressControl('Save');

  expect(screen.getByText('−1.5 kg')).toBeOnTheScreen();
});

describe('weigh-ins', () => {
  const OLD_WEIGH_INS = createUpserts({
    weighIn: [
      { id: '2026-09-07', date: '2026-09-07', weightKg: 83 },
      { id: '2026-10-05', date: '2026-10-05', weightKg: 82 },
    ],
  });

  async function renderWeighIns() {
    const app = await renderProgress({ history: OLD_WEIGH_INS });
    await pressControl('Edit weigh-ins');
    return app;
  }

  async function deleteWeighIn(name) {
    await pressControl(name);
    await pressControl('Delete weigh-in');
  }

  test('moves one to the day before', async () => {
    const { server } = await renderWeighIns();
    await pressControl('Monday 5 October, 82 kg');
    await pressControl('Day before');

    await pressControl('Save');

    expect(Object.keys(server.records.weighIn).sort()).toEqual([
      '2026-09-07',
      '2026-10-04',
      '2027-01-04',
    ]);
  });

  test('returns to a weight from months ago while offline, when the later ones are deleted', async () => {
    const { setIsOnline } = await renderWeighIns();
    await setIsOnline(false);
    await deleteWeighIn('Monday 5 October, 82 kg');
    await deleteWeighIn('Monday 4 January, 80 kg');

    await pressControl('Add a weigh-in');

    expect(screen.getByText('Latest: 83 kg')).toBeOnTheScreen();
  });

  test.each([
    ['Change it', 80],
    ['Yes, save 180 kg', 180],
  ])(
    'questions a big jump, and after "%s" the weight is %d kg',
    async (answer, expectedWeightKg) => {
      const { server } = await renderProgress({ history: OLD_WEIGH_INS });
      await pressControl('Weigh in');
      await typeText('Weight', '180');
      await pressControl('Save');

      await pressControl(answer);

      expect(server.records.profile.profile.weightKg).toBe(expectedWeightKg);
    },
  );
});

test('loads the history on Retry after a failed read', async () => {
  const { services } = await renderApp();
  const querySpy = spyOnQueries(services).mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  await openProgress();
  querySpy.mockRestore();

  await pressControl('Retry');

  expect(screen.getByText('5:18 /km')).toBeOnTheScreen();
});
