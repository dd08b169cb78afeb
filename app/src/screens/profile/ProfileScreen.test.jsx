import { calculateOperationChanges } from '@kilomile/domain';
import {
  pressControl,
  renderApp,
  waitForIdleApp,
  typeText,
} from '@kilomile/test/app/renderApp.jsx';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { fireEvent, screen } from '@testing-library/react-native';

async function renderProfile(options) {
  const app = await renderApp(options);
  await pressControl('Profile', 'tab');
  return app;
}

async function openRow(name, options) {
  const app = await renderProfile(options);
  await pressControl(name);
  return app;
}

function listSentChanges(server) {
  const operations = server.listSyncedOperations();
  return operations.map((operation) => operation.payload.changes);
}

describe('editing answers', () => {
  test.each(['72,5', '72.5'])('sends only the weight, typed as "%s"', async (text) => {
    const { server } = await openRow('About you');
    await typeText('Weight', text);

    await pressControl('Save');

    expect(listSentChanges(server)).toEqual([{ weightKg: 72.5 }]);
  });

  test('questions a weight that is far from the last one', async () => {
    await openRow('About you');
    await typeText('Weight', '180');

    await pressControl('Save');

    expect(
      screen.getByText('That’s 100 kg more than the 80 kg you logged today.'),
    ).toBeOnTheScreen();
  });

  test('saves on one tap while the field still has the focus', async () => {
    await openRow('About you');
    fireEvent(screen.getByLabelText('Height'), 'focus');
    await typeText('Height', '182');

    await pressControl('Save');

    expect(screen.getByText('Male · 182 cm · 80 kg')).toBeOnTheScreen();
  });

  test('shows 187 lb again after reopening', async () => {
    await openRow('About you');
    await pressControl('lb', 'radio');
    await typeText('Weight', '187');
    await pressControl('Save');

    await pressControl('About you');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('187');
  });

  test('does not resend an unchanged 5K time, which would reset the zones', async () => {
    const { server } = await openRow('Running');
    await typeText('Weekly distance', '25');

    await pressControl('Save');

    expect(listSentChanges(server)).toEqual([{ weeklyRunKm: 25 }]);
  });

  test('restores the running answers after a tap on Just starting', async () => {
    await openRow('Running');
    await pressControl(/^Just starting/, 'radio');

    await pressControl(/^Intermediate/, 'radio');

    expect(screen.getByLabelText('Recent 5K time, minutes')).toHaveDisplayValue('25');
  });

  test('does not save a time with 99 seconds', async () => {
    await openRow('Running');
    await typeText('Recent 5K time, seconds', '99');

    await pressControl('Save');

    expect(screen.getByText('The seconds must be under 60.')).toBeOnTheScreen();
  });

  test('keeps a change that another phone makes while the form is open', async () => {
    const { server, setIsOnline } = await openRow('About you');
    await setIsOnline(false);
    const payload = { date: TODAY, changes: { weightKg: 77 } };
    server.saveChanges(calculateOperationChanges({ op: 'updateProfile', payload }, server.records));
    await setIsOnline(true);
    await typeText('Height', '182');

    await pressControl('Save');

    expect(server.records.profile.profile).toMatchObject({ heightCm: 182, weightKg: 77 });
  });

  test('keeps an allergy through a saved diet that implies it', async () => {
    const { server } = await openRow('Diet');
    await pressControl('Shellfish', 'checkbox');
    await pressControl(/^Vegetarian/, 'radio');
    await pressControl('Save');
    await pressControl('Diet');

    await pressControl(/^Pescatarian/, 'radio');
    await pressControl('Save');

    expect(server.records.profile.profile.dietExclusions).toEqual(['meat', 'pork', 'shellfish']);
  });

  test('shows how many lifts and runs the days have room for', async () => {
    await openRow('Training days');

    expect(screen.getByLabelText('Room for 3 lifts, 3 runs')).toBeOnTheScreen();
  });

  test('keeps typed changes when the athlete declines to discard them', async () => {
    await openRow('About you');
    await typeText('Weight', '75');
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('75');
  });

  test('returns to the unchanged profile after discarding', async () => {
    await openRow('About you');
    await typeText('Weight', '75');
    await pressControl('Back');

    await pressControl('Discard changes');

    expect(screen.getByText('Male · 180 cm · 80 kg')).toBeOnTheScreen();
  });

  test('saves the Same daily calories switch', async () => {
    const { server } = await renderProfile();

    fireEvent(screen.getByLabelText('Same daily calories'), 'valueChange', true);
    await waitForIdleApp();

    expect(listSentChanges(server)).toEqual([{ hasLevelDays: true }]);
  });
});

describe('targets', () => {
  test('says why a limit applied', async () => {
    await openRow('Targets', { profile: buildProfile({ goal: 'lose', birthYear: 2010 }) });

    expect(screen.getByText('No calorie cut under 18')).toBeOnTheScreen();
  });

  test('shows the weight that the formula used', async () => {
    await openRow('Targets', { profile: buildProfile({ weightUnit: 'lb' }) });

    expect(screen.getByText(/^176.4 lb and 180 cm/)).toBeOnTheScreen();
  });

  test('gives the same target for today as the Today tab', async () => {
    await renderApp({ hasPlan: true });
    const [dayKcal] = screen.getByLabelText(/ kcal left$/).props['aria-label'].split(' ');
    await pressControl('Profile', 'tab');

    await pressControl('Targets');

    expect(screen.getByText(new RegExp(`today’s target is ${dayKcal} kcal`))).toBeOnTheScreen();
  });

  test('links to the source of the formula', async () => {
    const { services } = await openRow('Targets');
    await pressControl('See the sources');

    await pressControl(/^Calories at rest/, 'link');

    expect(services.device.openUrl).toHaveBeenCalledWith(
      'https://pubmed.ncbi.nlm.nih.gov/2305711/',
    );
  });

  test('offers neither Upgrade nor Generate plan to a premium athlete with a plan', async () => {
    await openRow('Targets', { hasPlan: true });

    expect(screen.queryByRole('button', { name: /Upgrade|Generate plan/ })).toBeNull();
  });
});

describe('pace calculator', () => {
  test('rejects a time that a change of distance makes implausible', async () => {
    await openRow('Pace and zones');
    await typeText('Time, minutes', '25');

    await pressControl('Half', 'radio');

    expect(screen.getByText(/^That pace is too fast or too slow for zones/)).toBeOnTheScreen();
  });

  test('saves the 5K equivalent of the race', async () => {
    const { server } = await openRow('Pace and zones');
    await pressControl('10K', 'radio');
    await typeText('Time, minutes', '50');

    await pressControl('Use these zones');

    expect(listSentChanges(server)).toEqual([{ fiveKSeconds: 1439 }]);
  });
});

describe('signing out', () => {
  test('returns to Sign-in after confirmation', async () => {
    await openRow('Sign out');

    await pressControl('Yes, sign out');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('says how many other phones were signed out', async () => {
    const { server } = await openRow(/^Sign out other phones/);
    server.setRoutes({ 'POST /auth/sign-out-others': () => ({ signedOutCount: 2 }) });

    await pressControl('Yes, sign them out');

    expect(screen.getByText('Signed out 2 other phones')).toBeOnTheScreen();
  });

  test('warns with the count of unsent changes', async () => {
    const { setIsOnline } = await openRow('Units');
    await setIsOnline(false);
    await pressControl('lb', 'radio');
    await pressControl('mi', 'radio');
    await pressControl('Back');

    await pressControl('Sign out');

    expect(screen.getByText(/keeps your 2 unsent changes/)).toBeOnTheScreen();
  });
});
