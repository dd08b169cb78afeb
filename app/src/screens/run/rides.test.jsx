import {
  applyAdjustment,
  calculateOperationChanges,
  createAdjustment,
  createUpsert,
} from '@kilomile/domain';
import { pressControl, renderApp } from '@kilomile/test/app/renderApp.jsx';
import { buildActivityLog } from '@kilomile/test/factories/ownTraining.js';
import { screen } from '@testing-library/react-native';

const TUESDAY = '2027-01-05';
const THURSDAY_MORNING = '2027-01-07T09:00:00.000Z';
const THRESHOLD_PACE_SEC_PER_KM = 330;

// The plan's easy run is on Wednesday.
function replaceEasyRun(server) {
  const run = Object.values(server.records.session).find(({ focus }) => focus === 'easy');
  const adjustment = createAdjustment(run, { workoutType: 'ride' }, THRESHOLD_PACE_SEC_PER_KM);
  const ride = applyAdjustment(run, adjustment);
  server.saveChanges([createUpsert('session', ride)]);
  return ride;
}

function storeLoggedRide({ server }) {
  const session = replaceEasyRun(server);
  const payload = { ...buildActivityLog({ type: 'ride', date: session.date }), session };
  server.saveChanges(calculateOperationChanges({ op: 'saveActivityLog', payload }, server.records));
}

function storeRideAfterActiveDay({ server }) {
  replaceEasyRun(server);
  server.saveChanges([createUpsert('activityLog', buildActivityLog({ date: TUESDAY }))]);
}

test('edits a logged ride from the calendar as a ride, not as a run', async () => {
  await renderApp({ hasPlan: true, setUp: storeLoggedRide });
  await pressControl('Calendar', 'tab');
  await pressControl(/^Options for .* on Wednesday/);

  await pressControl('Edit this log');

  expect(screen.getByRole('button', { name: 'Edit this ride' })).toBeOnTheScreen();
});

test('repairs the streak day of a missed ride as a ride, not as a run', async () => {
  const { setClock } = await renderApp({ hasPlan: true, setUp: storeRideAfterActiveDay });
  await setClock({ now: THURSDAY_MORNING });

  await pressControl(/^Log Wednesday’s/);

  expect(screen.getByRole('button', { name: 'Log this ride' })).toBeOnTheScreen();
});
