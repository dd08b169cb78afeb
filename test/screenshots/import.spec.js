import { addDays } from '@kilomile/domain';
import { test } from '../e2e/support/fixtures.js';
import { chooseFile, openImportScreen } from '../e2e/support/importFiles.js';
import { answerUntilActivity } from '../e2e/support/intake.js';
import { TODAY } from '../factories/athletes.js';
import { buildFit, buildStrongCsv } from '../factories/historyFiles.js';
import { captureScreen } from './captureScreen.js';

const LOADS_KG_BY_NAME = {
  'Squat (Barbell)': 110,
  'Bench Press (Barbell)': 85,
  'Lat Pulldown (Cable)': 65,
  'Romanian Deadlift (Barbell)': 100,
  'Seated Leg Curl (Machine)': 55,
  'Triceps Pushdown (Cable - Straight Bar)': 40,
  'Leg Press by the window': 180,
  'Tyre Flip': 90,
};

function listWorkoutRows(workoutIndex) {
  const start = { Date: `${addDays(TODAY, -3 - workoutIndex * 3)} 18:00:00` };
  const sets = Object.entries(LOADS_KG_BY_NAME).flatMap(([name, loadKg]) =>
    Array(3).fill({
      ...start,
      'Exercise Name': name,
      'Weight (kg)': loadKg - 2.5 * Math.floor(workoutIndex / 10),
    }),
  );
  const run = { 'Exercise Name': 'Running', Reps: 0, 'Distance (km)': 6, Seconds: 1950 };
  return [...sets, { ...start, ...run }];
}

const STRONG_CSV = buildStrongCsv([
  ...Array.from({ length: 96 }, (_, index) => listWorkoutRows(index)).flat(),
  { Reps: 55555 },
  { Date: '2062-01-05 18:00:00' },
]);

test('import', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await openImportScreen(phone);
  await captureScreen(phone, 'import-start');

  await chooseFile(phone, 'export.zip', 'PK\x03\x04');
  await phone.getControl('OK').waitFor();
  await captureScreen(phone, 'import-refused');
  await phone.pressControl('OK');

  await chooseFile(phone, 'strong_workouts.csv', STRONG_CSV.replace('Weight (kg)', 'Weight'));
  await phone.getControl('Use these units').waitFor();
  await captureScreen(phone, 'import-units');
  await phone.pressControl('Use these units');
  await phone.getText('Ready to import').waitFor();
  await captureScreen(phone, 'import-preview');

  await phone.getText('2 rows skipped').click();
  await captureScreen(phone, 'import-skipped');
  await phone.pressControl('Close');
  await phone.getText('Leg Press by the window').click();
  await captureScreen(phone, 'import-match');
  await phone.getText('Leg press').click();
  await phone.getControl('Show 1 more').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'import-matches');

  await phone.pressControl('Import');
  await phone.getText('Importing your history').waitFor();
  await captureScreen(phone, 'import-saving');
  await phone.getText('Your history is in').waitFor();
  await captureScreen(phone, 'import-done');

  await phone.pressControl('See your progress');
  await captureScreen(phone, 'import-progress-charts');
  await phone.pressControl('Back');
  await phone.pressControl('Import another file');
  await chooseFile(phone, 'strong_workouts.csv', STRONG_CSV);
  await phone.getText('Nothing new').waitFor();
  await captureScreen(phone, 'import-nothing-new');

  await phone.pressControl('Import another file');
  await chooseFile(phone, '2026-12-01-07-00-00_Morning_Run_18446744073709551615.fit', buildFit());
  await phone.getText('Ready to import').waitFor();
  await captureScreen(phone, 'import-preview-run');
  await phone.pressControl('Change file');
  await captureScreen(phone, 'import-list');
  await phone.pressControl('Undo strong_workouts.csv');
  await captureScreen(phone, 'import-undo');
});

test('import during the intake', async ({ phone }) => {
  await phone.openDemoAccount('new');
  await answerUntilActivity(phone);
  await captureScreen(phone, 'import-intake-card');

  await phone.getText('Bring your history').click();
  await phone.updateSettings({ isOffline: true });
  await chooseFile(phone, 'strong_workouts.csv', STRONG_CSV);
  await phone.getControl('Retry').waitFor();
  await captureScreen(phone, 'import-offline');

  await phone.updateSettings({ isOffline: false });
  await phone.pressControl('Retry');
  await phone.pressControl('Import');
  await phone.getText('Your history is in').waitFor();
  await captureScreen(phone, 'import-intake-done');
});
