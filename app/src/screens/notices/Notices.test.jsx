import { createUpsert } from '@kilomile/domain';
import { pressControl, renderApp } from '@kilomile/test/app/renderApp.jsx';
import { buildSessionChanges } from '@kilomile/test/factories/activity.js';
import { buildAccount } from '@kilomile/test/factories/athletes.js';
import { screen } from '@testing-library/react-native';

const SUNDAY = '2027-01-10T09:00:00.000Z';

function renderWithChanges(changes) {
  return renderApp({ setUp: ({ server }) => server.saveChanges(changes) });
}

test('opens the check-in that is due', async () => {
  const { setClock } = await renderApp({ hasPlan: true });
  await setClock({ now: SUNDAY });

  await pressControl('Start check-in');

  expect(screen.getByRole('button', { name: 'Submit check-in' })).toBeOnTheScreen();
});

test('opens the calendar for a recovery warning', async () => {
  await renderWithChanges([
    ...buildSessionChanges({ date: '2027-01-05', focus: 'lower' }),
    ...buildSessionChanges({ date: '2027-01-06', focus: 'long' }),
  ]);

  await pressControl('Open calendar');

  expect(screen.getByRole('tab', { name: /^Calendar/ })).toBeSelected();
});

test('opens the subscription when premium is ending', async () => {
  const account = buildAccount({ isPremium: true, premiumExpiresAt: '2027-01-08T09:00:00.000Z' });
  await renderWithChanges([createUpsert('account', account)]);

  await pressControl('See subscription');

  expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
});

test('is dismissed for the whole account', async () => {
  const { server, setClock } = await renderApp({ hasPlan: true });
  await setClock({ now: SUNDAY });

  await pressControl('Dismiss Your weekly check-in is due');

  expect(Object.keys(server.records.notice)).toEqual(['check-in:2027-01-04']);
});
